import {
  calculateAssignmentScore,
  type Assignment,
  type AssignmentInput,
  type AssignmentKey,
  type AssignmentResultInput,
  type AssignmentResultKey,
} from '@riwaq/core';
import type { Pool, PoolClient } from 'pg';
import { runInTransaction } from '../../database/queries';
import type { OrganizationAccess } from '../../http/authorization';
import { ConflictError, InvalidFieldError, requireFound } from '../../http/httpErrors';
import type { ServerContext } from '../../serverContext';
import { findSectionStaffing } from '../school/authorizationQueries';
import { requireSectionRight } from '../school/schoolAuthorization';
import { deleteAssignment, lockAssignment, upsertAssignment } from './assignmentQueries';
import { deleteResult, listMistakeCounts, updateResultScores, upsertResult } from './resultQueries';

/** Undefined for a missing assignment; 403 unless the caller teaches its section. */
async function lockTaughtAssignment(
  client: PoolClient,
  access: OrganizationAccess,
  key: AssignmentKey,
): Promise<Assignment | undefined> {
  const assignment = await lockAssignment(client, key);
  if (assignment) {
    await requireSectionRight(client, access, 'canTeach', assignment);
  }
  return assignment;
}

async function requireSectionSubject(
  client: PoolClient,
  access: OrganizationAccess,
  { sectionId, subjectId }: { sectionId: string; subjectId: string },
): Promise<void> {
  const staffing = await findSectionStaffing(client, access, access.today, sectionId);
  if (!staffing?.subjects.some(subject => subject.id === subjectId)) {
    throw new InvalidFieldError('subjectId', 'subjectOfOtherClass');
  }
}

export function saveAssignment(
  pool: Pool,
  access: OrganizationAccess,
  key: AssignmentKey,
  input: AssignmentInput,
): Promise<void> {
  return runInTransaction(pool, async client => {
    await requireSectionRight(client, access, 'canTeach', input);
    if (input.kind === 'standard') {
      await requireSectionSubject(client, access, input);
    }
    const stored = await lockTaughtAssignment(client, access, key);
    const results = stored ? await listMistakeCounts(client, stored.id) : [];
    const isRetargeted = stored?.sectionId !== input.sectionId || stored.kind !== input.kind;
    if (isRetargeted && results.length > 0) {
      throw new ConflictError('ASSIGNMENT_HAS_RESULTS');
    }
    requireFound(await upsertAssignment(client, key, input), 'assignment');
    const scores = results.map(({ studentId, mistakeCount }) => ({
      studentId,
      score: calculateAssignmentScore({ ...input, mistakeCount }),
    }));
    await updateResultScores(client, key.assignmentId, scores);
  });
}

export function removeAssignment(
  pool: Pool,
  access: OrganizationAccess,
  key: AssignmentKey,
): Promise<void> {
  return runInTransaction(pool, async client => {
    if (await lockTaughtAssignment(client, access, key)) {
      await deleteAssignment(client, key.assignmentId);
    }
  });
}

export function saveResult(
  { pool, clock }: ServerContext,
  access: OrganizationAccess,
  key: AssignmentResultKey,
  input: AssignmentResultInput,
): Promise<void> {
  return runInTransaction(pool, async client => {
    const assignment = requireFound(await lockTaughtAssignment(client, access, key), 'assignment');
    if (input.ownPassage && assignment.kind !== 'quran') {
      throw new InvalidFieldError('ownPassage', 'invalid');
    }
    const score = calculateAssignmentScore({ ...assignment, mistakeCount: input.mistakeCount });
    const result = { ...input, studentId: key.studentId, score };
    requireFound(
      await upsertResult(client, assignment.id, result, clock.getNow()),
      'student in the section',
    );
  });
}

export function removeResult(
  pool: Pool,
  access: OrganizationAccess,
  key: AssignmentResultKey,
): Promise<void> {
  return runInTransaction(pool, async client => {
    if (await lockTaughtAssignment(client, access, key)) {
      await deleteResult(client, key);
    }
  });
}
