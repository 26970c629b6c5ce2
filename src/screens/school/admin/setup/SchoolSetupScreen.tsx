import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../../components/layout/Flex';
import { Grid } from '../../../../components/layout/Grid';
import { Screen } from '../../../../components/layout/Screen';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import { useMembership } from '../../../../hooks/useCurrentUser';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import { DateRangesSection, ProgramsSection, SchoolSettingsSection } from './SetupSections';

export function SchoolSetupScreen({ route }: RouteScreenProps<'SchoolSetup'>): ReactNode {
  const { t } = useTranslation();
  const { organizationId } = route.params;
  const query = useGetSchoolQuery(organizationId);

  return (
    <Screen
      title={t('school.setup.title')}
      subtitle={useMembership(organizationId).organizationName}
      actions={[
        {
          icon: 'eye-outline',
          label: t('school.setup.viewPage'),
          to: { screen: 'MosqueDetail', params: { organizationId } },
        },
      ]}
      onRefresh={query.refetch}
    >
      <QueryView query={query} placeholder={<LoadingPlaceholder count={10} wideColumnCount={2} />}>
        {school => (
          <Grid wideColumnCount={2} gap={16}>
            <Column>
              <SchoolSettingsSection organizationId={organizationId} school={school} />
              <ProgramsSection organizationId={organizationId} school={school} />
            </Column>
            <Column>
              <DateRangesSection organizationId={organizationId} school={school} kind="term" />
              <DateRangesSection organizationId={organizationId} school={school} kind="holiday" />
            </Column>
          </Grid>
        )}
      </QueryView>
    </Screen>
  );
}
