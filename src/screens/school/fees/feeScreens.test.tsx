import { FEE_PATHS, STUDENT_PATHS } from '@riwaq/core';
import { act, screen, within } from '@testing-library/react-native';
import { createSeedId } from '../../../../dev/seed/seedIds';
import { addFeeRoutes, buildCharge, CHARGE_FIXTURE_ID } from '../../../../dev/standIn/feeFixtures';
import { buildSchool, STUDENT_FIXTURES } from '../../../../dev/standIn/schoolFixtures';
import { buildStudentProfile } from '../../../../dev/standIn/studentFixtures';
import {
  createSchoolTestApp,
  SCHOOL_PORTAL_PATH,
} from '../../../../dev/testing/app/createSchoolTestApp';
import {
  fillField,
  pressControl,
  waitForRequestBody,
} from '../../../../dev/testing/app/formActions';

const { aisha, yusuf } = STUDENT_FIXTURES;
const CHARGE_PAGE = `charges/${CHARGE_FIXTURE_ID}`;

async function openPage(
  page,
  { role = 'school_admin', school = {}, charges = [buildCharge()] } = {},
) {
  const app = createSchoolTestApp(role, { school: buildSchool(school) });
  addFeeRoutes(app.server, charges);
  app.server.addRoute('GET', STUDENT_PATHS.student, () => buildStudentProfile());
  await app.openPath(`${SCHOOL_PORTAL_PATH}/${page}`);
  return app;
}

async function submitPayment(amountText) {
  await pressControl('Record a payment');
  await fillField('Amount', amountText);
  await pressControl('Save payment');
}

async function chooseClass() {
  await pressControl('Class: Choose');
  await pressControl('Hifz 1', 'radio');
}

describe('the fees page', () => {
  it('takes its status filter from the URL', async () => {
    const { server } = await openPage('fees?status=overdue');

    await screen.findByText('Aisha Mansour');

    expect(server.listRequests('GET', FEE_PATHS.charges)[0].query.status).toBe('overdue');
  });

  it('lists payments with their method', async () => {
    await openPage('fees?tab=payments');

    expect(await screen.findByText('4 Jan · Tuition · Cheque')).toBeOnTheScreen();
  });

  it('is not allowed for a teacher', async () => {
    await openPage('fees', { role: 'teacher' });

    expect(await screen.findByText('Not allowed for your role')).toBeOnTheScreen();
  });

  it('applies a changed amount to upcoming periods by default', async () => {
    const { server } = await openPage('fees?tab=fees');

    await pressControl(/Tuition/);
    await fillField('Amount', '32.50');
    await pressControl('Save');

    expect(await waitForRequestBody(server, 'PUT', FEE_PATHS.revision)).toMatchObject({
      amount: 3250,
      repricing: 'upcoming',
    });
  });

  it('reprices nothing when only the name changes', async () => {
    const { server } = await openPage('fees?tab=fees');

    await pressControl(/Tuition/);
    await fillField('Name', 'Lessons');
    await pressControl('Save');

    expect(await waitForRequestBody(server, 'PUT', FEE_PATHS.revision)).toMatchObject({
      repricing: 'none',
    });
  });
});

describe('a new fee', () => {
  it('warns of previewed charges that would be overdue', async () => {
    await openPage('fees/new');

    await chooseClass();

    expect(await screen.findByText(/3 of these would be overdue/)).toBeOnTheScreen();
  });

  it('starts with the chosen period', async () => {
    const { server } = await openPage('fees/new');
    await chooseClass();
    await fillField('Name', 'Tuition');
    await fillField('Amount', '30');

    await pressControl('First period to bill: January 2027');
    await pressControl('March 2027', 'radio');
    await pressControl('Start billing');

    expect(await waitForRequestBody(server, 'PUT', FEE_PATHS.fee)).toMatchObject({
      billsFrom: '2027-03-01',
    });
  });

  it('asks for a currency instead of billing in the default one', async () => {
    await openPage('fees/new', { school: { hasSavedSettings: false } });

    expect(await screen.findByText('Choose a currency first')).toBeOnTheScreen();
  });

  it('asks for a term when the school has none', async () => {
    await openPage('fees/new', { school: { terms: [] } });

    expect(await screen.findByText('Add a term first')).toBeOnTheScreen();
  });
});

describe('a charge', () => {
  it('lists what else the student owes', async () => {
    const otherCharge = buildCharge({ id: createSeedId('books charge'), feeName: 'Books' });
    await openPage(CHARGE_PAGE, { charges: [buildCharge(), otherCharge] });

    expect(await screen.findByText('Books · January 2027')).toBeOnTheScreen();
  });

  it.each([
    ['GBP', '12.5', 1250],
    ['JPY', '1250', 1250],
    ['KWD', '1.25', 1250],
  ])('sends a payment in %s typed as %s as %i minor units', async (currency, text, amount) => {
    const { server } = await openPage(CHARGE_PAGE, { school: { currency } });

    await submitPayment(text);

    expect(await waitForRequestBody(server, 'PUT', FEE_PATHS.payment)).toMatchObject({ amount });
  });

  it.each([
    ['20.01', 'That’s more than is left to pay.'],
    ['ten', 'Enter an amount in digits, like 30.'],
  ])('shows a field error for the amount %s', async (text, expected) => {
    await openPage(CHARGE_PAGE);

    await submitPayment(text);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('shows an offline payment as waiting, and keeps the balance', async () => {
    const { services } = await openPage(CHARGE_PAGE);
    await screen.findByText('Left to pay');
    act(() => services.connectivity.setConnected(false));

    await submitPayment('5');

    await screen.findByText(/Kept on this device/);
    expect(screen.getByText('Waiting to be sent')).toBeOnTheScreen();
    expect(screen.getByText('£20')).toBeOnTheScreen();
  });

  it.each([
    ['waiver', 'Waive', 'Waive £20'],
    ['reversal', 'Reverse payment 00042', 'Reverse £10'],
  ])('sends a %s with its reason', async (pathName, openLabel, submitLabel) => {
    const { server } = await openPage(CHARGE_PAGE);

    await pressControl(openLabel);
    await fillField('Reason', 'Agreed with the head');
    await pressControl(submitLabel);

    expect(await waitForRequestBody(server, 'PUT', FEE_PATHS[pathName])).toEqual({
      reason: 'Agreed with the head',
    });
  });

  it('offers a parent the receipt but no way to record a payment', async () => {
    await openPage(CHARGE_PAGE, { role: 'parent' });

    await screen.findByRole('button', { name: 'Receipt 00042' });

    expect(screen.queryByText('Record a payment')).toBeNull();
  });
});

describe('the family’s fees', () => {
  const charges = [
    buildCharge(),
    buildCharge({ id: 'due', studentId: yusuf.id, feeName: 'Books', status: 'due', balance: 1550 }),
    buildCharge({ id: 'upcoming', status: 'upcoming', balance: 3000 }),
  ];

  it('adds up what every child owes now', async () => {
    await openPage('family-fees', { role: 'parent', charges });

    expect(
      within(await screen.findByLabelText('Family balance')).getByText('£35.50'),
    ).toBeOnTheScreen();
  });

  it('lists only the chosen child’s charges', async () => {
    await openPage('family-fees', { role: 'parent', charges });

    await pressControl('Yusuf', 'radio');

    await screen.findByText('Books · January 2027');
    expect(screen.queryByText('Tuition · January 2027')).toBeNull();
  });
});

describe('a student’s profile', () => {
  it('shows an admin what is owed', async () => {
    await openPage(`students/${aisha.id}`);

    await pressControl('Fees and books', 'tab');

    expect(await screen.findByText('£20 to pay now')).toBeOnTheScreen();
  });

  it('shows a teacher no fees', async () => {
    await openPage(`students/${aisha.id}?tab=fees`, { role: 'teacher' });

    await screen.findByText('Asthma');

    expect(screen.queryByText(/Fees|£/)).toBeNull();
  });
});
