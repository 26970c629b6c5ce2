import { buildEnteredDay } from '../../../../dev/standIn/prayerFixtures';
import { createPrayerDays } from '../../../../dev/testing/server/builders';
import {
  buildAsrRules,
  createAtDistance,
  listAllResults,
  listNames,
  requestPage,
} from '../../../../dev/testing/server/finderBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

beforeEach(deleteOrganizations);

async function deleteOrganizations() {
  await server.pool.query('DELETE FROM organizations');
}

async function getUpcomingPrayer() {
  return (await listAllResults(server))[0].upcomingPrayer;
}

describe('upcoming prayer', () => {
  it('is the next entered iqamah', async () => {
    const { id } = await createAtDistance(server, 1);
    await createPrayerDays(server, id, [
      buildEnteredDay('2027-01-07', { asr: ['13:52', '14:15'] }),
    ]);

    expect(await getUpcomingPrayer()).toEqual({
      prayer: 'asr',
      kind: 'iqamah',
      time: '14:15',
      instant: '2027-01-07T14:15:00.000Z',
      isCalculated: false,
    });
  });

  it('is a calculated adhan when the mosque has entered nothing', async () => {
    await createAtDistance(server, 1, { is_claimed: false });

    expect(await getUpcomingPrayer()).toMatchObject({
      prayer: 'asr',
      kind: 'adhan',
      isCalculated: true,
    });
  });

  it('is not Friday’s Jumu’ah on Thursday afternoon', async () => {
    await createAtDistance(server, 1, {
      jumuah_schedules: [{ startDate: '2027-01-01', endDate: null, times: ['13:15'] }],
    });

    expect((await getUpcomingPrayer()).prayer).toBe('asr');
  });

  it('is null for a school', async () => {
    await createAtDistance(server, 1, { type: 'school' });

    expect(await getUpcomingPrayer()).toBeNull();
  });

  it('advances once the cached prayer has started', async () => {
    await createAtDistance(server, 1, { iqamah_rules: buildAsrRules('14:15') });
    await getUpcomingPrayer();

    server.clock.setTime('2027-01-07T14:15:00Z');

    expect((await getUpcomingPrayer()).prayer).toBe('maghrib');
  });

  it('reflects an edit made after it was cached', async () => {
    await createAtDistance(server, 1, { iqamah_rules: buildAsrRules('14:15') });
    await getUpcomingPrayer();

    await server.pool.query('UPDATE organizations SET iqamah_rules = $1', [
      JSON.stringify(buildAsrRules('14:45')),
    ]);

    expect((await getUpcomingPrayer()).time).toBe('14:45');
  });
});

describe('sort by iqamah', () => {
  it('puts the soonest iqamah first even when 35 mosques are nearer', async () => {
    await Promise.all(
      Array.from({ length: 35 }, () =>
        createAtDistance(server, 1, { iqamah_rules: buildAsrRules('14:30') }),
      ),
    );
    await createAtDistance(server, 4, { name: 'Soonest', iqamah_rules: buildAsrRules('14:00') });

    const { body } = await requestPage(server, { sort: 'iqamah' });

    expect(body.items[0].name).toBe('Soonest');
  });

  it('keeps the order across pages', async () => {
    const times = Array.from({ length: 40 }, (_, index) => `14:${index + 10}`);
    await Promise.all(
      times.map((time, index) =>
        createAtDistance(server, 4.5 - index / 10, {
          name: time,
          iqamah_rules: buildAsrRules(time),
        }),
      ),
    );

    expect(await listNames(server, { sort: 'iqamah' })).toEqual(times);
  });

  it('lists organizations without an iqamah last, nearest first', async () => {
    await createAtDistance(server, 2, { name: 'School', type: 'school' });
    await createAtDistance(server, 1, { name: 'Calculated', is_claimed: false });
    await createAtDistance(server, 3, { name: 'Iqamah', iqamah_rules: buildAsrRules('14:30') });

    expect(await listNames(server, { sort: 'iqamah' })).toEqual(['Iqamah', 'Calculated', 'School']);
  });
});
