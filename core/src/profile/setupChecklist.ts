import type { OrganizationDetail } from '../organizations/organizationTypes';
import { PRAYERS } from '../prayer/prayerTypes';
import type { PortalOverview } from './profileApi';

export const MOSQUE_SETUP_STEPS = [
  'timetable',
  'iqamah',
  'jumuah',
  'profile',
  'facilities',
  'staff',
  'gallery',
  'team',
] as const;
export type MosqueSetupStep = (typeof MOSQUE_SETUP_STEPS)[number];

export function listRemainingSetupSteps(
  mosque: OrganizationDetail,
  overview: PortalOverview,
): MosqueSetupStep[] {
  const { iqamahRules, enteredDays, jumuahSchedules } = mosque.timetable;
  const hasEnteredIqamah = enteredDays.some(day => PRAYERS.some(prayer => day[prayer].iqamah));
  const isComplete: Record<MosqueSetupStep, boolean> = {
    timetable: overview.lastEnteredDate !== null,
    iqamah: iqamahRules.length > 0 || hasEnteredIqamah,
    jumuah: jumuahSchedules.length > 0,
    profile: mosque.about !== '',
    facilities: mosque.facilities.length > 0,
    staff: mosque.staff.length > 0,
    gallery: mosque.gallery.length > 0,
    team: overview.adminCount > 1,
  };
  return MOSQUE_SETUP_STEPS.filter(step => !isComplete[step]);
}
