import { randomUUID } from 'node:crypto';
import { createUser } from '../../../../dev/testing/server/builders';
import {
  createListing,
  createOffer,
  listEmailSubjects,
  OFFER_INPUT,
} from '../../../../dev/testing/server/communityBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

function setStatus(user, offer, status) {
  return user.put(`${offer.path}/status`, { status });
}

async function createListingWithOffer(listingOverrides = {}, offerOverrides = {}) {
  const listing = await createListing(server, listingOverrides);
  return { ...listing, offer: await createOffer(server, listing.path, offerOverrides) };
}

async function getReplyErrorCode(user, listingPath) {
  return (await user.put(`${listingPath}/offers/${randomUUID()}`, OFFER_INPUT)).body.error.code;
}

describe('replying', () => {
  it('tells the owner once when the write is replayed', async () => {
    const { owner, offer } = await createListingWithOffer();

    await offer.author.put(offer.path, OFFER_INPUT).expect(204);

    expect(await listEmailSubjects(server, owner)).toEqual([
      'Amina Rahman replied to your carpool',
    ]);
  });

  it('refuses the listing’s owner', async () => {
    const { owner, path } = await createListing(server);

    expect(await getReplyErrorCode(owner, path)).toBe('CARPOOL_OWN_LISTING');
  });

  it('refuses a second reply', async () => {
    const { path, offer } = await createListingWithOffer();

    expect(await getReplyErrorCode(offer.author, path)).toBe('CARPOOL_ALREADY_REPLIED');
  });

  it('refuses a reply after the departure', async () => {
    const { path } = await createListing(server);
    server.clock.setTime('2027-01-08T12:30Z');

    expect(await getReplyErrorCode(await createUser(server), path)).toBe('CARPOOL_DEPARTED');
  });

  it('edits a pending offer', async () => {
    const { owner, path, offer } = await createListingWithOffer();

    await offer.author.put(offer.path, { ...OFFER_INPUT, note: 'By the bus stop' });

    expect((await owner.get(path)).body.offers).toMatchObject([{ note: 'By the bus stop' }]);
  });

  it('refuses to add seats to an accepted offer', async () => {
    const { owner, offer } = await createListingWithOffer({ seatCount: 4 });
    await setStatus(owner, offer, 'accepted');

    const { body } = await offer.author.put(offer.path, { ...OFFER_INPUT, seatCount: 2 });

    expect(body.error.code).toBe('CARPOOL_OFFER_DECIDED');
  });
});

describe('deciding', () => {
  it('lowers the seats once when an acceptance is replayed', async () => {
    const { owner, path, offer } = await createListingWithOffer({ seatCount: 3 }, { seatCount: 2 });

    await setStatus(owner, offer, 'accepted');
    await setStatus(owner, offer, 'accepted').expect(204);

    expect((await owner.get(path)).body).toMatchObject({ status: 'open', remainingSeatCount: 1 });
  });

  it('gives the last seat to one of fifty concurrent acceptances', async () => {
    const { owner, path } = await createListing(server, { seatCount: 1 });
    const offers = await Promise.all(Array.from({ length: 50 }, () => createOffer(server, path)));

    const responses = await Promise.all(offers.map(offer => setStatus(owner, offer, 'accepted')));

    const { body: listing } = await owner.get(path);
    expect(responses.map(({ status }) => status).sort()).toEqual([204, ...Array(49).fill(409)]);
    expect(listing.offers.map(({ status }) => status)).toEqual([
      'accepted',
      ...Array(49).fill('rejected'),
    ]);
    expect(listing).toMatchObject({ status: 'full', remainingSeatCount: 0 });
  });

  it('tells the other authors when the last seat is taken', async () => {
    const { owner, path, offer } = await createListingWithOffer();
    const otherOffer = await createOffer(server, path);

    await setStatus(owner, offer, 'accepted');

    expect(await listEmailSubjects(server, otherOffer.author)).toEqual([
      'Omar Siddiq’s carpool is now full',
    ]);
  });

  it.each([
    ['offer', 409],
    ['request', 204],
  ])(
    'answers an acceptance of 2 seats with 1 remaining on an %s with %i',
    async (direction, expectedStatus) => {
      const { owner, path, offer } = await createListingWithOffer(
        { direction, seatCount: 2 },
        { seatCount: 2 },
      );
      await setStatus(owner, await createOffer(server, path), 'accepted');

      expect((await setStatus(owner, offer, 'accepted')).status).toBe(expectedStatus);
    },
  );

  it.each([
    ['accepted', 'Omar Siddiq accepted your reply'],
    ['rejected', 'Omar Siddiq declined your reply'],
  ])('tells the author that an offer is %s', async (status, expectedSubject) => {
    const { owner, offer } = await createListingWithOffer();

    await setStatus(owner, offer, status);

    expect(await listEmailSubjects(server, offer.author)).toEqual([expectedSubject]);
  });

  it.each(['accepted', 'rejected'])(
    'refuses the status %s from the offer’s author',
    async status => {
      const { offer } = await createListingWithOffer();

      expect((await setStatus(offer.author, offer, status)).status).toBe(403);
    },
  );
});

describe('withdrawing', () => {
  it('returns the seat of an accepted offer', async () => {
    const { owner, path, offer } = await createListingWithOffer();
    await setStatus(owner, offer, 'accepted');

    await setStatus(offer.author, offer, 'withdrawn');

    expect((await owner.get(path)).body).toMatchObject({ status: 'open', remainingSeatCount: 1 });
  });

  it('tells the owner', async () => {
    const { owner, offer } = await createListingWithOffer();

    await setStatus(offer.author, offer, 'withdrawn');

    expect(await listEmailSubjects(server, owner)).toContain(
      'Amina Rahman withdrew from your carpool',
    );
  });

  it('prevents a later acceptance', async () => {
    const { owner, offer } = await createListingWithOffer();
    await setStatus(offer.author, offer, 'withdrawn');

    const { body } = await setStatus(owner, offer, 'accepted');

    expect(body.error.code).toBe('CARPOOL_OFFER_DECIDED');
  });
});

describe('contact details', () => {
  it('are hidden from both sides while the offer is pending', async () => {
    const { owner, path, offer } = await createListingWithOffer();

    expect((await owner.get(path)).body.offers[0].contact).toBeNull();
    expect((await offer.author.get(path)).body.ownerContact).toBeNull();
  });

  it('are shown to both sides after acceptance', async () => {
    const { owner, path, offer } = await createListingWithOffer();

    await setStatus(owner, offer, 'accepted');

    expect((await owner.get(path)).body.offers[0].contact).toEqual({
      email: offer.author.email,
      phone: '07700 900222',
    });
    expect((await offer.author.get(path)).body.ownerContact).toEqual({
      email: owner.email,
      phone: '07700 900111',
    });
  });

  it('stay hidden from a third user', async () => {
    const { owner, path, offer } = await createListingWithOffer();
    const thirdUser = await createUser(server);

    await setStatus(owner, offer, 'accepted');

    expect((await thirdUser.get(path)).body).toMatchObject({ ownerContact: null, offers: [] });
  });
});
