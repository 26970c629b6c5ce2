import {
  calculateAssignmentScore,
  formatCalendarDate,
  getMonthRange,
  type Behaviour,
  type Passage,
} from '@riwaq/core';
import { listSeedAssignments, splitSurahs, type SeedAssignment } from './assignmentList';
import { getSeedSectionId, getSeedTerms, SEED_SECTIONS } from './schoolList';
import type { SeedContext } from './seedContext';
import { insertSchoolRows } from './seedSchool';
import { listSeedStudents, SEED_STUDENT_IDS, type SeedStudent } from './studentList';
import { getSeedPerformance, hashToFraction, listSeedRoster } from './studentPerformance';

type Row = Record<string, unknown>;

const MARKED_TODAY_COUNT = 6;

const NOTES: Record<Behaviour, string> = {
  excellent: 'Beautifully prepared, masha’Allah.',
  good: 'Nearly there. Go over the last part once more.',
  fair: 'Please practise together for ten minutes each evening.',
  poor: 'Was not ready today. We will try again next lesson.',
};

const MONTHLY_AWARD_NOTES = [
  'Learned every letter in three weeks.',
  'Never missed a lesson, and never came late.',
  'Reads slowly and carefully, and it shows.',
  'Finished a whole surah ahead of the class.',
  'Made two new classmates feel at home.',
  'Prepared for every lesson, and always ready to help others revise.',
  'Asks the questions that everyone else is thinking.',
];

const TERM_AWARDS = [
  { title: 'Most improved', note: 'A term of steady, patient effort.' },
  { title: 'Excellent manners', note: 'Kind to everyone, every single week.' },
  { title: 'Beautiful recitation', note: 'Opened the end-of-term assembly without a slip.' },
];

function toPassageColumns(passage: Passage | null | undefined): Row {
  return {
    surah: passage?.surah ?? null,
    ayah_from: passage?.ayahFrom ?? null,
    ayah_to: passage?.ayahTo ?? null,
  };
}

function toAssignmentRow(assignment: SeedAssignment): Row {
  return {
    id: assignment.id,
    section_id: assignment.sectionId,
    cycle: assignment.cycle,
    kind: assignment.kind,
    ...toPassageColumns(assignment.passage),
    subject_id: assignment.subjectId,
    description: assignment.description,
    full_marks: assignment.fullMarks,
    deduct_per_mistake: assignment.deductPerMistake,
    due_date: assignment.dueDate,
  };
}

function getBehaviour(performance: number): Behaviour {
  if (performance > 0.45) {
    return performance > 0.78 ? 'excellent' : 'good';
  }
  return performance > 0.25 ? 'fair' : 'poor';
}

/** Today's assignments are partly marked, and weaker students have missed a few earlier ones. */
function listHeardStudents(
  { today }: SeedContext,
  students: SeedStudent[],
  { id, sectionId, dueDate }: SeedAssignment,
): SeedStudent[] {
  const roster = listSeedRoster(students, sectionId, dueDate);
  if (dueDate >= today) {
    return dueDate === today ? roster.slice(0, MARKED_TODAY_COUNT) : [];
  }
  const hasAbsentees = hashToFraction(id) < 0.2;
  return roster.filter(student => !hasAbsentees || getSeedPerformance(student.id, id) > 0.4);
}

function listResultRows(
  context: SeedContext,
  students: SeedStudent[],
  assignments: SeedAssignment[],
): Row[] {
  // One student of Hifz 2 is ahead of the class, and recites their own passages.
  const advancedStudent = listSeedRoster(students, getSeedSectionId('Hifz 2'), context.today)[9];
  const ownPassages = splitSurahs(41, 57, 10).values();

  return assignments.flatMap(assignment =>
    listHeardStudents(context, students, assignment).map(student => {
      const performance = getSeedPerformance(student.id, assignment.id);
      const mistakeCount = Math.floor((1 - performance) * 10);
      const behaviour = getBehaviour(performance);
      const hasOwnPassage = student === advancedStudent && assignment.kind === 'quran';
      return {
        assignment_id: assignment.id,
        student_id: student.id,
        mistake_count: mistakeCount,
        score: calculateAssignmentScore({ ...assignment, mistakeCount }),
        behaviour,
        note: hashToFraction(assignment.id + student.id) < 0.2 ? NOTES[behaviour] : '',
        ...toPassageColumns(hasOwnPassage ? ownPassages.next().value : null),
        marked_at:
          assignment.dueDate < context.today ? `${assignment.dueDate}T17:30Z` : context.now,
      };
    }),
  );
}

/** Two in each section. Aisha Mansour has both of those in Hifz 2. */
function listRecognitionRows({ today }: SeedContext, students: SeedStudent[]): Row[] {
  const { past } = getSeedTerms(today);
  const lastMonth = getMonthRange(today, -1);
  return SEED_SECTIONS.flatMap((section, index) => {
    const roster = students.filter(student => student.sectionId === section.id);
    const getStudentId = (seatIndex: number): string | undefined =>
      section.className === 'Hifz 2' ? SEED_STUDENT_IDS.aisha : roster[seatIndex]?.id;
    return [
      {
        student_id: getStudentId(index + 2),
        title: 'Student of the month',
        note: MONTHLY_AWARD_NOTES[index] ?? '',
        period: formatCalendarDate(lastMonth.endDate, 'month', 'en'),
        awarded_at: `${lastMonth.endDate}T18:00Z`,
      },
      {
        student_id: getStudentId(index + 5),
        ...TERM_AWARDS[index % TERM_AWARDS.length],
        period: past.name,
        awarded_at: `${past.endDate}T18:00Z`,
      },
    ];
  });
}

export async function seedLessons(context: SeedContext): Promise<void> {
  const students = listSeedStudents(context.today);
  const assignments = listSeedAssignments(context.today);
  await insertSchoolRows(context, 'assignments', assignments.map(toAssignmentRow));
  await insertSchoolRows(
    context,
    'assignment_results',
    listResultRows(context, students, assignments),
  );
  await insertSchoolRows(context, 'recognitions', listRecognitionRows(context, students));
}
