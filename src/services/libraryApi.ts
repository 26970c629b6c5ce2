import {
  buildPath,
  LIBRARY_PATHS,
  type AcquisitionInput,
  type CalendarDate,
  type CatalogueFilter,
  type LibraryAcquisition,
  type LibraryItem,
  type LibraryItemDetail,
  type LibraryItemInput,
  type LibraryLabelKind,
  type LibraryLoan,
  type LibraryOverview,
  type LoanFilter,
  type LoanInput,
  type LoanOutcome,
  type Page,
  type SchoolRecordKey,
} from '@riwaq/core';
import { t } from 'i18next';
import { submitWrite, type WriteThunk } from '../store/writeQueue/submitWrite';
import { baseApi, CURSOR_PAGINATION } from './baseApi';

interface SchoolArgument {
  organizationId: string;
}

const libraryApi = baseApi.enhanceEndpoints({ addTagTypes: ['Library'] }).injectEndpoints({
  endpoints: build => ({
    getLibrary: build.query<LibraryOverview, string>({
      query: organizationId => buildPath(LIBRARY_PATHS.overview, { organizationId }),
      providesTags: ['Library'],
    }),
    listLibraryItems: build.infiniteQuery<
      Page<LibraryItem>,
      CatalogueFilter & SchoolArgument,
      string
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { organizationId, ...filter }, pageParam }) => ({
        url: buildPath(LIBRARY_PATHS.items, { organizationId }),
        params: { ...filter, cursor: pageParam },
      }),
      providesTags: ['Library'],
    }),
    getLibraryItem: build.query<LibraryItemDetail, SchoolRecordKey>({
      query: key => buildPath(LIBRARY_PATHS.item, key),
      providesTags: ['Library'],
    }),
    listAcquisitions: build.infiniteQuery<Page<LibraryAcquisition>, string, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: organizationId, pageParam }) => ({
        url: buildPath(LIBRARY_PATHS.acquisitions, { organizationId }),
        params: { cursor: pageParam },
      }),
      providesTags: ['Library'],
    }),
    listLoans: build.infiniteQuery<Page<LibraryLoan>, LoanFilter & SchoolArgument, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { organizationId, ...filter }, pageParam }) => ({
        url: buildPath(LIBRARY_PATHS.loans, { organizationId }),
        params: { ...filter, cursor: pageParam },
      }),
      providesTags: ['Library'],
    }),
    getStudentLoans: build.query<LibraryLoan[], SchoolArgument & { studentId: string }>({
      query: ids => buildPath(LIBRARY_PATHS.studentLoans, ids),
      providesTags: ['Library'],
    }),
  }),
});

export const {
  useGetLibraryQuery,
  useListLibraryItemsInfiniteQuery,
  useGetLibraryItemQuery,
  useListAcquisitionsInfiniteQuery,
  useListLoansInfiniteQuery,
  useGetStudentLoansQuery,
} = libraryApi;

const invalidatedTags = ['Library'];

function saveLibraryRecord(path: string, body: object, name: string): WriteThunk {
  const label = t('school.writes.save', { name });
  return submitWrite({ method: 'PUT', path, body, label, invalidatedTags });
}

function removeLibraryRecord(path: string, name: string): WriteThunk {
  const label = t('school.writes.remove', { name });
  return submitWrite({ method: 'DELETE', path, label, invalidatedTags });
}

export function saveLibraryLabel(
  kind: LibraryLabelKind,
  key: SchoolRecordKey,
  name: string,
): WriteThunk {
  return saveLibraryRecord(buildPath(LIBRARY_PATHS.label, { ...key, kind }), { name }, name);
}

export function removeLibraryLabel(
  kind: LibraryLabelKind,
  key: SchoolRecordKey,
  name: string,
): WriteThunk {
  return removeLibraryRecord(buildPath(LIBRARY_PATHS.label, { ...key, kind }), name);
}

export function saveLibraryItem(key: SchoolRecordKey, item: LibraryItemInput): WriteThunk {
  return saveLibraryRecord(buildPath(LIBRARY_PATHS.item, key), item, item.title);
}

export function removeLibraryItem(key: SchoolRecordKey, title: string): WriteThunk {
  return removeLibraryRecord(buildPath(LIBRARY_PATHS.item, key), title);
}

export function saveAcquisition(
  key: SchoolRecordKey,
  acquisition: AcquisitionInput,
  title: string,
): WriteThunk {
  const name = t('library.acquisition.writeName', { title });
  return saveLibraryRecord(buildPath(LIBRARY_PATHS.acquisition, key), acquisition, name);
}

export function removeAcquisition(key: SchoolRecordKey, title: string): WriteThunk {
  const name = t('library.acquisition.writeName', { title });
  return removeLibraryRecord(buildPath(LIBRARY_PATHS.acquisition, key), name);
}

export function lendItem(
  key: SchoolRecordKey,
  loan: LoanInput,
  names: { title: string; name: string },
): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(LIBRARY_PATHS.loan, key),
    body: loan,
    label: t('library.loan.lendWrite', names),
    invalidatedTags,
  });
}

export function renewLoan(
  organizationId: string,
  { id, title, studentName }: LibraryLoan,
  dueDate: CalendarDate,
): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(LIBRARY_PATHS.renewal, { organizationId, id }),
    body: { dueDate },
    label: t('library.loan.renewFor', { title, name: studentName }),
    invalidatedTags,
  });
}

/** A null `outcome` reopens the loan. */
export function setLoanOutcome(
  organizationId: string,
  { id, title, studentName }: LibraryLoan,
  outcome: LoanOutcome | null,
): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(LIBRARY_PATHS.outcome, { organizationId, id }),
    body: { outcome },
    label: t(`library.outcomes.${outcome ?? 'open'}.write`, { title, name: studentName }),
    invalidatedTags,
  });
}

export function removeLoan(organizationId: string, { id, title }: LibraryLoan): WriteThunk {
  const name = t('library.loan.writeName', { title });
  return removeLibraryRecord(buildPath(LIBRARY_PATHS.loan, { organizationId, id }), name);
}
