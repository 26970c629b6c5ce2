import type { Exam } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../../components/layout/Flex';
import { Grid } from '../../../../components/layout/Grid';
import { Screen } from '../../../../components/layout/Screen';
import type { HeaderAction } from '../../../../components/layout/ScreenHeader';
import { BlocksPlaceholder } from '../../../../components/states/BlocksPlaceholder';
import { EmptyState } from '../../../../components/states/EmptyState';
import { combineQueries, QueryView } from '../../../../components/states/QueryView';
import { useHasRole } from '../../../../hooks/useCurrentUser';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useListExamsQuery } from '../../../../services/examsApi';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { ExamSheet } from '../ExamSheet';
import { GradeScaleSection } from './GradeScaleSection';
import { LatestExamSection } from './LatestExamSection';
import { TermExams } from './TermExams';

export function ExamsScreen({ route }: RouteScreenProps<'Exams'>): ReactNode {
  const { t } = useTranslation();
  const { organizationId } = route.params;
  const isAdmin = useHasRole(organizationId, ['school_admin']);
  const today = useSchoolToday(organizationId);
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

  function renderExams(exams: Exam[]): ReactNode {
    const latestExam = exams.find(exam => exam.date <= today);
    return (
      <Grid wideColumnCount={latestExam ? 2 : 1} gap={20}>
        {latestExam && <LatestExamSection organizationId={organizationId} examId={latestExam.id} />}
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
          <GradeScaleSection organizationId={organizationId} canEdit={isAdmin} />
        </Column>
      </Grid>
    );
  }

  return (
    <Screen
      title={t('exams.title')}
      actions={canAdd ? [{ ...addAction, isPrimary: true }] : []}
      onRefresh={query.refetch}
    >
      <QueryView
        query={query}
        placeholder={
          <BlocksPlaceholder
            heights={[150, 220, 140]}
            wideColumns={[
              [190, 210],
              [180, 180, 110],
            ]}
          />
        }
      >
        {([exams]) => renderExams(exams)}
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
