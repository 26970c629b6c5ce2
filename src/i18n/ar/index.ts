import account from './account.json';
import attendance from './attendance.json';
import auth from './auth.json';
import carpool from './carpool.json';
import common from './common.json';
import dashboard from './dashboard.json';
import events from './events.json';
import exams from './exams.json';
import fees from './fees.json';
import finder from './finder.json';
import home from './home.json';
import ideas from './ideas.json';
import interviews from './interviews.json';
import lessons from './lessons.json';
import library from './library.json';
import location from './location.json';
import messages from './messages.json';
import moderation from './moderation.json';
import navigation from './navigation.json';
import onboarding from './onboarding.json';
import outlets from './outlets.json';
import prayer from './prayer.json';
import premium from './premium.json';
import profile from './profile.json';
import reminders from './reminders.json';
import reports from './reports.json';
import schedule from './schedule.json';
import school from './school.json';
import spreadsheets from './spreadsheets.json';
import students from './students.json';
import sync from './sync.json';
import team from './team.json';
import timetable from './timetable.json';
import timetableImport from './timetableImport.json';
import timeZoneCities from './timeZoneCities.json';
import tools from './tools.json';
import verdicts from './verdicts.json';

export const ARABIC_CATALOGUE = {
  account,
  attendance,
  auth,
  carpool,
  common,
  dashboard,
  events,
  exams,
  fees,
  finder,
  home,
  ideas,
  interviews,
  lessons,
  library,
  location,
  messages,
  moderation,
  navigation,
  onboarding,
  outlets,
  prayer,
  premium,
  profile,
  reminders,
  reports,
  schedule,
  school,
  spreadsheets,
  students,
  sync,
  team,
  timetable,
  timetableImport,
  tools,
  verdicts,
};

/** The exemplar cities of Unicode CLDR 48, keyed by the result of getTimeZoneCity. */
const TIME_ZONE_CITIES: Record<string, string> = timeZoneCities;

export function translateTimeZoneCity(city: string): string {
  return TIME_ZONE_CITIES[city] ?? city;
}
