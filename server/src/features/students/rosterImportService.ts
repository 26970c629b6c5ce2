import {
  normalizeSearchText,
  planRosterImport,
  type PlacedRosterEntry,
  type RosterImportInput,
  type RosterImportPlan,
  type RosterImportSummary,
} from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import type { PoolClient } from 'pg';
import type { Database } from '../../database/queries';
import type { OrganizationAccess } from '../../http/authorization';
import { generateCharges } from '../fees/billingService';
import { getStoredStructure } from '../school/structureQueries';
import { assertSeatsAvailable } from './enrolmentService';
import { upsertGuardianAssignments, upsertGuardians } from './guardianQueries';
import {
  insertPlannedSections,
  listGuardianContacts,
  listStudentsByName,
} from './rosterImportQueries';
import { insertEnrolledStudents } from './studentQueries';

export async function createImportPlan(
  database: Database,
  organizationId: string,
  entries: PlacedRosterEntry[],
): Promise<RosterImportPlan> {
  const searchNames = entries.map(entry => normalizeSearchText(entry.name));
  const { classes, sections } = await getStoredStructure(database, organizationId);
  const students = await listStudentsByName(database, organizationId, searchNames);
  const guardians = await listGuardianContacts(database, organizationId);
  return planRosterImport(entries, { classes, sections, students, guardians }, randomUUID);
}

/** Expects the client of runWithSchoolLock. */
export async function importRoster(
  client: PoolClient,
  { organizationId, today }: OrganizationAccess,
  { entries, joinedOn }: RosterImportInput,
): Promise<RosterImportSummary> {
  const plan = await createImportPlan(client, organizationId, entries);
  for (const section of plan.summary.sections) {
    assertSeatsAvailable(section, section.addedCount);
  }
  await insertPlannedSections(client, organizationId, plan);
  await insertEnrolledStudents(client, organizationId, plan.students, joinedOn);
  await upsertGuardians(client, organizationId, plan.guardians);
  await upsertGuardianAssignments(client, organizationId, plan.guardianAssignments);
  const studentIds = plan.students.map(student => student.id);
  await generateCharges(client, { organizationId, today, studentIds });
  return plan.summary;
}
