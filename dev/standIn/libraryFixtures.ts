import {
  LIBRARY_PATHS,
  type LibraryItemDetail,
  type LibraryLoan,
  type LibraryOverview,
} from '@riwaq/core';
import { createSeedId } from '../seed/seedIds';
import { STUDENT_FIXTURES } from './schoolFixtures';
import type { StandInServer } from './standInServer';

const BOOK = { title: 'The Sealed Nectar', author: 'Safiur Rahman Mubarakpuri' };
const itemId = createSeedId('fixture book');
const categoryId = createSeedId('fixture category');

const LOAN: LibraryLoan = {
  ...BOOK,
  id: createSeedId('fixture loan'),
  itemId,
  studentId: STUDENT_FIXTURES.aisha.id,
  studentName: 'Aisha Mansour',
  lentOn: '2026-12-21',
  dueDate: '2027-01-04',
  renewalCount: 0,
  closedOn: null,
  outcome: null,
};

const OVERVIEW: LibraryOverview = {
  itemCount: 1,
  loanedCount: 1,
  overdueCount: 1,
  categories: [{ id: categoryId, name: 'Sirah', itemCount: 1 }],
  locations: [],
};

/** Two copies, of which Aisha has one that was due on 4 January 2027. */
export const LIBRARY_ITEM_FIXTURE: LibraryItemDetail = {
  ...BOOK,
  id: itemId,
  categoryId,
  locationId: null,
  copyCount: 2,
  availableCount: 1,
  loans: [LOAN],
  acquisitions: [
    {
      id: itemId,
      itemId,
      title: BOOK.title,
      acquiredOn: '2026-09-01',
      copyCount: 2,
      source: 'purchase',
      supplier: '',
      cost: 2598,
    },
  ],
};

export function addLibraryRoutes(server: StandInServer, item = LIBRARY_ITEM_FIXTURE): void {
  server.addRoute('GET', LIBRARY_PATHS.overview, () => OVERVIEW);
  server.addRoute('GET', LIBRARY_PATHS.items, () => ({ items: [item], nextCursor: null }));
  server.addRoute('GET', LIBRARY_PATHS.item, () => item);
  server.addRoute('GET', LIBRARY_PATHS.acquisitions, () => ({
    items: item.acquisitions,
    nextCursor: null,
  }));
  server.addRoute('GET', LIBRARY_PATHS.loans, () => ({ items: item.loans, nextCursor: null }));
  server.addRoute('GET', LIBRARY_PATHS.studentLoans, ({ params }) =>
    item.loans.filter(loan => loan.studentId === params.studentId),
  );
  for (const name of ['label', 'item', 'acquisition', 'loan', 'renewal', 'outcome'] as const) {
    server.addRoute('PUT', LIBRARY_PATHS[name], () => undefined);
  }
}
