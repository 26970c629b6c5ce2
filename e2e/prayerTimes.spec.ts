import { SEED_MOSQUE_ID } from '../dev/seed/seedIds';
import { buildEnteredDay } from '../dev/standIn/prayerFixtures';
import { expect, signIn, test } from './support/fixtures';

test.use({ timezoneId: 'America/New_York' });

test('a device in New York shows a London mosque’s time unconverted and marked', async ({
  page,
  server,
}) => {
  await server.runSql(
    `UPDATE prayer_days SET entered_day = $2 WHERE organization_id = $1 AND date = '2027-01-07'`,
    [SEED_MOSQUE_ID, buildEnteredDay('2027-01-07', { dhuhr: ['13:30'] })],
  );

  await signIn(page, 'member', '/prayer-times');

  await expect(page.getByRole('group', { name: 'Masjid an-Noor' })).toContainText(
    /London time.*13:30/,
  );
});
