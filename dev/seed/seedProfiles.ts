import {
  createArcadePath,
  FIXED_COLORS,
  SKY_COLORS,
  SKY_GRADIENT_OFFSETS,
  SKYLINE,
  type SkyPeriod,
} from '@riwaq/core';
import sharp from 'sharp';
import { insertRows } from './insertRows';
import type { SeedContext } from './seedContext';
import { createSeedId, SEED_MOSQUE_ID, SEED_SCHOOL_ID } from './seedIds';

const MOSQUE_ARTICLE = `Masjid an-Noor opened in 1987 in a former silk mill, and has grown into a home for families from more than thirty countries.

## Visiting

The doors open **30 minutes before Fajr** and close after Isha. Visitors of any faith are welcome.

- Step-free entrance on Mill Lane
- Women’s prayer hall on the first floor
- Tea after Jumu’ah, in the courtyard`;

const SCHOOL_ARTICLE = `Noor Academy teaches Quran, Arabic and Islamic studies to children aged 5 to 16.

## How we teach

Classes are small, and every child recites to a teacher **at every lesson**.`;

const STAFF = [
  [
    SEED_MOSQUE_ID,
    'Shaykh Musa Adeyemi',
    'Imam',
    'Has led the prayers since 2009, and teaches the weekly tafsir circle.',
  ],
  [
    SEED_MOSQUE_ID,
    'Ustadha Ruqayya Amin',
    'Women’s programme lead',
    'Runs the new Muslims’ group and the Saturday tajwid class.',
  ],
  [
    SEED_MOSQUE_ID,
    'Yusuf Karim',
    'Secretary',
    'Looks after bookings, the timetable and the volunteers’ rota.',
  ],
  [
    SEED_SCHOOL_ID,
    'Safiya Malik',
    'Head teacher',
    'Taught in primary schools for twelve years before founding the academy.',
  ],
  [
    SEED_SCHOOL_ID,
    'Idris Bello',
    'Hifz teacher',
    'Memorized the Quran in Kano and has taught it for fifteen years.',
  ],
];

const GALLERY_CAPTIONS: [SkyPeriod, string][] = [
  ['morning', 'The dome from Mill Lane'],
  ['night', 'The first night of Ramadan'],
  ['dawn', 'Before Fajr'],
  ['dusk', 'Waiting for iftar'],
  ['afternoon', 'The arcade after Asr'],
];

function drawSkyImage(period: SkyPeriod, width: number): Promise<Buffer> {
  const { gradient, skyline } = SKY_COLORS[period];
  const stops = gradient.map(
    (color, index) => `<stop offset="${SKY_GRADIENT_OFFSETS[index]}" stop-color="${color}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width}" viewBox="196 -46 194 194">
    <linearGradient id="sky" x2="0.18" y2="1">${stops.join('')}</linearGradient>
    <rect x="196" y="-46" width="194" height="160" fill="url(#sky)"/>
    <path d="${SKYLINE.moonPath}" fill="${FIXED_COLORS.gold}"/>
    <path d="${SKYLINE.mosquePath}M0 ${SKYLINE.wallTop}h390v50H0z" fill="${skyline}"/>
    <path d="${createArcadePath(200)}" fill="${FIXED_COLORS.gold}" opacity="0.55"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export async function seedProfiles({ client }: SeedContext): Promise<void> {
  await client.query(
    `UPDATE organizations
     SET about = $2, phone = '020 7946 0123', website = 'https://an-noor.example.org',
         youtube_channel_id = 'UC0000000000000000riwaq0', mixlr_username = 'riwaq-example'
     WHERE id = $1`,
    [SEED_MOSQUE_ID, MOSQUE_ARTICLE],
  );
  await client.query(`UPDATE organizations SET about = $2, phone = '020 7946 0456' WHERE id = $1`, [
    SEED_SCHOOL_ID,
    SCHOOL_ARTICLE,
  ]);
  await insertRows(
    client,
    'staff_members',
    STAFF.map(([organizationId, name, title, biography], index) => ({
      organization_id: organizationId,
      name,
      title,
      biography,
      sort_index: index,
    })),
  );

  for (const [index, [period, caption]] of GALLERY_CAPTIONS.entries()) {
    const imageId = createSeedId(caption);
    await client.query(
      'INSERT INTO images (id, organization_id, full_data, thumbnail_data) VALUES ($1, $2, $3, $4)',
      [imageId, SEED_MOSQUE_ID, await drawSkyImage(period, 1200), await drawSkyImage(period, 480)],
    );
    await insertRows(client, 'gallery_items', [
      { organization_id: SEED_MOSQUE_ID, image_id: imageId, caption, sort_index: index },
    ]);
  }
}
