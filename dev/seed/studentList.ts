import { addCalendarDays, type CalendarDate } from '@riwaq/core';
import type { StudentFixture } from './insertStudents';
import { createSchoolLogin, getSeedSectionId, getSeedTerms, SEED_SECTIONS } from './schoolList';
import { createSeedId } from './seedIds';
import { TEST_LOGINS, type TestLogin } from './testLogins';

// The lengths of GIVEN_NAMES and FAMILY_NAMES are coprime, so no two students share a name.
const GIVEN_NAMES =
  `Adam Fatima Bilal Maryam Hamza Khadija Ibrahim Safa Omar Layla Zakariya Hana Musa
  Ruqayya Ilyas Sumaya Yahya Amira Dawud Iman Anas Sara Ismail Halima Rayyan Nura Sulayman Jannah Talha`.split(
    /\s+/,
  );
const FAMILY_NAMES =
  `Farouk Rahman Osman Ali Diallo Yilmaz Hassan Siddiq Khan Abdi Chaudhry Miah Haddad
  Jama Suleiman Akhtar Bakr Toure Kaya Uddin Nasser Sheikh Idrissi Latif Rashid Saleh Hussain Balogun
  Karimi Mahmood Sesay Zaman Amin Darwish Ghani Hamid Iqbal Jalloh Kamara Lone Mirza Naqvi Omer Popal
  Qasim Rauf Sharif Tahir Usman Wahid Yasin Zahid Anwar Bashir Celik Dar Elmi Faisal Habib Ismaili`.split(
    /\s+/,
  );
const MOTHER_NAMES = ['Samira', 'Nadia', 'Rahma', 'Farida', 'Yasmin', 'Salma', 'Najma'];
const FATHER_NAMES = [
  'Khalid',
  'Mustafa',
  'Jamal',
  'Nabil',
  'Faruq',
  'Imran',
  'Adil',
  'Sami',
  'Walid',
];
const MEDICAL_NOTES = [
  'Asthma. Keeps an inhaler in the school bag.',
  'Severe nut allergy. An adrenaline pen is in the office.',
  'Wears a hearing aid, and should sit near the front.',
];

export interface SeedFamily {
  familyName: string;
  mother: TestLogin;
  fatherName: string | undefined;
  phone: string;
  /** Whether `mother` is a user, linked to the family's students as their parent. */
  hasAccount: boolean;
}

export interface SeedStudent extends StudentFixture {
  family: SeedFamily;
}

export function pickCyclically<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}

const PARENT_LOGIN_FAMILY: SeedFamily = {
  familyName: 'Mansour',
  mother: TEST_LOGINS.parent,
  fatherName: 'Karim Mansour',
  phone: '07700 900100',
  hasAccount: true,
};

const ALUMNUS_LOGIN_FAMILY: SeedFamily = {
  familyName: 'Aziz',
  mother: createSchoolLogin('Shazia Aziz'),
  fatherName: undefined,
  phone: '07700 900199',
  hasAccount: false,
};

const OTHER_FAMILIES = FAMILY_NAMES.map((familyName, index): SeedFamily => ({
  familyName,
  mother: createSchoolLogin(`${pickCyclically(MOTHER_NAMES, index)} ${familyName}`),
  fatherName: index % 3 === 2 ? undefined : `${pickCyclically(FATHER_NAMES, index)} ${familyName}`,
  phone: `07700 900${101 + index}`,
  hasAccount: index % 6 !== 5,
}));

export const SEED_FAMILIES = [PARENT_LOGIN_FAMILY, ...OTHER_FAMILIES, ALUMNUS_LOGIN_FAMILY];

/** The parent login's three children. Aisha is the student login and Tariq the alumnus login. */
export const SEED_STUDENT_IDS = {
  aisha: createSeedId('student Aisha Mansour'),
  yusuf: createSeedId('student Yusuf Mansour'),
  zaynab: createSeedId('student Zaynab Mansour'),
  tariq: createSeedId('student Tariq Aziz'),
};

const PARENT_LOGIN_CHILDREN = new Map([
  [getSeedSectionId('Hifz 2'), 'Aisha'],
  [getSeedSectionId('Hifz 1'), 'Yusuf'],
  [getSeedSectionId('Qaida 1'), 'Zaynab'],
]);

/** 120 active students, of whom two moved up and one joined this term; four alumni; one withdrawn. */
export function listSeedStudents(today: CalendarDate): SeedStudent[] {
  const terms = getSeedTerms(today);

  function createStudent(
    index: number,
    sectionId: string,
    minAge: number,
    givenName = pickCyclically(GIVEN_NAMES, index),
    family = pickCyclically(OTHER_FAMILIES, index),
  ): SeedStudent {
    const name = `${givenName} ${family.familyName}`;
    return {
      id: createSeedId(`student ${name}`),
      name,
      family,
      sectionId,
      status: 'active',
      joinedOn: terms.past.startDate,
      dateOfBirth: addCalendarDays(today, -minAge * 366 - ((index * 97) % 700)),
      emergencyPhone: family.phone,
      medicalNote: index % 16 === 0 ? pickCyclically(MEDICAL_NOTES, index + 1) : '',
    };
  }

  const seats = SEED_SECTIONS.flatMap(section =>
    Array.from({ length: section.studentCount }, (_, seatIndex) => ({ section, seatIndex })),
  );
  const activeStudents = seats.map(({ section, seatIndex }, index): SeedStudent => {
    const childName = PARENT_LOGIN_CHILDREN.get(section.id);
    const student =
      childName && seatIndex === 0
        ? createStudent(index, section.id, section.minAge, childName, PARENT_LOGIN_FAMILY)
        : createStudent(index, section.id, section.minAge);
    if (section.id === getSeedSectionId('Hifz 1') && seatIndex < 2) {
      const previousEnrolment = {
        sectionId: getSeedSectionId('Nazirah'),
        joinedOn: student.joinedOn,
      };
      return { ...student, previousEnrolment, joinedOn: terms.current.startDate };
    }
    const isNewJoiner = section.id === getSeedSectionId('Qaida 1', 'Section B') && seatIndex === 0;
    return isNewJoiner ? { ...student, joinedOn: addCalendarDays(today, -24) } : student;
  });

  const createFormerStudent = (
    offset: number,
    overrides: Partial<SeedStudent> = {},
  ): SeedStudent => ({
    ...createStudent(seats.length + offset, getSeedSectionId('Senior studies'), 16),
    status: 'alumni',
    leftOn: addCalendarDays(terms.past.endDate, 1),
    ...overrides,
  });
  return [
    ...activeStudents,
    createFormerStudent(0, {
      id: SEED_STUDENT_IDS.tariq,
      name: TEST_LOGINS.alumnus.name,
      family: ALUMNUS_LOGIN_FAMILY,
      emergencyPhone: ALUMNUS_LOGIN_FAMILY.phone,
    }),
    createFormerStudent(1),
    createFormerStudent(2),
    createFormerStudent(3),
    createFormerStudent(4, { status: 'withdrawn', leftOn: addCalendarDays(today, -21) }),
  ];
}
