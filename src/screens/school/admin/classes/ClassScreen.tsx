import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layout/Screen';
import { EmptyState } from '../../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useGoBack } from '../../../../navigation/useAppNavigation';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import { ClassDetails } from './ClassDetails';

export function ClassScreen({ route }: RouteScreenProps<'SchoolClass'>): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { organizationId, classId } = route.params;
  const query = useGetSchoolQuery(organizationId);
  const schoolClass = query.currentData?.classes.find(({ id }) => id === classId);

  return (
    <Screen isNarrow title={t('school.class')} onRefresh={query.refetch}>
      <QueryView query={query} placeholder={<LoadingPlaceholder hasBanner />}>
        {school =>
          schoolClass ? (
            <ClassDetails
              organizationId={organizationId}
              school={school}
              schoolClass={schoolClass}
              onRemoved={goBack}
            />
          ) : (
            <EmptyState
              icon="google-classroom"
              title={t('common.errorTitles.NOT_FOUND')}
              message={t('common.errors.NOT_FOUND')}
              action={{
                label: t('school.classes.title'),
                to: { screen: 'Classes', params: { organizationId } },
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
