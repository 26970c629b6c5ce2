import { useRoute } from '@react-navigation/native';
import type { CurrentUser } from '@riwaq/core';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/layout/Screen';
import { EmptyState } from '../components/states/EmptyState';
import { QueryView } from '../components/states/QueryView';
import { SignInInvitation } from '../components/states/SignInInvitation';
import { useCurrentUser, useIsSignedIn } from '../hooks/useCurrentUser';
import { useGetCurrentUserQuery } from '../services/currentUserApi';
import type { OrganizationParams, RouteDefinition } from './routeTypes';

function hasAccess(
  user: CurrentUser,
  access: RouteDefinition['access'],
  organizationId: string | undefined,
): boolean {
  if (typeof access === 'string') {
    return access !== 'operator' || user.isOperator;
  }
  return user.memberships.some(
    membership => membership.organizationId === organizationId && access.includes(membership.role),
  );
}

/** Fetches the user again, in case the role was granted since the last sync. */
function ForbiddenState(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView query={useGetCurrentUserQuery(undefined, { refetchOnMountOrArgChange: true })}>
      {() => (
        <EmptyState
          icon="lock-outline"
          title={t('common.errorTitles.FORBIDDEN')}
          message={t('navigation.forbiddenMessage')}
          action={{ label: t('navigation.goHome'), to: { screen: 'Home' } }}
        />
      )}
    </QueryView>
  );
}

export function AccessGuard({
  definition,
  children,
}: {
  definition: RouteDefinition;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const user = useCurrentUser();
  const { organizationId }: Partial<OrganizationParams> = useRoute().params ?? {};

  if (
    definition.access === 'public' ||
    (isSignedIn && user && hasAccess(user, definition.access, organizationId))
  ) {
    // The key keeps one organization's unsaved input from appearing under another.
    return <Fragment key={organizationId}>{children}</Fragment>;
  }
  return (
    <Screen title={t(definition.titleKey)}>
      {isSignedIn ? <ForbiddenState /> : <SignInInvitation />}
    </Screen>
  );
}
