import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { combineQueries, QueryView } from '../../../components/states/QueryView';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { useGetOwnApplicationsQuery } from '../../../services/applicationsApi';
import { useGetPublicProgramsQuery } from '../../../services/schoolApi';
import { ApplicationForm } from './ApplicationForm';

export function ApplyScreen({ route }: RouteScreenProps<'Apply'>): ReactNode {
  const { t } = useTranslation();
  const { organizationId, programId, applicationId } = route.params;
  const query = combineQueries(
    useGetPublicProgramsQuery(organizationId),
    useGetOwnApplicationsQuery(),
  );
  const [programs = [], applications = []] = query.currentData ?? [];
  const application = applications.find(({ id }) => id === applicationId);
  const openPrograms = programs.filter(
    program => program.isAcceptingApplications || program.id === application?.programId,
  );

  if (openPrograms.length > 0) {
    return (
      <ApplicationForm
        organizationId={organizationId}
        programs={openPrograms}
        defaultProgramId={programId}
        application={application}
      />
    );
  }
  return (
    <Screen isNarrow title={t('students.apply.title')}>
      <QueryView query={query} placeholder={<LoadingPlaceholder shape="fields" count={5} />}>
        {() => (
          <EmptyState
            icon="school-outline"
            title={t('school.programs.closed')}
            message={t('students.apply.closedMessage')}
            action={{
              label: t('students.apply.viewSchool'),
              to: { screen: 'MosqueDetail', params: { organizationId } },
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
