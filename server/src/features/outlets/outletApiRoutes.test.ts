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
