import { getZonedDate } from '@riwaq/core';
import { enqueueJob, type Job } from '../../jobs/jobQueue';
import { runWithSchoolLock } from '../school/runWithSchoolLock';
import { listUnprocessedSchools, markFeesProcessed, type BillableSchool } from './billingQueries';
import { generateCharges } from './billingService';
import { sendOverdueMessages } from './sendOverdueMessages';

export const billSchoolJob: Job<BillableSchool> = {
  name: 'bill_school',
  async run({ pool, clock }, school) {
    const now = clock.getNow();
    const scope = { ...school, today: getZonedDate(now, school.timeZone) };
    await runWithSchoolLock(pool, scope, async client => {
      await generateCharges(client, scope);
      await sendOverdueMessages(client, scope, now);
      await markFeesProcessed(client, scope);
    });
  },
};

export const enqueueDailyBillingJob: Job = {
  name: 'enqueue_daily_billing',
  // Midnight falls on a quarter of an hour UTC in every time zone.
  schedule: '*/15 * * * *',
  async run({ pool, clock }) {
    for (const school of await listUnprocessedSchools(pool, clock.getNow())) {
      await enqueueJob(pool, billSchoolJob, school);
    }
  },
};
