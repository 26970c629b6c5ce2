import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid } from '../../../../components/layout/Grid';
import { Screen } from '../../../../components/layout/Screen';
import { EmptyState } from '../../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useGoBack } from '../../../../navigation/useAppNavigation';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import { ClassSectionList, ClassSubjectList } from './ClassRecordLists';
import { ClassSheet } from './ClassSheet';
import { describeClass } from './describeClass';

export function ClassScreen({ route }: RouteScreenProps<'SchoolClass'>): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { organizationId, classId } = route.params;
  const query = useGetSchoolQuery(organizationId);
  const [isEditing, setIsEditing] = useState(false);
  const schoolClass = query.currentData?.classes.find(({ id }) => id === classId);

  function leaveRemovedClass(): void {
    setIsEditing(false);
    goBack();
  }

  return (
    <Screen
      title={schoolClass?.name ?? t('school.class')}
      subtitle={query.currentData && schoolClass && describeClass(query.currentData, schoolClass)}
      actions={
        schoolClass && [
          {
            icon: 'pencil-outline',
            label: t('school.records.class.edit'),
            onPress: () => setIsEditing(true),
          },
        ]
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query} placeholder={<LoadingPlaceholder shape="cards" />}>
        {school =>
          schoolClass ? (
            <>
              <Grid wideColumnCount={2} gap={16}>
                <ClassSectionList {...route.params} school={school} />
                <ClassSubjectList {...route.params} school={school} />
              </Grid>
              {isEditing && (
                <ClassSheet
                  organizationId={organizationId}
                  programs={school.programs}
                  schoolClass={schoolClass}
                  onClose={() => setIsEditing(false)}
                  onRemoved={leaveRemovedClass}
                />
              )}
            </>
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
