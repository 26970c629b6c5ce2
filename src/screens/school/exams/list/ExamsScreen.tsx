import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../../components/layout/Flex';
import { Grid } from '../../../../components/layout/Grid';
import { Screen } from '../../../../components/layout/Screen';
import type { HeaderAction } from '../../../../components/layout/ScreenHeader';
import { EmptyState } from '../../../../components/states/EmptyState';
import { combineQueries, QueryView } from '../../../../components/states/QueryView';
import { useHasRole } from '../../../../hooks/useCurrentUser';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useListExamsQuery } from '../../../../services/examsApi';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import { ExamSheet } from '../ExamSheet';
import { GradeScaleSection } from './GradeScaleSection';
import { TermExams } from './TermExams';

export function ExamsScreen({ route }: RouteScreenProps<'Exams'>): ReactNode {
  const { t } = useTranslation();
  const { organizationId } = route.params;
  const isAdmin = useHasRole(organizationId, ['school_admin']);
  const schoolQuery = useGetSchoolQuery(organizationId);
  const query = combineQueries(useListExamsQuery(organizationId), schoolQuery);
  const [isAdding, setIsAdding] = useState(false);
  const terms = schoolQuery.currentData?.terms ?? [];
  const canAdd = isAdmin && terms.length > 0;
  const addAction: HeaderAction = {
    icon: 'plus',
    label: t('exams.add'),
    onPress: () => setIsAdding(true),
  };

  function renderEmptyState(): ReactNode {
    const stateProps = { icon: 'clipboard-text-outline', title: t('exams.empty.title') } as const;
    if (!isAdmin) {
      return <EmptyState {...stateProps} message={t('exams.empty.teacher')} />;
    }
    if (canAdd) {
      return <EmptyState {...stateProps} message={t('exams.empty.admin')} action={addAction} />;
    }
    return (
      <EmptyState
        {...stateProps}
        message={t('exams.empty.noTerms')}
        action={{
          label: t('exams.empty.addTerm'),
          to: { screen: 'SchoolSetup', params: { organizationId } },
        }}
      />
    );
  }

  return (
    <Screen
      title={t('exams.title')}
      actions={canAdd ? [{ ...addAction, isPrimary: true }] : []}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {([exams]) => (
          <Grid wideColumnCount={2} gap={16}>
            <Column>
              {exams.length === 0 && renderEmptyState()}
              {[...terms].reverse().map(term => (
                <TermExams
                  key={term.id}
                  organizationId={organizationId}
                  term={term}
                  exams={exams.filter(exam => exam.termId === term.id)}
                />
              ))}
            </Column>
            <GradeScaleSection organizationId={organizationId} canEdit={isAdmin} />
          </Grid>
        )}
      </QueryView>
      {isAdding && (
        <ExamSheet
          organizationId={organizationId}
          terms={terms}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
