import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

it.each([
  ['london', { name: 'London', countryName: 'United Kingdom', timeZone: 'Europe/London' }],
  ['London, Canada', { name: 'London', timeZone: 'America/Toronto' }],
  ['Makkah', { name: 'Mecca', countryCode: 'SA' }],
  ['sao paulo', { name: 'São Paulo', countryCode: 'BR' }],
])('offers the expected city first for "%s"', async (query, expected) => {
  const { body } = await server.guest.get('/cities', { query });

  expect(body[0]).toMatchObject(expected);
});

it('finds and names a city in Arabic', async () => {
  const { body } = await server.guest.get('/cities', { query: 'صنعاء', language: 'ar' });

  expect(body[0]).toMatchObject({ name: 'صنعاء', countryName: 'اليمن' });
});

it('names the city around a position, not its district', async () => {
  const { body } = await server.guest.get('/cities/nearest', { latitude: 51.52, longitude: -0.07 });

  expect(body.name).toBe('London');
});
