import { listingRequestSchema, type OrganizationDetail } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { FormScreen } from '../../components/forms/FormScreen';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../components/states/LoadingPlaceholder';
import { combineQueries, QueryView } from '../../components/states/QueryView';
import { useAppForm } from '../../hooks/useAppForm';
import type { RouteScreenProps } from '../../navigation/routeTypes';
import {
  useListOwnListingRequestsQuery,
  useSubmitListingRequestMutation,
} from '../../services/onboardingApi';
import { useGetOrganizationQuery } from '../../services/organizationsApi';
import { ApplicantFields } from './ApplicantFields';
import { ListingRequestCard } from './ListingRequestCard';
import { OrganizationHeading } from './OrganizationHeading';
import { VerifiedEmailGuard } from './VerifiedEmailGuard';

function ClaimForm({ organization }: { organization: OrganizationDetail }): ReactNode {
  const { t } = useTranslation();
  const [submitRequest] = useSubmitListingRequestMutation();
  const form = useAppForm({
    schema: listingRequestSchema,
    defaultValues: { applicantTitle: '', evidence: '' },
    onSubmit: input =>
      submitRequest({ ...input, kind: 'claim', organizationId: organization.id }).unwrap(),
  });

  return (
    <FormScreen
      form={form}
      title={t('onboarding.claim.title')}
      submitLabel={t('onboarding.claim.submit')}
    >
      <Card>
        <OrganizationHeading organization={organization} />
        <AppText color="secondary">{t('onboarding.claim.introduction')}</AppText>
      </Card>
      <ApplicantFields form={form} />
      <Notice message={t('onboarding.claim.whatHappensNext')} />
    </FormScreen>
  );
}

export function ClaimOrganizationScreen({
  route,
}: RouteScreenProps<'ClaimOrganization'>): ReactNode {
  const { t } = useTranslation();
  const { organizationId } = route.params;
  const query = combineQueries(
    useGetOrganizationQuery(organizationId),
    useListOwnListingRequestsQuery(),
  );
  const [organization, requests] = query.currentData ?? [];
  const request = requests?.find(
    candidate => candidate.organization.id === organizationId && candidate.status !== 'approved',
  );

  if (organization && !organization.isClaimed && !request) {
    return (
      <VerifiedEmailGuard title={t('onboarding.claim.title')}>
        <ClaimForm organization={organization} />
      </VerifiedEmailGuard>
    );
  }
  return (
    <Screen isNarrow title={t('onboarding.claim.title')} onRefresh={query.refetch}>
      <QueryView query={query} placeholder={<LoadingPlaceholder shape="cards" count={2} />}>
        {() =>
          request ? (
            <ListingRequestCard request={request} />
          ) : (
            <EmptyState
              icon="check-decagram-outline"
              title={t('onboarding.claim.claimed.title')}
              message={t('onboarding.claim.claimed.message', { name: organization?.name })}
              action={{ label: t('team.join.title'), to: { screen: 'JoinOrganization' } }}
              secondaryAction={{ label: t('onboarding.roles.title'), to: { screen: 'Roles' } }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
