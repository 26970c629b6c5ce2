import { skipToken } from '@reduxjs/toolkit/query';
import { invitationCodeSchema } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../components/states/LoadingPlaceholder';
import { QueryView } from '../../components/states/QueryView';
import { useAppForm } from '../../hooks/useAppForm';
import { useIsSignedIn } from '../../hooks/useCurrentUser';
import { describeError } from '../../i18n/describeError';
import type { RouteScreenProps } from '../../navigation/routeTypes';
import { useAppNavigation, useOpenSignIn } from '../../navigation/useAppNavigation';
import { isTransientError, toApiError } from '../../services/apiError';
import {
  useGetReceivedInvitationQuery,
  useLazyGetReceivedInvitationQuery,
} from '../../services/teamApi';
import { ReceivedInvitationCard } from './ReceivedInvitationCard';

function InvitationCodeForm({ onFound }: { onFound: (code: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [fetchInvitation] = useLazyGetReceivedInvitationQuery();
  const form = useAppForm({
    schema: invitationCodeSchema,
    defaultValues: { code: '' },
    errorFields: {
      INVITATION_NOT_FOUND: 'code',
      INVITATION_EXPIRED: 'code',
      INVITATION_REVOKED: 'code',
      INVITATION_USED: 'code',
      INVITATION_EMAIL_MISMATCH: 'code',
    },
    async onSubmit({ code }) {
      await fetchInvitation(code).unwrap();
      onFound(code);
    },
  });

  return (
    <FormScreen form={form} title={t('team.join.title')} submitLabel={t('common.continue')}>
      <EmptyState
        isCompact
        icon="key-outline"
        title={t('team.join.prompt.title')}
        message={t('team.join.prompt.message')}
      />
      <TextField
        form={form}
        name="code"
        icon="key-outline"
        label={t('team.code.title')}
        placeholder={t('team.join.codePlaceholder')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
      />
    </FormScreen>
  );
}

function GuestInvitation(): ReactNode {
  const { t } = useTranslation();
  const openSignIn = useOpenSignIn();
  return (
    <Screen title={t('team.join.invitation')}>
      <EmptyState
        icon="email-open-outline"
        title={t('team.join.guest.title')}
        message={t('team.join.guest.message')}
        action={{ label: t('auth.createAccount'), onPress: () => openSignIn('SignUp') }}
        secondaryAction={{ label: t('auth.signIn'), onPress: () => openSignIn() }}
      />
    </Screen>
  );
}

export function JoinOrganizationScreen({ route }: RouteScreenProps<'JoinOrganization'>): ReactNode {
  const { t } = useTranslation();
  const { setParams } = useAppNavigation();
  const isSignedIn = useIsSignedIn();
  const code = route.params?.code;
  const query = useGetReceivedInvitationQuery(isSignedIn && code ? code : skipToken);

  if (!isSignedIn) {
    return <GuestInvitation />;
  }
  if (!code) {
    return <InvitationCodeForm onFound={foundCode => setParams({ code: foundCode })} />;
  }
  return (
    <Screen isNarrow title={t('team.join.invitation')} onRefresh={query.refetch}>
      {query.error && !isTransientError(toApiError(query.error)) ? (
        <EmptyState
          icon="link-variant-off"
          tone="warning"
          title={t('team.join.unusable')}
          message={describeError(query.error)}
          action={{
            label: t('team.join.enterAnother'),
            onPress: () => setParams({ code: undefined }),
          }}
        />
      ) : (
        <QueryView query={query} placeholder={<LoadingPlaceholder shape="cards" count={1} />}>
          {invitation => <ReceivedInvitationCard code={code} invitation={invitation} />}
        </QueryView>
      )}
    </Screen>
  );
}
