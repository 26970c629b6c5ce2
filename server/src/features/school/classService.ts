import type { CalendarDate, SchoolClassInput, SchoolRecordKey, SubjectInput } from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import type { PoolClient } from 'pg';
import { ConflictError, InvalidFieldError, requireFound } from '../../http/httpErrors';
import { reassignSubjectSlots } from '../schedule/slotQueries';
import {
  archiveRecord,
  archiveSectionsAndSubjects,
  detachArchivedRecords,
  findOpenSection,
  listOpenSectionsByClass,
  upsertClass,
  upsertSection,
  upsertSubject,
} from './classQueries';

// Each function expects the client of runWithSchoolLock.

export async function saveClass(
  client: PoolClient,
  key: SchoolRecordKey,
  input: SchoolClassInput,
): Promise<void> {
  requireFound(await upsertClass(client, key, input), 'class');
  const sections = await listOpenSectionsByClass(client, key.organizationId, key.id);
  const maxStudentCount = Math.max(0, ...sections.map(section => section.studentCount));
  if (input.capacity < maxStudentCount) {
    throw new InvalidFieldError('capacity', 'capacityBelowEnrolment', maxStudentCount);
  }
  if (sections.length === 0 && input.firstSectionName) {
    const section = { classId: key.id, name: input.firstSectionName, classTeacherId: null };
    await upsertSection(client, { ...key, id: randomUUID() }, section);
  }
}

export async function saveSubject(
  client: PoolClient,
  key: SchoolRecordKey,
  input: SubjectInput,
  today: CalendarDate,
): Promise<void> {
  // Runs first, because it reads the subject's previous teacher.
  await reassignSubjectSlots(client, key, input.teacherId, today);
  requireFound(await upsertSubject(client, key, input), 'subject');
}

export async function closeClass(client: PoolClient, key: SchoolRecordKey): Promise<void> {
  const sections = await listOpenSectionsByClass(client, key.organizationId, key.id);
  if (sections.some(section => section.studentCount > 0)) {
    throw new ConflictError('STUDENTS_STILL_ENROLLED', { classId: key.id });
  }
  await archiveRecord(client, 'classes', key);
  await archiveSectionsAndSubjects(client, key.organizationId, key.id);
  await detachArchivedRecords(client, key.organizationId);
}

export async function closeSection(client: PoolClient, key: SchoolRecordKey): Promise<void> {
  const section = await findOpenSection(client, key.organizationId, key.id);
  if (section && section.studentCount > 0) {
    throw new ConflictError('STUDENTS_STILL_ENROLLED', { sectionId: key.id });
  }
  await archiveRecord(client, 'sections', key);
  await detachArchivedRecords(client, key.organizationId);
}

export async function closeSubject(client: PoolClient, key: SchoolRecordKey): Promise<void> {
  await archiveRecord(client, 'subjects', key);
  await detachArchivedRecords(client, key.organizationId);
}
