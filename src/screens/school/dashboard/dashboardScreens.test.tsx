import {
  ASSIGNMENT_PATHS,
  ATTENDANCE_PATHS,
  DASHBOARD_PATHS,
  FEE_PATHS,
  PROFILE_PATHS,
  STUDENT_PATHS,
} from '@riwaq/core';
import { screen } from '@testing-library/react-native';
import { TEST_LOGINS } from '../../../../dev/seed/testLogins';
import {
  buildTeachingSchool,
  SUBSTITUTE_FIXTURE,
} from '../../../../dev/standIn/attendanceFixtures';
import { addDashboardRoutes } from '../../../../dev/standIn/dashboardFixtures';
import { addFeeRoutes } from '../../../../dev/standIn/feeFixtures';
import { ASSIGNMENT_FIXTURE } from '../../../../dev/standIn/lessonFixtures';
import { buildPortalOverview } from '../../../../dev/standIn/portalFixtures';
import {
  buildSchool,
  buildSection,
  SCHOOL_FIXTURE_IDS,
} from '../../../../dev/standIn/schoolFixtures';
import { StandInError } from '../../../../dev/standIn/standInServer';
import { buildStudentProfile } from '../../../../dev/standIn/studentFixtures';
import { createSchoolTestApp } from '../../../../dev/testing/app/createSchoolTestApp';
import { pressControl } from '../../../../dev/testing/app/formActions';

async function openDashboard(role: 'school_admin' | 'teacher', school = buildSchool()) {
  const app = createSchoolTestApp(role, { school });
  addDashboardRoutes(app.server);
  addFeeRoutes(app.server);
  await app.openPath('/portal');
  return app;
}

describe('the admin’s dashboard', () => {
  it('shows the fees collected in the school’s currency', async () => {
    await openDashboard('school_admin', buildSchool({ currency: 'EUR' }));

    expect(await screen.findByRole('link', { name: 'Fees collected' })).toHaveTextContent(/€7,420/);
  });

  it('compares attendance with the previous month', async () => {
    await openDashboard('school_admin');

    expect(await screen.findByText('+2% on December')).toBeOnTheScreen();
  });

  it('describes the trend to a screen reader', async () => {
    await openDashboard('school_admin');

    expect(
      await screen.findByRole('img', { name: 'Monday 4 January: 93%, Tuesday 5 January: 95%' }),
    ).toBeOnTheScreen();
  });

  it.each(['1 register not taken today', '5 applications to review', '1 verdict to approve'])(
    'lists “%s” as needing attention',
    async title => {
      await openDashboard('school_admin');

      expect(await screen.findByText(title)).toBeOnTheScreen();
    },
  );

  it('asks for the next term once the last one has ended', async () => {
    const terms = [
      { id: 'autumn', name: 'Autumn', startDate: '2026-09-07', endDate: '2026-12-18' },
    ];
    await openDashboard('school_admin', buildSchool({ terms }));

    expect(await screen.findByText('Lessons and fees stopped on 18 December')).toBeOnTheScreen();
  });

  it('lists the people who used a code and await confirmation', async () => {
    const { server, openPath } = createSchoolTestApp('school_admin');
    addDashboardRoutes(server);
    server.addRoute('GET', PROFILE_PATHS.overview, () =>
      buildPortalOverview({ unconfirmedMemberCount: 2 }),
    );

    await openPath('/portal');

    expect(await screen.findByText('2 people are waiting to join')).toBeOnTheScreen();
  });

  it('opens the overdue charges from the overdue amount', async () => {
    const { server } = await openDashboard('school_admin');

    await pressControl(/£640 overdue/, 'link');

    await screen.findByText('Aisha Mansour');
    expect(server.listRequests('GET', FEE_PATHS.charges)).toMatchObject([
      { query: { status: 'overdue' } },
    ]);
  });

  it('shows a period without registers as empty, not as 0%', async () => {
    await openDashboard('school_admin');

    await pressControl('Today', 'tab');

    expect(await screen.findByText('No register has been taken today.')).toBeOnTheScreen();
    expect(screen.queryByText('0%')).toBeNull();
  });

  it('keeps the checklist while set-up is incomplete', async () => {
    await openDashboard('school_admin', buildSchool({ programs: [] }));

    expect(await screen.findByText('6 of 7 done')).toBeOnTheScreen();
  });

  it('shows no figures before the first student', async () => {
    await openDashboard('school_admin', buildSchool({ sections: [], hasStudentRecords: false }));

    await screen.findByText('Get your school ready');

    expect(screen.queryByRole('tab', { name: 'Month' })).toBeNull();
  });

  it('opens the profile of a student found by search', async () => {
    const { server } = await openDashboard('school_admin');
    server.addRoute('GET', STUDENT_PATHS.student, () => buildStudentProfile());

    await pressControl('Find a student');
    await pressControl(/Aisha Mansour/);

    expect(await screen.findByRole('heading', { name: 'Guardians' })).toBeOnTheScreen();
  });

  it('keeps the grouped menu within reach when the figures fail to load', async () => {
    const app = createSchoolTestApp('school_admin');
    app.server.addRoute('GET', DASHBOARD_PATHS.school, () => {
      throw new StandInError(500, 'INTERNAL_ERROR');
    });
    await app.openPath('/portal');
    await screen.findByText('Try again');

    await pressControl('All pages', 'link');

    expect(await screen.findByRole('heading', { name: 'Office' })).toBeOnTheScreen();
  });
});

describe('the teacher’s dashboard', () => {
  it('shows results without money', async () => {
    await openDashboard('teacher');

    expect(await screen.findByText('74.9%')).toBeOnTheScreen();
    expect(screen.queryByText(/£|Fees/)).toBeNull();
  });

  it('gives the next term’s start between terms', async () => {
    const { server, openPath } = createSchoolTestApp('teacher');
    const terms = [
      { id: 'autumn', name: 'Autumn', startDate: '2026-09-07', endDate: '2026-12-18' },
      { id: 'spring', name: 'Spring', startDate: '2027-01-11', endDate: '2027-04-30' },
    ];
    server.addRoute('GET', ATTENDANCE_PATHS.teachingSchools, () => [
      buildTeachingSchool({ terms }),
    ]);

    await openPath('/portal');

    expect(await screen.findByText('Spring starts on 11 January')).toBeOnTheScreen();
  });

  it('is omitted for a teacher without a class or subject', async () => {
    const section = buildSection({ rights: { ...buildSection().rights, canTeach: false } });
    await openDashboard('teacher', buildSchool({ sections: [section] }));

    await screen.findByText('Take the register');

    expect(screen.queryByText('How your classes are doing')).toBeNull();
  });
});

describe('the teacher’s unmarked subject work', () => {
  const teacherId = TEST_LOGINS.teacher.id;
  const colleagueId = SUBSTITUTE_FIXTURE.id;

  it.each([
    ['is listed for the subject’s teacher', colleagueId, teacherId, '3 to mark'],
    ['is listed for the class teacher', teacherId, colleagueId, '3 to mark'],
    ['is not listed for another teacher', colleagueId, colleagueId, 'Nothing to mark today'],
  ])('%s', async (_description, classTeacherId, subjectTeacherId, expectedText) => {
    const { server, openPath } = createSchoolTestApp('teacher');
    const subject = {
      id: SCHOOL_FIXTURE_IDS.subjectId,
      name: 'Tajwid',
      teacherId: subjectTeacherId,
    };
    const section = { ...buildTeachingSchool().sections[0], classTeacherId, subjects: [subject] };
    const assignment = {
      ...ASSIGNMENT_FIXTURE,
      kind: 'standard',
      passage: null,
      subjectId: subject.id,
      subjectName: subject.name,
    };
    server.addRoute('GET', ATTENDANCE_PATHS.teachingSchools, () => [
      buildTeachingSchool({ sections: [section] }),
    ]);
    server.addRoute('GET', ASSIGNMENT_PATHS.currentAssignments, () => [
      { assignment, results: [], previousResults: [] },
    ]);

    await openPath('/portal');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
