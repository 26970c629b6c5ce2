import {
  iqamahRuleKeySchema,
  iqamahRuleSchema,
  jumuahScheduleKeySchema,
  jumuahScheduleSchema,
  PRAYER_TIMETABLE_PATHS,
  prayerDayChangesSchema,
  prayerSettingsSchema,
  replaceIqamahRule,
  replaceJumuahSchedule,
  replaceSpecialPrayer,
  specialPrayerKeySchema,
  specialPrayerSchema,
} from '@riwaq/core';
import type { Router } from 'express';
import { requireRole } from '../../http/authorization';
import type { ServerContext } from '../../serverContext';
import { getTimetableCoverage, updatePrayerSettings } from './timetableQueries';
import { applyDayChanges, changeTimetableRules, runTimetableWrite } from './timetableService';

export function registerTimetableRoutes(router: Router, context: ServerContext): void {
  router.get(PRAYER_TIMETABLE_PATHS.coverage, async (request, response) => {
    const { organizationId, today } = await requireRole(context, request, ['mosque_admin']);
    response.json(await getTimetableCoverage(context.pool, organizationId, today));
  });

  router.put(PRAYER_TIMETABLE_PATHS.days, async (request, response) => {
    const { organizationId } = await requireRole(context, request, ['mosque_admin']);
    const changes = prayerDayChangesSchema.parse(request.body);
    await runTimetableWrite(context, organizationId, client =>
      applyDayChanges(client, organizationId, changes),
    );
    response.sendStatus(204);
  });

  router.put(PRAYER_TIMETABLE_PATHS.settings, async (request, response) => {
    const { organizationId } = await requireRole(context, request, ['mosque_admin']);
    const settings = prayerSettingsSchema.parse(request.body);
    await runTimetableWrite(context, organizationId, client =>
      updatePrayerSettings(client, organizationId, settings),
    );
    response.sendStatus(204);
  });

  router.put(PRAYER_TIMETABLE_PATHS.iqamahRule, async (request, response) => {
    const access = await requireRole(context, request, ['mosque_admin']);
    const key = iqamahRuleKeySchema.parse(request.params);
    const rule = { ...iqamahRuleSchema.parse(request.body), prayer: key.prayer };
    await changeTimetableRules(context, access, ({ iqamahRules }) => ({
      iqamahRules: replaceIqamahRule(iqamahRules, key, rule),
    }));
    response.sendStatus(204);
  });

  router.delete(PRAYER_TIMETABLE_PATHS.iqamahRule, async (request, response) => {
    const access = await requireRole(context, request, ['mosque_admin']);
    const key = iqamahRuleKeySchema.parse(request.params);
    await changeTimetableRules(context, access, ({ iqamahRules }) => ({
      iqamahRules: replaceIqamahRule(iqamahRules, key, null),
    }));
    response.sendStatus(204);
  });

  router.put(PRAYER_TIMETABLE_PATHS.jumuahSchedule, async (request, response) => {
    const access = await requireRole(context, request, ['mosque_admin']);
    const { startDate } = jumuahScheduleKeySchema.parse(request.params);
    const schedule = jumuahScheduleSchema.parse(request.body);
    await changeTimetableRules(context, access, ({ jumuahSchedules }) => ({
      jumuahSchedules: replaceJumuahSchedule(jumuahSchedules, startDate, schedule),
    }));
    response.sendStatus(204);
  });

  router.delete(PRAYER_TIMETABLE_PATHS.jumuahSchedule, async (request, response) => {
    const access = await requireRole(context, request, ['mosque_admin']);
    const { startDate } = jumuahScheduleKeySchema.parse(request.params);
    await changeTimetableRules(context, access, ({ jumuahSchedules }) => ({
      jumuahSchedules: replaceJumuahSchedule(jumuahSchedules, startDate, null),
    }));
    response.sendStatus(204);
  });

  router.put(PRAYER_TIMETABLE_PATHS.specialPrayer, async (request, response) => {
    const access = await requireRole(context, request, ['mosque_admin']);
    const { specialPrayerId } = specialPrayerKeySchema.parse(request.params);
    const specialPrayer = { ...specialPrayerSchema.parse(request.body), id: specialPrayerId };
    await changeTimetableRules(context, access, ({ specialPrayers }) => ({
      specialPrayers: replaceSpecialPrayer(specialPrayers, specialPrayerId, specialPrayer),
    }));
    response.sendStatus(204);
  });

  router.delete(PRAYER_TIMETABLE_PATHS.specialPrayer, async (request, response) => {
    const access = await requireRole(context, request, ['mosque_admin']);
    const { specialPrayerId } = specialPrayerKeySchema.parse(request.params);
    await changeTimetableRules(context, access, ({ specialPrayers }) => ({
      specialPrayers: replaceSpecialPrayer(specialPrayers, specialPrayerId, null),
    }));
    response.sendStatus(204);
  });
}
