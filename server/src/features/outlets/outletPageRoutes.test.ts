import ICAL from 'ical.js';
import supertest from 'supertest';
import { buildEnteredDay } from '../../../../dev/standIn/prayerFixtures';
import { createOrganization, createPrayerDays } from '../../../../dev/testing/server/builders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

function getPage(path) {
  return supertest(server.httpServer).get(path);
}

async function listCalendarEvents(slug, date) {
  const { text } = await getPage(`/m/${slug}/calendar.ics`);
  return new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map(component => new ICAL.Event(component))
    .filter(event => event.startDate.toString().startsWith(date));
}

it.each(['', '/embed', '/calendar.ics', '/display'])(
  'answers /m/<slug>%s of a pending mosque with 404',
  async suffix => {
    const { slug } = await createOrganization(server, { listing_status: 'pending' });

    expect((await getPage(`/m/${slug}${suffix}`)).status).toBe(404);
  },
);

describe('public page', () => {
  it('holds today’s entered time in the response', async () => {
    const { id, slug } = await createOrganization(server);
    await createPrayerDays(server, id, [
      buildEnteredDay('2027-01-07', { isha: ['17:44', '21:37'] }),
    ]);

    expect((await getPage(`/m/${slug}`)).text).toContain('Adhan 17:44 · Iqamah 21:37');
  });

  it('takes today from the mosque’s time zone', async () => {
    const { slug } = await createOrganization(server, {
      latitude: -36.85,
      longitude: 174.76,
      time_zone: 'Pacific/Auckland',
    });

    expect((await getPage(`/m/${slug}`)).text).toContain('Friday 8 January');
  });

  it('has link-preview tags', async () => {
    const { slug } = await createOrganization(server, { name: 'Darul Ilm' });

    expect((await getPage(`/m/${slug}`)).text).toContain('property="og:title" content="Darul Ilm"');
  });

  it('shows an edit although the page was cached', async () => {
    const { id, slug } = await createOrganization(server);
    await getPage(`/m/${slug}`);

    await server.pool.query(`UPDATE organizations SET name = 'Masjid as-Salam' WHERE id = $1`, [
      id,
    ]);

    expect((await getPage(`/m/${slug}`)).text).toContain('Masjid as-Salam');
  });

  it('shows a school without prayer times', async () => {
    const { slug } = await createOrganization(server, { type: 'school' });

    const { text } = await getPage(`/m/${slug}`).expect(200);

    expect(text).not.toContain('Fajr');
  });

  it('links to no script URL from the profile', async () => {
    const { slug } = await createOrganization(server, {
      about: '[a](javascript:alert(1))',
      website: 'javascript:alert(1)',
    });

    expect((await getPage(`/m/${slug}`).expect(200)).text).not.toContain('href="javascript');
  });

  it('answers a malformed slug with a page', async () => {
    expect((await getPage('/m/%00')).text).toContain('We couldn’t find that page');
  });
});

describe('calendar feed, read by ical.js', () => {
  it('places an entered time correctly in summer time', async () => {
    server.clock.setTime('2027-06-01T12:00Z');
    const { id, slug } = await createOrganization(server);
    await createPrayerDays(server, id, [
      buildEnteredDay('2027-06-02', { fajr: ['03:10', '04:00'] }),
    ]);

    const [fajr] = await listCalendarEvents(slug, '2027-06-02');

    expect(fajr.startDate.toString()).toBe('2027-06-02T02:10:00Z');
  });

  it('keeps a prayer’s UID when its time is edited', async () => {
    const { id, slug } = await createOrganization(server);
    const [originalFajr] = await listCalendarEvents(slug, '2027-01-12');
    await createPrayerDays(server, id, [
      buildEnteredDay('2027-01-12', { fajr: ['05:10', '05:30'] }),
    ]);
    server.clock.setTime('2027-01-09T12:00Z');

    const [editedFajr] = await listCalendarEvents(slug, '2027-01-12');

    expect([editedFajr.uid, editedFajr.summary]).toEqual([originalFajr.uid, 'Fajr · Iqamah 05:30']);
  });

  it('replaces Friday’s Dhuhr with the Jumu’ah sessions', async () => {
    const { slug } = await createOrganization(server, {
      jumuah_schedules: [{ startDate: '2027-01-01', endDate: null, times: ['12:30', '13:15'] }],
    });

    const events = await listCalendarEvents(slug, '2027-01-08');

    expect(events.map(event => event.summary)).toEqual([
      'Fajr',
      'Asr',
      'Maghrib',
      'Isha',
      'Jumu’ah',
      'Jumu’ah',
    ]);
  });

  it('keeps a name with markup and a line break as text', async () => {
    const { slug } = await createOrganization(server, { name: '<script>; a,\r\nEND:VCALENDAR' });

    const [fajr] = await listCalendarEvents(slug, '2027-01-07');

    expect(fajr.location).toBe('<script>; a, END:VCALENDAR');
  });
});
