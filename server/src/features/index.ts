import { accountFeature } from './account';
import { attendanceFeature } from './attendance';
import { authFeature } from './auth';
import { carpoolFeature } from './carpool';
import { citiesFeature } from './cities';
import { currentUserFeature } from './currentUser';
import { dashboardFeature } from './dashboard';
import { eventsFeature } from './events';
import { examsFeature } from './exams';
import { feesFeature } from './fees';
import { finderFeature } from './finder';
import { ideasFeature } from './ideas';
import { interviewsFeature } from './interviews';
import { lessonsFeature } from './lessons';
import { libraryFeature } from './library';
import { messagesFeature } from './messages';
import { moderationFeature } from './moderation';
import { onboardingFeature } from './onboarding';
import { organizationsFeature } from './organizations';
import { outletsFeature } from './outlets';
import { premiumFeature } from './premium';
import { profileFeature } from './profile';
import { reportsFeature } from './reports';
import { scheduleFeature } from './schedule';
import { schoolFeature } from './school';
import { studentsFeature } from './students';
import { teamFeature } from './team';
import { timetableFeature } from './timetable';
import { timetableImportFeature } from './timetableImport';
import { verdictsFeature } from './verdicts';
import type { ServerFeature } from './serverFeature';

/** Express tries routes in order of registration, so the most requested areas come first. */
export const SERVER_FEATURES: ServerFeature[] = [
  currentUserFeature,
  finderFeature,
  messagesFeature,
  attendanceFeature,
  authFeature,
  citiesFeature,
  organizationsFeature,
  onboardingFeature,
  teamFeature,
  profileFeature,
  timetableFeature,
  timetableImportFeature,
  outletsFeature,
  eventsFeature,
  carpoolFeature,
  ideasFeature,
  moderationFeature,
  accountFeature,
  premiumFeature,
  schoolFeature,
  studentsFeature,
  scheduleFeature,
  lessonsFeature,
  examsFeature,
  feesFeature,
  libraryFeature,
  interviewsFeature,
  verdictsFeature,
  dashboardFeature,
  reportsFeature,
];
