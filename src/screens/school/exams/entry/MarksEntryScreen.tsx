import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layout/Screen';
import { EmptyState } from '../../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import { useFocusedPolling } from '../../../../hooks/useFocusedPolling';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useGetSectionMarksQuery } from '../../../../services/examsApi';
import { NoCandidatesState } from '../NoCandidatesState';
import { MarksEntryForm } from './MarksEntryForm';

export function MarksEntryScreen({ route }: RouteScreenProps<'MarksEntry'>): ReactNode {
  const { t } = useTranslation();
  const { organizationId, examId, sectionId, subjectId } = route.params;
  const sectionKey = { organizationId, examId, sectionId };
  const query = useGetSectionMarksQuery(sectionKey, useFocusedPolling());
  const marks = query.currentData;
  const subject = marks?.subjects.find(candidate => candidate.subjectId === subjectId);

  if (marks && subject && marks.students.length > 0) {
    return (
      <MarksEntryForm
        key={`${examId}:${sectionId}:${subjectId}`}
        paperKey={{ ...sectionKey, subjectId }}
        marks={marks}
        subject={subject}
      />
    );
  }
  return (
    <Screen title={t('exams.marks')}>
      <QueryView query={query} placeholder={<LoadingPlaceholder hasBanner wideColumnCount={2} />}>
        {() =>
          subject ? (
            <NoCandidatesState />
          ) : (
            <EmptyState
              icon="lock-outline"
              title={t('common.errorTitles.FORBIDDEN')}
              message={t('exams.entry.otherSubject')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
