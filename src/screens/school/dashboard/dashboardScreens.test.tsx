import { DASHBOARD_PATHS, FEE_PATHS, STUDENT_PATHS } from '@riwaq/core';
import { screen } from '@testing-library/react-native';
import { addDashboardRoutes } from '../../../../dev/standIn/dashboardFixtures';
import { addFeeRoutes } from '../../../../dev/standIn/feeFixtures';
import { buildSchool, buildSection } from '../../../../dev/standIn/schoolFixtures';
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

  it('is omitted for a teacher without a class or subject', async () => {
    const section = buildSection({ rights: { ...buildSection().rights, canTeach: false } });
    await openDashboard('teacher', buildSchool({ sections: [section] }));

    await screen.findByText('Take the register');

    expect(screen.queryByText('How your classes are doing')).toBeNull();
  });
});
