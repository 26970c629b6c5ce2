import { INTERVIEW_PATHS } from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import { APPOINTMENT, SLOT_SERIES } from '../../../../dev/testing/server/interviewBuilders';
import { createSchoolRow } from '../../../../dev/testing/server/schoolBuilders';
import { testSchoolPermissions } from '../../../../dev/testing/server/schoolPermissions';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

const AGENDA_OWNERS = ['admin', 'classTeacher'] as const;
const OTHER_TEACHERS = ['subjectTeacher', 'substitute', 'otherTeacher'] as const;
const STARTS_AT = '2027-01-07T18:00:00Z';
/** Shared by all callers, so that a second allowed proposal is a replay and not a clash. */
const INTERVIEW_ID = randomUUID();

async function createOnlyRow(testSchool, tableName, columns = {}) {
  await server.pool.query('DELETE FROM interviews; DELETE FROM interview_slots');
  return createSchoolRow(server, testSchool, tableName, {
    teacher_id: testSchool.classTeacher.id,
    starts_at: STARTS_AT,
    ends_at: '2027-01-07T18:10:00Z',
    ...columns,
  });
}

function createAgendaRequest({ classTeacher }) {
  return {
    params: {
      teacherId: classTeacher.id,
      interviewId: INTERVIEW_ID,
      slotId: randomUUID(),
      date: '2027-01-16',
    },
  };
}

async function createStatusRequest(testSchool) {
  const id = await createOnlyRow(testSchool, 'interviews', {
    student_id: testSchool.studentId,
    status: 'proposed',
  });
  return { params: { interviewId: id }, body: { startsAt: STARTS_AT } };
}

const agendaRule = { allowed: AGENDA_OWNERS, createRequest: createAgendaRequest };
const parentRule = { allowed: ['parent'], notFound: ['unrelatedParent'] } as const;
const completionRule = {
  allowed: AGENDA_OWNERS,
  notFound: OTHER_TEACHERS,
  createRequest: createStatusRequest,
};

testSchoolPermissions(server, [
  { method: 'get', path: INTERVIEW_PATHS.agenda, ...agendaRule },
  { method: 'get', path: INTERVIEW_PATHS.history, ...agendaRule },
  { method: 'delete', path: INTERVIEW_PATHS.slot, ...agendaRule },
  { method: 'delete', path: INTERVIEW_PATHS.slotsOnDate, ...agendaRule },
  {
    method: 'put',
    path: INTERVIEW_PATHS.slots,
    allowed: AGENDA_OWNERS,
    createRequest: testSchool => ({ ...createAgendaRequest(testSchool), body: SLOT_SERIES }),
  },
  {
    method: 'put',
    path: INTERVIEW_PATHS.proposal,
    allowed: AGENDA_OWNERS,
    createRequest: testSchool => ({
      ...createAgendaRequest(testSchool),
      body: { ...APPOINTMENT, studentId: testSchool.studentId, note: '' },
    }),
  },
  { method: 'get', path: INTERVIEW_PATHS.studentAgenda, ...parentRule },
  {
    method: 'put',
    path: INTERVIEW_PATHS.booking,
    ...parentRule,
    createRequest: async testSchool => ({
      params: { interviewId: INTERVIEW_ID },
      body: {
        slotId: await createOnlyRow(testSchool, 'interview_slots'),
        studentId: testSchool.studentId,
        note: '',
      },
    }),
  },
  {
    method: 'put',
    path: INTERVIEW_PATHS.confirmation,
    ...parentRule,
    createRequest: createStatusRequest,
  },
  {
    method: 'put',
    path: INTERVIEW_PATHS.cancellation,
    allowed: [...AGENDA_OWNERS, 'parent'],
    notFound: [...OTHER_TEACHERS, 'unrelatedParent'],
    createRequest: createStatusRequest,
  },
  { method: 'put', path: INTERVIEW_PATHS.completion, ...completionRule },
  { method: 'delete', path: INTERVIEW_PATHS.completion, ...completionRule },
]);
