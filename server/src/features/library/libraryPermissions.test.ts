import { LIBRARY_PATHS } from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import {
  buildAcquisition,
  buildLibraryItem,
  createLibraryItem,
  createLoan,
} from '../../../../dev/testing/server/libraryBuilders';
import {
  testSchoolPermissions,
  type RoutePermission,
} from '../../../../dev/testing/server/schoolPermissions';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();
const ADMIN = { allowed: ['admin'] } as const;

function addressNewRecord(body?: object): RoutePermission['createRequest'] {
  return () => ({ params: { id: randomUUID(), kind: 'categories' }, body });
}

function addressLoan(body?: object): RoutePermission['createRequest'] {
  return async school => ({
    params: { id: await createLoan(school, await createLibraryItem(school)) },
    body,
  });
}

testSchoolPermissions(server, [
  { method: 'get', path: LIBRARY_PATHS.overview, ...ADMIN },
  { method: 'get', path: LIBRARY_PATHS.items, ...ADMIN },
  { method: 'get', path: LIBRARY_PATHS.acquisitions, ...ADMIN },
  { method: 'get', path: LIBRARY_PATHS.loans, ...ADMIN },
  {
    method: 'get',
    path: LIBRARY_PATHS.studentLoans,
    allowed: ['admin', 'parent', 'student'],
    notFound: ['unrelatedParent'],
  },
  {
    method: 'put',
    path: LIBRARY_PATHS.label,
    ...ADMIN,
    createRequest: addressNewRecord({ name: 'Sirah' }),
  },
  { method: 'delete', path: LIBRARY_PATHS.label, ...ADMIN, createRequest: addressNewRecord() },
  {
    method: 'get',
    path: LIBRARY_PATHS.item,
    ...ADMIN,
    createRequest: async school => ({ params: { id: await createLibraryItem(school) } }),
  },
  {
    method: 'put',
    path: LIBRARY_PATHS.item,
    ...ADMIN,
    createRequest: addressNewRecord(buildLibraryItem()),
  },
  { method: 'delete', path: LIBRARY_PATHS.item, ...ADMIN, createRequest: addressNewRecord() },
  {
    method: 'put',
    path: LIBRARY_PATHS.acquisition,
    ...ADMIN,
    createRequest: async school => ({
      params: { id: randomUUID() },
      body: { ...buildAcquisition(), itemId: await createLibraryItem(school) },
    }),
  },
  {
    method: 'delete',
    path: LIBRARY_PATHS.acquisition,
    ...ADMIN,
    createRequest: addressNewRecord(),
  },
  {
    method: 'put',
    path: LIBRARY_PATHS.loan,
    ...ADMIN,
    createRequest: async school => ({
      params: { id: randomUUID() },
      body: {
        itemId: await createLibraryItem(school),
        studentId: school.studentId,
        dueDate: '2027-01-21',
      },
    }),
  },
  { method: 'delete', path: LIBRARY_PATHS.loan, ...ADMIN, createRequest: addressLoan() },
  {
    method: 'put',
    path: LIBRARY_PATHS.renewal,
    ...ADMIN,
    createRequest: addressLoan({ dueDate: '2027-02-04' }),
  },
  {
    method: 'put',
    path: LIBRARY_PATHS.outcome,
    ...ADMIN,
    createRequest: addressLoan({ outcome: 'returned' }),
  },
]);
