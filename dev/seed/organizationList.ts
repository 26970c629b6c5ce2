import type { CalculationMethodName } from '@riwaq/core';

/** `entered` mosques have an admin's table, `claimed` ones have none, `unclaimed` have no admin. */
type SeedKind = 'entered' | 'claimed' | 'unclaimed' | 'school';

type SeedOrganization = [
  name: string,
  street: string,
  latitude: number,
  longitude: number,
  kind: SeedKind,
];

interface SeedCity {
  name: string;
  timeZone: string;
  method: CalculationMethodName;
  organizations: SeedOrganization[];
}

/** Fictitious. */
export const SEED_CITIES: SeedCity[] = [
  {
    name: 'London',
    timeZone: 'Europe/London',
    method: 'MoonsightingCommittee',
    organizations: [
      ['Masjid an-Noor', '14 Mill Lane', 51.5238, -0.0548, 'entered'],
      ['Noor Academy', '3 Weavers Yard', 51.5128, -0.0562, 'school'],
      ['Baitul Aman Mosque', '88 Cloth Street', 51.5196, -0.0818, 'entered'],
      ['Riverside Islamic Centre', '2 Barge Wharf', 51.5172, -0.0316, 'claimed'],
      ['Darul Ilm', '51 Orchard Road', 51.5438, -0.0832, 'entered'],
      ['Masjid as-Sakinah', '7 Tanners Walk', 51.4972, -0.0768, 'entered'],
      ['Canal Street Prayer Hall', '120 Canal Street', 51.5421, -0.0322, 'unclaimed'],
      ['Al-Fajr Community Mosque', '9 Ropemakers Row', 51.5011, -0.0205, 'entered'],
      ['Little Hearts Madrasah', '33 Linden Grove', 51.5532, -0.0591, 'school'],
      ['Printers Court Musalla', '5 Printers Court', 51.5166, -0.1121, 'unclaimed'],
      ['Masjid al-Wadud', '61 Fern Hill', 51.5342, -0.1194, 'entered'],
      [
        'Three Mills Islamic Cultural and Educational Association',
        '240 Three Mills Way',
        51.5288,
        0.0031,
        'claimed',
      ],
      ['Masjid al-Ihsan', '18 Heath Rise', 51.5702, -0.1031, 'entered'],
      ['Olive Tree Mosque', '4 Rye Passage', 51.4668, -0.0662, 'entered'],
      ['Qalam Weekend School', '77 Station Parade', 51.5471, 0.0262, 'school'],
      ['Masjid Bilal', '12 Acre Mews', 51.4632, -0.1158, 'unclaimed'],
      ['Westbourne Garden Mosque', '30 Garden Terrace', 51.5189, -0.1885, 'entered'],
      ['Masjid at-Tawbah', '145 Forest Way', 51.5921, -0.0105, 'claimed'],
      ['Roding Valley Jamia Masjid', '6 Valley Road', 51.5604, 0.0812, 'entered'],
      ['Masjid al-Barakah', '210 Broad Street', 51.4279, -0.1676, 'entered'],
      ['Brent Meadow Mosque', '19 Meadow Lane', 51.5532, -0.2961, 'unclaimed'],
      ['Sunrise Hifz College', '1 College Close', 51.3761, -0.0988, 'school'],
      ['Masjid ar-Rayyan', '52 Green Drive', 51.5091, -0.3762, 'entered'],
      ['Thames Gate Mosque', '8 Pier Road', 51.4412, 0.3681, 'claimed'],
      ['Chiltern Masjid', '95 Hatters Lane', 51.7521, -0.3362, 'entered'],
    ],
  },
  {
    name: 'Manchester',
    timeZone: 'Europe/London',
    method: 'MoonsightingCommittee',
    organizations: [
      ['Cotton Quay Mosque', '11 Cotton Quay', 53.4779, -2.2388, 'entered'],
      ['Masjid al-Amanah', '64 Platt Row', 53.4541, -2.2243, 'unclaimed'],
    ],
  },
  {
    name: 'New York',
    timeZone: 'America/New_York',
    method: 'NorthAmerica',
    organizations: [
      ['Harbor Light Masjid', '410 Harbor Avenue', 40.6872, -73.9831, 'entered'],
      ['Masjid al-Mizan', '27 Linden Street', 40.7291, -73.9872, 'claimed'],
      ['Crescent Sunday School', '900 Meadow Boulevard', 40.7498, -73.8912, 'school'],
    ],
  },
  {
    name: 'Toronto',
    timeZone: 'America/Toronto',
    method: 'NorthAmerica',
    organizations: [['Maple Crescent Masjid', '75 Maple Crescent', 43.6612, -79.3801, 'entered']],
  },
  {
    name: 'Sydney',
    timeZone: 'Australia/Sydney',
    method: 'MuslimWorldLeague',
    organizations: [
      ['Southern Star Mosque', '22 Wattle Street', -33.8832, 151.2011, 'entered'],
      ['Banksia Islamic School', '8 Banksia Road', -33.9191, 151.0762, 'school'],
    ],
  },
  {
    name: 'Kuala Lumpur',
    timeZone: 'Asia/Kuala_Lumpur',
    method: 'Malaysia',
    organizations: [
      ['Masjid Cahaya Iman', '5 Jalan Melur', 3.1502, 101.6981, 'entered'],
      ['Surau Taman Kenanga', '40 Jalan Kenanga', 3.1288, 101.6792, 'unclaimed'],
    ],
  },
  {
    name: 'Istanbul',
    timeZone: 'Europe/Istanbul',
    method: 'Turkey',
    organizations: [['Gülbahçe Camii', 'Lale Sokak 3', 41.0152, 28.9561, 'claimed']],
  },
  {
    name: 'Cairo',
    timeZone: 'Africa/Cairo',
    method: 'Egyptian',
    organizations: [['مسجد الياسمين', '12 Yasmin Street', 30.0581, 31.2442, 'entered']],
  },
  {
    name: 'Makkah',
    timeZone: 'Asia/Riyadh',
    method: 'UmmAlQura',
    organizations: [['Masjid al-Musafirin', 'Al-Wurud District', 21.4102, 39.8461, 'claimed']],
  },
  {
    name: 'São Paulo',
    timeZone: 'America/Sao_Paulo',
    method: 'MuslimWorldLeague',
    organizations: [['Mesquita da União', 'Rua das Acácias 210', -23.5561, -46.6302, 'unclaimed']],
  },
  {
    name: 'Tromsø',
    timeZone: 'Europe/Oslo',
    method: 'MuslimWorldLeague',
    organizations: [['Nordlys Moské', 'Havnegata 6', 69.6502, 18.9571, 'claimed']],
  },
];
