import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid } from '../../../components/layout/Grid';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../components/states/QueryView';
import { useGetOwnApplicationsQuery } from '../../../services/applicationsApi';
import { OwnApplicationCard } from './OwnApplicationCard';

export function OwnApplicationsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useGetOwnApplicationsQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <Screen title={t('students.own.title')} onRefresh={query.refetch}>
      <QueryView
        query={query}
        placeholder={<LoadingPlaceholder shape="cards" wideColumnCount={2} />}
      >
        {applications =>
          applications.length === 0 ? (
            <EmptyState
              icon="file-document-edit-outline"
              title={t('students.own.empty.title')}
              message={t('students.own.empty.message')}
              action={{ label: t('students.own.empty.action'), to: { screen: 'Mosques' } }}
            />
          ) : (
            <Grid wideColumnCount={2}>
              {applications.map(application => (
                <OwnApplicationCard key={application.id} application={application} />
              ))}
            </Grid>
          )
        }
      </QueryView>
    </Screen>
  );
}
