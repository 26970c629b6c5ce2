import { getSeedLessonId } from '../../dev/seed/assignmentList';
import { getSeedClassId, getSeedSectionId, getSeedSubjectId } from '../../dev/seed/schoolList';
import { createSeedListingId } from '../../dev/seed/seedCarpool';
import { createSeedEventId } from '../../dev/seed/seedEvents';
import { SEED_EXAM_IDS } from '../../dev/seed/seedExams';
import {
  createSeedId,
  SEED_CHARGE_ID,
  SEED_MOSQUE_ID,
  SEED_SCHOOL_ID,
} from '../../dev/seed/seedIds';
import { getSeedBookId } from '../../dev/seed/seedLibrary';
import { SEED_STUDENT_IDS } from '../../dev/seed/studentList';
import type { TestLoginName } from '../../dev/seed/testLogins';
import type { RouteName } from '../../src/navigation/routeTypes';

export type Login = TestLoginName | 'guest';

interface RouteSample {
  /** A URL that shows seeded data. */
  path: string;
  /** One login for each role that may open it. The first is used for axe and for screenshots. */
  logins: Login[];
  /** Each login sees a different screen, so axe and screenshots cover them all. */
  variesByLogin?: boolean;
}

const GUEST: Login[] = ['guest'];
const MEMBER: Login[] = ['member'];
const PUBLIC: Login[] = ['member', 'guest'];
const OPERATOR: Login[] = ['operator'];
const MOSQUE_ADMIN: Login[] = ['mosqueAdmin'];
const SCHOOL_ADMIN: Login[] = ['schoolAdmin'];
const STAFF: Login[] = ['teacher', 'schoolAdmin'];
const PARENT: Login[] = ['parent'];
const FAMILY: Login[] = ['parent', 'student'];
const PORTAL_LOGINS = [...MOSQUE_ADMIN, ...STAFF, ...FAMILY];

export const LOGINS = [...PUBLIC, ...PORTAL_LOGINS, ...OPERATOR];

const MOSQUE = `/portal/${SEED_MOSQUE_ID}`;
const SCHOOL = `/portal/${SEED_SCHOOL_ID}`;
const STUDENT = `${SCHOOL}/students/${SEED_STUDENT_IDS.aisha}`;
const SECTION_ID = getSeedSectionId('Hifz 2');
const SUBJECT_ID = getSeedSubjectId('Hifz 2', 'Arabic');
const EXAM = `${SCHOOL}/exams/${SEED_EXAM_IDS.recent}`;
const ASSIGNMENT = `${SCHOOL}/assignments/${getSeedLessonId(SECTION_ID, '2027-01-07')}`;
const EVENT_ID = createSeedEventId('Community dinner');
const LISTING_ID = createSeedListingId('Stratford station');
const MESSAGE_ID = createSeedId('message:Winter food bank: can you help?');
const BOOK_ID = getSeedBookId('The Sealed Nectar');
const UNCLAIMED_MOSQUE_ID = createSeedId('Canal Street Prayer Hall');

/** src/navigation/everyRoute.test.tsx fails when a route is missing here. */
export const ROUTE_SAMPLES: Record<RouteName, RouteSample> = {
  SignIn: { path: '/sign-in', logins: GUEST },
  SignUp: { path: '/sign-up', logins: GUEST },
  ForgotPassword: { path: '/forgot-password', logins: GUEST },
  ResetPassword: { path: '/reset-password?token=sample', logins: GUEST },
  VerifyEmail: { path: '/verify-email', logins: GUEST },
  NotFound: { path: '/no-such-page', logins: PUBLIC },

  Home: { path: '/', logins: [...MEMBER, ...PORTAL_LOGINS, ...OPERATOR], variesByLogin: true },
  PrayerTimes: { path: '/prayer-times', logins: MEMBER },
  PrayerMonth: { path: `/mosques/${SEED_MOSQUE_ID}/month`, logins: PUBLIC },
  Mosques: { path: '/mosques', logins: PUBLIC },
  MosqueDetail: { path: `/mosques/${SEED_MOSQUE_ID}`, logins: PUBLIC },
  SchoolVerdicts: { path: `/schools/${SEED_SCHOOL_ID}/verdicts`, logins: PUBLIC },
  Events: { path: '/events', logins: MEMBER },
  EventDetail: { path: `/events/${EVENT_ID}`, logins: PUBLIC },
  Carpool: { path: '/carpool', logins: MEMBER },
  CarpoolListing: { path: `/carpool/${LISTING_ID}`, logins: MEMBER },
  Ideas: { path: '/ideas', logins: MEMBER },
  Messages: { path: '/messages', logins: MEMBER },
  MessageDetail: { path: `/messages/${MESSAGE_ID}`, logins: MEMBER },

  Tools: { path: '/tools', logins: PUBLIC },
  Quran: { path: '/quran', logins: PUBLIC },
  QuranReader: { path: '/quran/67', logins: PUBLIC },
  Qibla: { path: '/qibla', logins: PUBLIC },
  Tasbih: { path: '/tasbih', logins: PUBLIC },
  TasbihHistory: { path: '/tasbih/history', logins: PUBLIC },

  Account: { path: '/account', logins: PUBLIC, variesByLogin: true },
  Following: { path: '/account/following', logins: MEMBER },
  BlockedUsers: { path: '/account/blocked', logins: MEMBER },
  DeleteAccount: { path: '/account/delete', logins: MEMBER },
  NotificationSettings: { path: '/notification-settings', logins: MEMBER },
  UnsentChanges: { path: '/unsent-changes', logins: MEMBER },
  Premium: { path: '/premium', logins: PUBLIC },
  Privacy: { path: '/privacy', logins: PUBLIC },
  Credits: { path: '/credits', logins: PUBLIC },
  Diagnostics: { path: '/diagnostics', logins: PUBLIC },

  Roles: { path: '/roles', logins: MEMBER },
  JoinOrganization: { path: '/join', logins: MEMBER },
  RegisterOrganization: { path: '/register', logins: MEMBER },
  ClaimOrganization: { path: `/claim/${UNCLAIMED_MOSQUE_ID}`, logins: MEMBER },
  Apply: { path: `/schools/${SEED_SCHOOL_ID}/apply`, logins: MEMBER },
  OwnApplications: { path: '/applications', logins: MEMBER },
  Operator: { path: '/operator?view=report', logins: OPERATOR },

  Portal: { path: '/portal', logins: [...PORTAL_LOGINS, ...OPERATOR], variesByLogin: true },
  TimetableEditor: { path: `${MOSQUE}/prayer-times`, logins: MOSQUE_ADMIN },
  TimetableRules: { path: `${MOSQUE}/prayer-times/rules`, logins: MOSQUE_ADMIN },
  TimetableImport: { path: `${MOSQUE}/prayer-times/import`, logins: MOSQUE_ADMIN },
  Notices: { path: `${MOSQUE}/notices`, logins: MOSQUE_ADMIN },
  ManageEvents: { path: `${MOSQUE}/events`, logins: MOSQUE_ADMIN },
  NewEvent: { path: `${MOSQUE}/events/new`, logins: MOSQUE_ADMIN },
  EditEvent: { path: `${MOSQUE}/events/${EVENT_ID}/edit`, logins: MOSQUE_ADMIN },
  EditOrganization: { path: `${MOSQUE}/profile`, logins: MOSQUE_ADMIN },
  EditStaff: { path: `${MOSQUE}/staff`, logins: MOSQUE_ADMIN },
  EditFacilities: { path: `${MOSQUE}/facilities`, logins: MOSQUE_ADMIN },
  EditGallery: { path: `${MOSQUE}/gallery`, logins: MOSQUE_ADMIN },
  EditMediaLinks: { path: `${MOSQUE}/media-links`, logins: MOSQUE_ADMIN },
  Outlets: { path: `${MOSQUE}/screen-and-website`, logins: MOSQUE_ADMIN },
  Team: { path: `${MOSQUE}/team`, logins: MOSQUE_ADMIN },

  PortalMenu: { path: `${SCHOOL}/menu`, logins: SCHOOL_ADMIN },
  SchoolSetup: { path: `${SCHOOL}/school-setup`, logins: SCHOOL_ADMIN },
  Classes: { path: `${SCHOOL}/classes`, logins: SCHOOL_ADMIN },
  SchoolClass: { path: `${SCHOOL}/classes/${getSeedClassId('Hifz 2')}`, logins: SCHOOL_ADMIN },
  MoveStudents: { path: `${SCHOOL}/students/move?sectionId=${SECTION_ID}`, logins: SCHOOL_ADMIN },
  RosterImport: { path: `${SCHOOL}/students/import`, logins: SCHOOL_ADMIN },
  Applications: { path: `${SCHOOL}/applications`, logins: SCHOOL_ADMIN },
  Fees: { path: `${SCHOOL}/fees`, logins: SCHOOL_ADMIN },
  NewFee: { path: `${SCHOOL}/fees/new`, logins: SCHOOL_ADMIN },
  Charge: { path: `${SCHOOL}/charges/${SEED_CHARGE_ID}`, logins: [...SCHOOL_ADMIN, ...PARENT] },
  Library: { path: `${SCHOOL}/library`, logins: SCHOOL_ADMIN },
  LibraryItem: { path: `${SCHOOL}/library/books/${BOOK_ID}`, logins: SCHOOL_ADMIN },
  LibraryLabels: { path: `${SCHOOL}/library/shelves`, logins: SCHOOL_ADMIN },
  Verdicts: { path: `${SCHOOL}/verdicts`, logins: SCHOOL_ADMIN },

  Students: { path: `${SCHOOL}/students`, logins: STAFF },
  Student: { path: STUDENT, logins: STAFF, variesByLogin: true },
  StudentActivity: { path: `${STUDENT}/activity`, logins: STAFF },
  StudentAssignments: { path: `${STUDENT}/assignments`, logins: STAFF },
  StudentAttendance: { path: `${STUDENT}/attendance`, logins: [...STAFF, ...PARENT] },
  StudentMarks: { path: `${STUDENT}/marks`, logins: STAFF },
  Attendance: { path: `${SCHOOL}/attendance`, logins: STAFF, variesByLogin: true },
  AttendanceSheet: { path: `${SCHOOL}/attendance/${SECTION_ID}`, logins: STAFF },
  Schedule: { path: `${SCHOOL}/schedule`, logins: STAFF, variesByLogin: true },
  Delegations: { path: `${SCHOOL}/cover`, logins: STAFF },
  Assignments: { path: `${SCHOOL}/assignments`, logins: STAFF },
  Assignment: { path: ASSIGNMENT, logins: STAFF },
  Marking: { path: `${ASSIGNMENT}/marking`, logins: STAFF },
  Exams: { path: `${SCHOOL}/exams`, logins: STAFF },
  Exam: { path: EXAM, logins: STAFF },
  MarksEntry: { path: `${EXAM}/sections/${SECTION_ID}/subjects/${SUBJECT_ID}`, logins: STAFF },
  Recognitions: { path: `${SCHOOL}/recognitions`, logins: STAFF },
  Interviews: { path: `${SCHOOL}/interviews`, logins: STAFF },
  SchoolReports: { path: `${SCHOOL}/reports`, logins: STAFF },

  ChildAttendance: { path: `${SCHOOL}/child-attendance`, logins: PARENT },
  FamilyFees: { path: `${SCHOOL}/family-fees`, logins: PARENT },
  FamilyInterviews: { path: `${SCHOOL}/family-interviews`, logins: PARENT },
  FamilyActivity: { path: `${SCHOOL}/family-activity`, logins: FAMILY },
  FamilyAssignments: { path: `${SCHOOL}/family-assignments`, logins: FAMILY },
  FamilyMarks: { path: `${SCHOOL}/family-marks`, logins: FAMILY },
  FamilyRecognitions: { path: `${SCHOOL}/family-recognitions`, logins: FAMILY },
  FamilyLoans: { path: `${SCHOOL}/loans`, logins: FAMILY },
  StudentSchedule: { path: `${SCHOOL}/student-schedule`, logins: FAMILY },
  OwnVerdict: { path: `${SCHOOL}/my-verdict`, logins: ['student'] },
};
