import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describeError';
import { toApiError } from '../../services/apiError';
import type { ButtonProps } from '../common/Button';
import { EmptyState } from './EmptyState';

const ERROR_APPEARANCES = {
  NETWORK_ERROR: { icon: 'cloud-off-outline', tone: 'primary', isRetryable: true },
  TIMEOUT: { icon: 'timer-sand', tone: 'primary', isRetryable: true },
  FORBIDDEN: { icon: 'lock-outline', tone: 'primary', isRetryable: false },
  NOT_FOUND: { icon: 'map-search-outline', tone: 'primary', isRetryable: false },
  UNEXPECTED: { icon: 'alert-circle-outline', tone: 'danger', isRetryable: true },
} as const;

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const { code } = toApiError(error);
  const kind = code in ERROR_APPEARANCES ? (code as keyof typeof ERROR_APPEARANCES) : 'UNEXPECTED';
  const { icon, tone, isRetryable } = ERROR_APPEARANCES[kind];
  const retryAction: ButtonProps = { label: t('common.retry'), icon: 'refresh', onPress: onRetry };
  const homeAction: ButtonProps | undefined = isCompact
    ? undefined
    : { label: t('navigation.goHome'), to: { screen: 'Home' } };

  return (
    <EmptyState
      icon={icon}
      tone={tone}
      isCompact={isCompact}
      title={t(`common.errorTitles.${kind}`)}
      message={describeError(error)}
      action={isRetryable ? retryAction : homeAction}
    />
  );
}
