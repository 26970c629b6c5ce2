import {
  calculateScoreTotal,
  type ExamSubject,
  type ScoreRatio,
  type SectionMarks,
  type SectionMarksKey,
  type SectionMarksRow,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressAction } from '../../../../components/animations/AnimatedPressable';
import { Avatar } from '../../../../components/common/Avatar';
import { ListRow } from '../../../../components/common/ListRow';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { DataTable } from '../../../../components/lists/DataTable';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import { useGetSectionMarksQuery } from '../../../../services/examsApi';
import { joinDetails } from '../../../../utils/joinDetails';
import { formatScore } from '../../shared/formatScore';
import { GradeLabel } from '../GradeLabel';
import { NoCandidatesState } from '../NoCandidatesState';

const BLANK_MARK = '–';

function ResultsTable({
  organizationId,
  marks,
  onRefresh,
}: {
  organizationId: string;
  marks: SectionMarks;
  onRefresh: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const { exam, grades, subjects, students } = marks;
  const getTotal = (student: SectionMarksRow): ScoreRatio | undefined =>
    calculateScoreTotal(Object.values(student.scoresBySubjectId), exam.maxMarks);
  const formatMark = (student: SectionMarksRow, { subjectId }: ExamSubject): string =>
    String(student.scoresBySubjectId[subjectId] ?? BLANK_MARK);
  const getRowAction = ({ id }: SectionMarksRow): PressAction => ({
    to: { screen: 'StudentMarks', params: { organizationId, studentId: id } },
  });

  function renderTotal(student: SectionMarksRow): string {
    const total = getTotal(student);
    return total ? formatScore(total) : BLANK_MARK;
  }

  function renderGrade(student: SectionMarksRow): ReactNode {
    const total = getTotal(student);
    return total ? (
      <GradeLabel ratio={total} grades={grades} />
    ) : (
      <StatusLabel label={t('exams.noMark')} />
    );
  }

  return (
    <DataTable
      items={students}
      getKey={student => student.id}
      getRowAction={getRowAction}
      onRefresh={onRefresh}
      emptyState={<NoCandidatesState />}
      columns={[
        { title: t('students.student'), flex: 2, renderCell: student => student.name },
        ...subjects.map(subject => ({
          title: subject.subjectName,
          isEndAligned: true,
          renderCell: (student: SectionMarksRow) => formatMark(student, subject),
        })),
        { title: t('exams.total'), isEndAligned: true, renderCell: renderTotal },
        { title: t('exams.grade'), isEndAligned: true, renderCell: renderGrade },
      ]}
      renderPhoneRow={student => (
        <ListRow
          {...getRowAction(student)}
          leading={<Avatar name={student.name} />}
          title={student.name}
          subtitle={joinDetails(
            ...subjects.map(
              subject => `${subject.subjectName}\u00A0${formatMark(student, subject)}`,
            ),
          )}
          trailing={renderGrade(student)}
        />
      )}
    />
  );
}

export function SectionResultsTable(sectionKey: SectionMarksKey): ReactNode {
  const query = useGetSectionMarksQuery(sectionKey);
  return (
    <QueryView query={query} placeholder={<LoadingPlaceholder shape="table" />}>
      {marks => (
        <ResultsTable
          organizationId={sectionKey.organizationId}
          marks={marks}
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}
