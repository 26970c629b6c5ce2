import {
  addCalendarDays,
  DEFAULT_LOAN_DAY_COUNT,
  normalizeSearchText,
  type CalendarDate,
} from '@riwaq/core';
import { SEED_SHELVES } from './bookList';
import type { SeedContext } from './seedContext';
import { createSeedId } from './seedIds';
import { insertSchoolRows } from './seedSchool';
import { listSeedStudents, SEED_STUDENT_IDS } from './studentList';

export function getSeedBookId(title: string): string {
  return createSeedId(`book ${title}`);
}

function getLabelId(name: string): string {
  return createSeedId(`library label ${name}`);
}

const BOOKS = SEED_SHELVES.flatMap(({ category, location, books }) =>
  books.map(([title, author, copyCount]) => ({ title, author, copyCount, category, location })),
);

type LoanPlan = [title: string, studentId: string, ageDays: number, isReturned: boolean];

const PARENT_LOGIN_LOANS: LoanPlan[] = [
  ['Stories of the Prophets', SEED_STUDENT_IDS.aisha, 9, false],
  ['The Sealed Nectar', SEED_STUDENT_IDS.aisha, 3, false],
  ['Amina’s Voice', SEED_STUDENT_IDS.aisha, 80, true],
  ['Planet Omar: Accidental Trouble Magnet', SEED_STUDENT_IDS.yusuf, 17, false],
];

/** Every book was borrowed once before, and two in three have a copy out now. */
function listLoanPlans(today: CalendarDate): LoanPlan[] {
  const borrowers = listSeedStudents(today).filter(
    student => !Object.values(SEED_STUDENT_IDS).includes(student.id),
  );
  const otherLoans = BOOKS.flatMap(({ title }, bookIndex) =>
    borrowers
      .slice(bookIndex * 5, bookIndex * 5 + (bookIndex % 3 === 2 ? 1 : 2))
      .map(({ id }, loanIndex): LoanPlan =>
        loanIndex === 0
          ? [title, id, 40 + bookIndex, true]
          : [title, id, (bookIndex * 5) % 23, false],
      ),
  );
  return [...PARENT_LOGIN_LOANS, ...otherLoans];
}

export async function seedLibrary(context: SeedContext): Promise<void> {
  const { today } = context;
  const loans = listLoanPlans(today).map(([title, studentId, ageDays, isReturned]) => ({
    item_id: getSeedBookId(title),
    student_id: studentId,
    lent_on: addCalendarDays(today, -ageDays),
    due_date: addCalendarDays(today, DEFAULT_LOAN_DAY_COUNT - ageDays),
    closed_on: isReturned ? addCalendarDays(today, 12 - ageDays) : null,
    outcome: isReturned ? 'returned' : null,
  }));
  const rowsByTable = {
    library_categories: SEED_SHELVES.map(({ category }) => ({
      id: getLabelId(category),
      name: category,
    })),
    library_locations: SEED_SHELVES.map(({ location }) => ({
      id: getLabelId(location),
      name: location,
    })),
    library_items: BOOKS.map(({ title, author, copyCount, category, location }) => ({
      id: getSeedBookId(title),
      title,
      author,
      search_text: normalizeSearchText(`${title} ${author}`),
      category_id: getLabelId(category),
      location_id: getLabelId(location),
      copy_count: copyCount,
      loaned_count: loans.filter(loan => loan.item_id === getSeedBookId(title) && !loan.outcome)
        .length,
    })),
    library_acquisitions: BOOKS.map(({ title, copyCount }, index) => ({
      item_id: getSeedBookId(title),
      acquired_on: addCalendarDays(today, -90 - ((index * 37) % 200)),
      copy_count: copyCount,
      ...(index % 4 === 1
        ? { source: 'donation', supplier: 'The Rahman family', cost: null }
        : {
            source: 'purchase',
            supplier: 'Whitechapel Books',
            cost: copyCount * (599 + (index % 5) * 150),
          }),
    })),
    library_loans: loans,
  };
  for (const [tableName, rows] of Object.entries(rowsByTable)) {
    await insertSchoolRows(context, tableName, rows);
  }
}
