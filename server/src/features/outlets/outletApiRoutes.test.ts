import { createMember, createOrganization } from '../../../../dev/testing/server/builders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

function countPdfPages(response) {
  return response.body.toString('latin1').match(/\/Type \/Page\b/g).length;
}

describe('month PDF', () => {
  it.each(['en', 'ar'])('fits 31 days and a long name on one page in %s', async language => {
    const { id } = await createOrganization(server, {
      name: 'مسجد النور Islamic Centre '.repeat(4),
    });

    const response = await server.guest.get(`/organizations/${id}/prayer-timetable.pdf`, {
      month: '2027-03',
      language,
    });

    expect(countPdfPages(response)).toBe(1);
  });

  it('refuses month 13', async () => {
    const { id } = await createOrganization(server);

    const response = await server.guest.get(`/organizations/${id}/prayer-timetable.pdf`, {
      month: '2027-13',
    });

    expect(response.status).toBe(400);
  });

  it('hides a pending mosque from a guest', async () => {
    const { id } = await createOrganization(server, { listing_status: 'pending' });

    const response = await server.guest.get(`/organizations/${id}/prayer-timetable.pdf`, {
      month: '2027-01',
    });

    expect(response.status).toBe(404);
  });

  it('prints a pending mosque for its admin', async () => {
    const { id } = await createOrganization(server, { listing_status: 'pending' });
    const admin = await createMember(server, id, 'mosque_admin');

    const response = await admin.get(`/organizations/${id}/prayer-timetable.pdf`, {
      month: '2027-01',
    });

    expect(response.type).toBe('application/pdf');
  });
});

describe('poster', () => {
  it('is one page', async () => {
    const { id } = await createOrganization(server);
    const admin = await createMember(server, id, 'mosque_admin');

    expect(countPdfPages(await admin.get(`/organizations/${id}/poster.pdf`))).toBe(1);
  });

  it('does not exist before the public page does', async () => {
    const { id } = await createOrganization(server, { listing_status: 'pending' });
    const admin = await createMember(server, id, 'mosque_admin');

    expect((await admin.get(`/organizations/${id}/poster.pdf`)).status).toBe(404);
  });

  it('is refused to a parent', async () => {
    const { id } = await createOrganization(server, { type: 'school' });
    const parent = await createMember(server, id, 'parent');

    expect((await parent.get(`/organizations/${id}/poster.pdf`)).status).toBe(403);
  });
});

it('sends a hall display nothing about an unlisted mosque', async () => {
  const { slug } = await createOrganization(server, { listing_status: 'unlisted' });

  expect((await server.guest.get(`/hall-displays/${slug}`)).status).toBe(404);
});
