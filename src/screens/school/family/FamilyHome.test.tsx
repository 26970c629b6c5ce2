import {
  ATTENDANCE_PATHS,
  FEE_PATHS,
  SCHEDULE_PATHS,
  type AttendanceStatus,
  type StudentAttendance,
} from '@riwaq/core';
import { act, screen } from '@testing-library/react-native';
import { buildScheduleSlot } from '../../../../dev/standIn/attendanceFixtures';
import { addFeeRoutes, buildCharge } from '../../../../dev/standIn/feeFixtures';
import { addExamRoutes, addLessonRoutes } from '../../../../dev/standIn/lessonFixtures';
import {
  buildLinkedStudent,
  buildSchool,
  STUDENT_FIXTURES,
} from '../../../../dev/standIn/schoolFixtures';
import { createSchoolTestApp } from '../../../../dev/testing/app/createSchoolTestApp';
import { pressControl } from '../../../../dev/testing/app/formActions';

const { aisha, yusuf } = STUDENT_FIXTURES;

function createFamilyApp(...parameters: Parameters<typeof createSchoolTestApp>) {
  const app = createSchoolTestApp(...parameters);
  addLessonRoutes(app.server);
  addExamRoutes(app.server);
  addFeeRoutes(app.server);
  return app;
}

function buildAttendance(statuses: AttendanceStatus[]): StudentAttendance {
  return {
    studentName: '',
    records: statuses.map(status => ({
      date: '2027-01-04',
      subjectId: null,
      subjectName: null,
      status,
    })),
  };
}

it('shows a parent the first child’s grade', async () => {
  await createFamilyApp('parent').openPath('/portal');

  expect(await screen.findByRole('link', { name: 'Quiz' })).toHaveTextContent(/A/);
});

it('offers a parent the child’s report card', async () => {
  await createFamilyApp('parent').openPath('/portal');

  expect(await screen.findByRole('button', { name: 'Report card' })).toBeOnTheScreen();
});

it('lists only the selected child’s unpaid fees', async () => {
  await createFamilyApp('parent').openPath('/portal');
  await screen.findByText(/£/);

  await pressControl('Yusuf', 'radio');

  await screen.findByText('Student of the month');
  expect(screen.queryByText(/£/)).toBeNull();
});

describe('with a slow response for one child', () => {
  /** Aisha's attendance is 50% and Yusuf's is 100%. Returns the function that ends the delay. */
  async function openWithDelay(delayedStudentId: string) {
    const app = createFamilyApp('parent');
    let resolveDelay = () => {};
    const delay = new Promise<void>(resolve => (resolveDelay = resolve));
    app.server.addRoute('GET', ATTENDANCE_PATHS.studentAttendance, async ({ params }) => {
      if (params.studentId === delayedStudentId) {
        await delay;
      }
      return buildAttendance(params.studentId === aisha.id ? ['present', 'absent'] : ['present']);
    });
    await app.openPath('/portal');
    await screen.findByText('Quiz');
    return resolveDelay;
  }

  it('does not show the previous child’s figures while waiting', async () => {
    await openWithDelay(yusuf.id);
    await screen.findByText('50%');

    await pressControl('Yusuf', 'radio');

    await screen.findByText('Student of the month');
    expect(screen.queryByText('50%')).toBeNull();
  });

  it('shows the late response only under its own child', async () => {
    const resolveDelay = await openWithDelay(aisha.id);
    await pressControl('Yusuf', 'radio');
    await screen.findByText('100%');

    await act(async () => resolveDelay());

    expect(screen.queryByText('50%')).toBeNull();
    await pressControl('Aisha', 'radio');
    expect(screen.getByText('50%')).toBeOnTheScreen();
  });
});

it('shows a student their next lessons', async () => {
  const app = createFamilyApp('student');
  app.server.addRoute('GET', SCHEDULE_PATHS.studentSchedule, () => ({
    slots: [buildScheduleSlot({ weekday: 5, startTime: '17:00' })],
    substitutions: [],
  }));
  await app.openPath('/portal');

  expect(await screen.findByText('Tomorrow, 17:00')).toBeOnTheScreen();
});

it('starts a new student’s next lessons at their first day', async () => {
  const linkedStudents = [buildLinkedStudent(aisha, 'student', { joinedOn: '2027-02-01' })];
  const app = createFamilyApp('student', { linkedStudents });
  app.server.addRoute('GET', SCHEDULE_PATHS.studentSchedule, () => ({
    slots: [buildScheduleSlot({ weekday: 5, startTime: '17:00' })],
    substitutions: [],
  }));
  await app.openPath('/portal');

  expect(await screen.findByText(/5 February, 17:00/)).toBeOnTheScreen();
});

it('leaves a lesson that has ended out of the next lessons', async () => {
  const app = createFamilyApp('student');
  app.server.addRoute('GET', SCHEDULE_PATHS.studentSchedule, () => ({
    slots: [buildScheduleSlot({ weekday: 4, startTime: '06:00', endTime: '07:00' })],
    substitutions: [],
  }));
  await app.openPath('/portal');

  expect(await screen.findByText(/14 January, 06:00/)).toBeOnTheScreen();
});

it('shows a student no attendance, fees, interviews or verdict', async () => {
  await createFamilyApp('student').openPath('/portal');

  await screen.findByText('Ar-Rahman 1–25');

  expect(screen.queryByText(/attendance|fees|£|interview|verdict/i)).toBeNull();
});

it('invites a graduate to write a verdict', async () => {
  const linkedStudents = [buildLinkedStudent({ ...aisha, status: 'alumni' }, 'student')];
  await createFamilyApp('student', { linkedStudents }).openPath('/portal');

  expect(await screen.findByRole('link', { name: /verdict/i })).toBeOnTheScreen();
});

it.each([
  ['withdrawn', { leftOn: '2026-12-01' }, /^Left the school on 1 December 2026/],
  ['active', { joinedOn: '2027-02-01' }, /^Starts in Hifz 1 · Section A on Monday 1 February/],
])(
  'dates the departure or the future start of a child who is %s',
  async (status, enrolment, expectedText) => {
    const linkedStudents = [buildLinkedStudent({ ...aisha, status }, 'parent', enrolment)];
    await createFamilyApp('parent', { linkedStudents }).openPath('/portal');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('shows the attendance of a graduate’s last term', async () => {
  const autumnTerm = {
    id: 'autumn',
    name: 'Autumn',
    startDate: '2026-09-07',
    endDate: '2026-12-18',
  };
  const app = createFamilyApp('parent', {
    school: buildSchool({ terms: [autumnTerm, ...buildSchool().terms] }),
    linkedStudents: [
      buildLinkedStudent({ ...aisha, status: 'alumni' }, 'parent', { leftOn: '2026-12-20' }),
    ],
  });
  app.server.addRoute('GET', ATTENDANCE_PATHS.studentAttendance, ({ query }) =>
    buildAttendance(query.startDate === autumnTerm.startDate ? ['present', 'absent'] : []),
  );
  await app.openPath('/portal');

  expect(await screen.findByText('50%')).toBeOnTheScreen();
});

it('shows the total of more than three unpaid charges', async () => {
  const app = createFamilyApp('parent');
  app.server.addRoute('GET', FEE_PATHS.familyCharges, () =>
    ['1', '2', '3', '4'].map(id => buildCharge({ id, balance: 2000 })),
  );
  await app.openPath('/portal');

  expect(await screen.findByText('Fees · £80')).toBeOnTheScreen();
});
