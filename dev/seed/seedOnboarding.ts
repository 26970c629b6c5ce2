import { MILLISECONDS_PER_HOUR } from '@riwaq/core';
import { insertRows } from './insertRows';
import type { SeedContext } from './seedContext';
import { createSeedId } from './seedIds';
import { CONGREGATION } from './seedUsers';

const PENDING_ORGANIZATIONS = [
  {
    type: 'mosque',
    name: 'Masjid al-Hidayah',
    slug: 'masjid-al-hidayah',
    address: '26 Foundry Place, London',
    latitude: 51.5335,
    longitude: -0.0412,
  },
  {
    type: 'school',
    name: 'Iqra Evening Madrasah',
    slug: 'iqra-evening-madrasah',
    address: '4 Albion Terrace, Leeds',
    latitude: 53.8108,
    longitude: -1.5281,
  },
];

/** The first entries are the registrations of PENDING_ORGANIZATIONS, and the rest are claims. */
const REQUESTS = [
  {
    name: 'Masjid al-Hidayah',
    title: 'Secretary',
    evidence:
      'We opened in November in the old foundry office. The trustees’ line is 020 7946 0781, answered between Dhuhr and Asr.',
  },
  {
    name: 'Iqra Evening Madrasah',
    title: 'Head teacher',
    evidence:
      'We teach 60 children on weekday evenings. Our landlord, the community centre, can confirm on 0113 496 0214.',
  },
  {
    name: 'Masjid Bilal',
    title: 'Chair of trustees',
    evidence:
      'My name is on the notice board and the charity register. The office number is 020 7946 0339.',
  },
];

export async function seedOnboarding({ client, now }: SeedContext): Promise<void> {
  await insertRows(
    client,
    'organizations',
    PENDING_ORGANIZATIONS.map(organization => ({
      ...organization,
      id: createSeedId(organization.name),
      listing_status: 'pending',
      is_claimed: true,
      time_zone: 'Europe/London',
      calculation: { method: 'MoonsightingCommittee', asrSchool: 'standard' },
      created_at: now,
    })),
  );
  await insertRows(
    client,
    'memberships',
    PENDING_ORGANIZATIONS.map(({ name, type }, index) => ({
      organization_id: createSeedId(name),
      user_id: CONGREGATION.at(-1 - index)?.id,
      role: `${type}_admin`,
    })),
  );
  await insertRows(
    client,
    'listing_requests',
    REQUESTS.map(({ name, title, evidence }, index) => ({
      kind: index < PENDING_ORGANIZATIONS.length ? 'registration' : 'claim',
      organization_id: createSeedId(name),
      applicant_id: CONGREGATION.at(-1 - index)?.id,
      applicant_title: title,
      evidence,
      submitted_at: new Date(now.getTime() - (27 - index * 11) * MILLISECONDS_PER_HOUR),
    })),
  );
}
