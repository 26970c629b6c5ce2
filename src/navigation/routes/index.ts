import type { RouteDefinition } from '../routeTypes';
import { ACCOUNT_ROUTES, type AccountRouteParams } from './accountRoutes';
import { ATTENDANCE_ROUTES, type AttendanceRouteParams } from './attendanceRoutes';
import { AUTH_ROUTES, type AuthRouteParams } from './authRoutes';
import { CARPOOL_ROUTES, type CarpoolRouteParams } from './carpoolRoutes';
import { DASHBOARD_ROUTES, type DashboardRouteParams } from './dashboardRoutes';
import { EVENTS_ROUTES, type EventsRouteParams } from './eventsRoutes';
import { EXAMS_ROUTES, type ExamsRouteParams } from './examsRoutes';
import { FEES_ROUTES, type FeesRouteParams } from './feesRoutes';
import { FINDER_ROUTES, type FinderRouteParams } from './finderRoutes';
import { HOME_ROUTES, type HomeRouteParams } from './homeRoutes';
import { IDEAS_ROUTES, type IdeasRouteParams } from './ideasRoutes';
import { INTERVIEWS_ROUTES, type InterviewsRouteParams } from './interviewsRoutes';
import { LESSONS_ROUTES, type LessonsRouteParams } from './lessonsRoutes';
import { LIBRARY_ROUTES, type LibraryRouteParams } from './libraryRoutes';
import { MESSAGES_ROUTES, type MessagesRouteParams } from './messagesRoutes';
import { MODERATION_ROUTES, type ModerationRouteParams } from './moderationRoutes';
import { ONBOARDING_ROUTES, type OnboardingRouteParams } from './onboardingRoutes';
import { OUTLETS_ROUTES, type OutletsRouteParams } from './outletsRoutes';
import { PREMIUM_ROUTES, type PremiumRouteParams } from './premiumRoutes';
import { PROFILE_ROUTES, type ProfileRouteParams } from './profileRoutes';
import { REPORTS_ROUTES, type ReportsRouteParams } from './reportsRoutes';
import { SCHEDULE_ROUTES, type ScheduleRouteParams } from './scheduleRoutes';
import { SCHOOL_ROUTES, type SchoolRouteParams } from './schoolRoutes';
import { SHELL_ROUTES, type ShellRouteParams } from './shellRoutes';
import { STUDENTS_ROUTES, type StudentsRouteParams } from './studentsRoutes';
import { TEAM_ROUTES, type TeamRouteParams } from './teamRoutes';
import { TIMETABLE_ROUTES, type TimetableRouteParams } from './timetableRoutes';
import { TIMETABLE_IMPORT_ROUTES, type TimetableImportRouteParams } from './timetableImportRoutes';
import { TOOLS_ROUTES, type ToolsRouteParams } from './toolsRoutes';
import { VERDICTS_ROUTES, type VerdictsRouteParams } from './verdictsRoutes';

export type AppRouteParams = AccountRouteParams &
  AttendanceRouteParams &
  AuthRouteParams &
  CarpoolRouteParams &
  DashboardRouteParams &
  EventsRouteParams &
  ExamsRouteParams &
  FeesRouteParams &
  FinderRouteParams &
  HomeRouteParams &
  IdeasRouteParams &
  InterviewsRouteParams &
  LessonsRouteParams &
  LibraryRouteParams &
  MessagesRouteParams &
  ModerationRouteParams &
  OnboardingRouteParams &
  OutletsRouteParams &
  PremiumRouteParams &
  ProfileRouteParams &
  ReportsRouteParams &
  ScheduleRouteParams &
  SchoolRouteParams &
  ShellRouteParams &
  StudentsRouteParams &
  TeamRouteParams &
  TimetableRouteParams &
  TimetableImportRouteParams &
  ToolsRouteParams &
  VerdictsRouteParams;

export const ROUTES: Record<keyof AppRouteParams, RouteDefinition> = {
  ...ACCOUNT_ROUTES,
  ...ATTENDANCE_ROUTES,
  ...AUTH_ROUTES,
  ...CARPOOL_ROUTES,
  ...DASHBOARD_ROUTES,
  ...EVENTS_ROUTES,
  ...EXAMS_ROUTES,
  ...FEES_ROUTES,
  ...FINDER_ROUTES,
  ...HOME_ROUTES,
  ...IDEAS_ROUTES,
  ...INTERVIEWS_ROUTES,
  ...LESSONS_ROUTES,
  ...LIBRARY_ROUTES,
  ...MESSAGES_ROUTES,
  ...MODERATION_ROUTES,
  ...ONBOARDING_ROUTES,
  ...OUTLETS_ROUTES,
  ...PREMIUM_ROUTES,
  ...PROFILE_ROUTES,
  ...REPORTS_ROUTES,
  ...SCHEDULE_ROUTES,
  ...SCHOOL_ROUTES,
  ...SHELL_ROUTES,
  ...STUDENTS_ROUTES,
  ...TEAM_ROUTES,
  ...TIMETABLE_ROUTES,
  ...TIMETABLE_IMPORT_ROUTES,
  ...TOOLS_ROUTES,
  ...VERDICTS_ROUTES,
};
