import type { Subject } from '@riwaq/core';
import type { Tone } from '../../../constants/theme';

const SUBJECT_TONES = ['primary', 'success', 'info', 'danger'] as const;

export type ClassSubject = Pick<Subject, 'id' | 'classId'>;

/** Gives the subjects of one class different tones, as far as there are tones. */
export function getSubjectTone(subjects: ClassSubject[], subjectId: string): Tone {
  const classId = subjects.find(({ id }) => id === subjectId)?.classId;
  const index = subjects
    .filter(subject => subject.classId === classId)
    .findIndex(({ id }) => id === subjectId);
  return SUBJECT_TONES[index % SUBJECT_TONES.length] ?? 'primary';
}
