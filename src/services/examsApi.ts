import {
  buildPath,
  EXAM_PATHS,
  type Exam,
  type ExamInput,
  type ExamKey,
  type ExamOverview,
  type ExamPaperKey,
  type GradeScale,
  type MarkEntry,
  type SectionMarks,
  type SectionMarksKey,
  type StudentMarks,
} from '@riwaq/core';
import { t } from 'i18next';
import { submitWrite, type WriteThunk } from '../store/writeQueue/submitWrite';
import { baseApi } from './baseApi';
import type { StudentKey } from './studentRecordsApi';

const examsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Exam', 'School', 'Student'] })
  .injectEndpoints({
    endpoints: build => ({
      listExams: build.query<Exam[], string>({
        query: organizationId => buildPath(EXAM_PATHS.exams, { organizationId }),
        providesTags: ['Exam'],
      }),
      getGradeScale: build.query<GradeScale, string>({
        query: organizationId => buildPath(EXAM_PATHS.gradeScale, { organizationId }),
        providesTags: ['Exam'],
      }),
      getExamOverview: build.query<ExamOverview, ExamKey>({
        query: key => buildPath(EXAM_PATHS.exam, key),
        providesTags: ['Exam', 'School', 'Student'],
      }),
      getSectionMarks: build.query<SectionMarks, SectionMarksKey>({
        query: key => buildPath(EXAM_PATHS.sectionMarks, key),
        providesTags: ['Exam', 'School', 'Student'],
      }),
      getStudentMarks: build.query<StudentMarks, StudentKey>({
        query: key => buildPath(EXAM_PATHS.studentMarks, key),
        providesTags: ['Exam'],
      }),
    }),
  });

export const {
  useListExamsQuery,
  useGetGradeScaleQuery,
  useGetExamOverviewQuery,
  useGetSectionMarksQuery,
  useGetStudentMarksQuery,
} = examsApi;

export function saveExam(key: ExamKey, input: ExamInput): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(EXAM_PATHS.exam, key),
    body: input,
    label: t('school.writes.save', { name: input.name }),
    invalidatedTags: ['Exam'],
  });
}

export function removeExam(key: ExamKey, name: string): WriteThunk {
  return submitWrite({
    method: 'DELETE',
    path: buildPath(EXAM_PATHS.exam, key),
    label: t('school.writes.remove', { name }),
    invalidatedTags: ['Exam'],
  });
}

export function saveGradeScale(organizationId: string, scale: GradeScale): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(EXAM_PATHS.gradeScale, { organizationId }),
    body: scale,
    label: t('school.writes.save', { name: t('exams.scale.title') }),
    invalidatedTags: ['Exam'],
  });
}

export function saveMarks(key: ExamPaperKey, marks: MarkEntry[], paperName: string): WriteThunk {
  const { subjectId, ...sectionKey } = key;
  const scoresByStudentId = new Map(marks.map(mark => [mark.studentId, mark.score]));

  function applyMarks({ students }: Pick<SectionMarks, 'students'>): void {
    for (const { id, scoresBySubjectId } of students) {
      const score = scoresByStudentId.get(id);
      if (score === null) {
        delete scoresBySubjectId[subjectId];
      } else if (score !== undefined) {
        scoresBySubjectId[subjectId] = score;
      }
    }
  }

  return submitWrite({
    method: 'PUT',
    path: buildPath(EXAM_PATHS.subjectMarks, key),
    body: { marks },
    label: t('exams.entry.writeLabel', { name: paperName }),
    invalidatedTags: ['Exam'],
    optimisticUpdates: [examsApi.util.updateQueryData('getSectionMarks', sectionKey, applyMarks)],
  });
}
