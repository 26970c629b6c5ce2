import { createSeedId } from './seedIds';

export const TEST_PASSWORD = 'bismillah-dev';

export interface TestLogin {
  id: string;
  email: string;
  name: string;
}

function createTestLogin(email: string, name: string): TestLogin {
  return { id: createSeedId(email), email, name };
}

export const TEST_LOGINS = {
  member: createTestLogin('member@riwaq.test', 'Amina Rahman'),
  mosqueAdmin: createTestLogin('mosque-admin@riwaq.test', 'Yusuf Karim'),
  schoolAdmin: createTestLogin('school-admin@riwaq.test', 'Safiya Malik'),
  teacher: createTestLogin('teacher@riwaq.test', 'Idris Bello'),
  parent: createTestLogin('parent@riwaq.test', 'Huda Mansour'),
  student: createTestLogin('student@riwaq.test', 'Aisha Mansour'),
  alumnus: createTestLogin('alumnus@riwaq.test', 'Tariq Aziz'),
  operator: createTestLogin('operator@riwaq.test', 'Layla Haddad'),
};

export type TestLoginName = keyof typeof TEST_LOGINS;
