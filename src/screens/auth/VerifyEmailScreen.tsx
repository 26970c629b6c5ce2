import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { LoadingPlaceholder } from '../../components/states/LoadingPlaceholder';
import { VerifyEmailNotice } from '../../components/states/VerifyEmailNotice';
import { describeError } from '../../i18n/describeError';
import type { RouteScreenProps } from '../../navigation/routeTypes';
import { isTransientError, toApiError, type ApiError } from '../../services/apiError';
import { verifyEmail } from '../../services/authApi';
import { useAppDispatch } from '../../store/storeHooks';
import { AuthLayout } from './AuthLayout';
import { useLeaveAuthScreens } from './useLeaveAuthScreens';

type Verification = { status: 'pending' | 'verified' } | { status: 'failed'; error: ApiError };

function VerificationFailure({
  error,
  onRetry,
}: {
  error: ApiError;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  if (isTransientError(error)) {
    return (
      <Notice
        tone="danger"
        message={describeError(error)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  return (
    <>
      <Notice tone="danger" message={t('auth.errors.LINK_EXPIRED')} />
      <VerifyEmailNotice />
    </>
  );
}

export function VerifyEmailScreen({ route }: RouteScreenProps<'VerifyEmail'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const leaveAuthScreens = useLeaveAuthScreens();
  const [verification, setVerification] = useState<Verification>({ status: 'pending' });
  const token = route.params?.token ?? '';

  const submitToken = useCallback(() => {
    setVerification({ status: 'pending' });
    dispatch(verifyEmail(token)).then(
      () => setVerification({ status: 'verified' }),
      error => setVerification({ status: 'failed', error: toApiError(error) }),
    );
  }, [dispatch, token]);

  useEffect(submitToken, [submitToken]);

  return (
    <AuthLayout title={t('auth.verify.title')}>
      {verification.status === 'pending' && <LoadingPlaceholder count={1} />}
      {verification.status === 'verified' && (
        <Notice tone="success" icon="email-check-outline" message={t('auth.verify.done')} />
      )}
      {verification.status === 'failed' && (
        <VerificationFailure error={verification.error} onRetry={submitToken} />
      )}
      <Button label={t('auth.verify.continue')} onPress={() => leaveAuthScreens()} />
    </AuthLayout>
  );
}
