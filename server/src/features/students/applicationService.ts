import type {
  ApplicationAcceptance,
  ApplicationDecision,
  ApplicationInput,
  MessageTexts,
  ReceivedApplication,
} from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import type { PoolClient } from 'pg';
import { isConstraintViolation } from '../../database/databaseErrors';
import { ConflictError, InvalidFieldError, requireFound } from '../../http/httpErrors';
import { sendMessage } from '../messages/sendMessage';
import { insertMembership } from '../organizations/membershipQueries';
import { sendSchoolAdminMessage } from '../school/sendSchoolAdminMessage';
import { listPublicPrograms } from '../school/setupQueries';
import {
  createAcceptanceTexts,
  createDecisionMessage,
  createRejectionTexts,
  createSubmissionMessage,
} from './applicationMessages';
import {
  deleteApplication,
  findApplication,
  updateApplicationDecision,
  upsertApplication,
  type ApplicationKey,
} from './applicationQueries';
import { enrolNewStudent } from './enrolmentService';
import { findGuardianByEmail, upsertGuardianAssignments, upsertGuardians } from './guardianQueries';
import { insertStudentLink } from './studentAccountQueries';

// Each function expects the client of runWithSchoolLock.

/** Undefined unless the application is the applicant's own. */
async function findOwnApplication(
  client: PoolClient,
  key: ApplicationKey,
): Promise<ReceivedApplication | undefined> {
  const application = await findApplication(client, key.organizationId, key.applicationId);
  return application?.applicantId === key.applicantId ? application : undefined;
}

export async function submitApplication(
  client: PoolClient,
  key: ApplicationKey,
  input: ApplicationInput,
  now: Date,
): Promise<void> {
  const existingApplication = await findOwnApplication(client, key);
  if (existingApplication && existingApplication.status !== 'submitted') {
    throw new ConflictError('APPLICATION_ALREADY_DECIDED');
  }
  const programs = await listPublicPrograms(client, key.organizationId);
  const isOpen = programs.some(
    program => program.id === input.programId && program.isAcceptingApplications,
  );
  if (!isOpen && existingApplication?.programId !== input.programId) {
    throw new InvalidFieldError('programId', 'programClosed');
  }
  try {
    requireFound(await upsertApplication(client, key, input, now), 'application');
  } catch (error) {
    throw isConstraintViolation(error, 'applications_one_submitted_per_child')
      ? new ConflictError('APPLICATION_ALREADY_SUBMITTED')
      : error;
  }
  if (!existingApplication) {
    const application = requireFound(await findOwnApplication(client, key), 'application');
    await sendSchoolAdminMessage(client, createSubmissionMessage(application), now);
  }
}

/** A rejected application can be withdrawn too, because the school could still accept it. */
export async function withdrawApplication(client: PoolClient, key: ApplicationKey): Promise<void> {
  const application = await findOwnApplication(client, key);
  if (application?.status === 'accepted') {
    throw new ConflictError('APPLICATION_ALREADY_DECIDED');
  }
  if (application) {
    await deleteApplication(client, application.id);
  }
}

async function linkApplicantAsParent(
  client: PoolClient,
  application: ReceivedApplication,
  studentId: string,
): Promise<void> {
  const {
    organizationId,
    applicantId: userId,
    applicantName: name,
    applicantEmail: email,
    phone,
    relation,
  } = application;
  const existingGuardian = await findGuardianByEmail(client, organizationId, email);
  const guardianId = existingGuardian?.id ?? randomUUID();
  if (!existingGuardian) {
    await upsertGuardians(client, organizationId, [{ id: guardianId, name, phone, email }]);
  }
  await upsertGuardianAssignments(client, organizationId, [{ studentId, guardianId, relation }]);
  await insertMembership(client, organizationId, userId, 'parent');
  await insertStudentLink(client, organizationId, { studentId, userId, role: 'parent' });
}

async function acceptApplication(
  client: PoolClient,
  application: ReceivedApplication,
  acceptance: ApplicationAcceptance,
  studentId: string,
): Promise<MessageTexts> {
  const section = await enrolNewStudent(client, application.organizationId, studentId, {
    name: application.studentName,
    dateOfBirth: application.dateOfBirth,
    emergencyPhone: application.phone,
    medicalNote: acceptance.isNoteMedical ? application.note : '',
    sectionId: acceptance.sectionId,
    joinedOn: acceptance.joinedOn,
  });
  await linkApplicantAsParent(client, application, studentId);
  await updateApplicationDecision(client, application.id, acceptance, studentId);
  return createAcceptanceTexts(application, acceptance, section);
}

async function rejectApplication(
  client: PoolClient,
  application: ReceivedApplication,
  rejection: ApplicationDecision,
): Promise<MessageTexts> {
  await updateApplicationDecision(client, application.id, rejection, null);
  return createRejectionTexts(application, rejection.note);
}

interface DecisionKey {
  organizationId: string;
  applicationId: string;
  /** The id of the student that an acceptance creates. */
  studentId: string;
}

/** Repeating a decision changes nothing. A rejected application may still be accepted later. */
export async function decideApplication(
  client: PoolClient,
  { organizationId, applicationId, studentId }: DecisionKey,
  decision: ApplicationDecision,
  now: Date,
): Promise<void> {
  const application = requireFound(
    await findApplication(client, organizationId, applicationId),
    'application',
  );
  if (application.status === decision.status) {
    return;
  }
  if (application.status === 'accepted') {
    throw new ConflictError('APPLICATION_ALREADY_DECIDED');
  }
  const texts =
    decision.status === 'accepted'
      ? await acceptApplication(client, application, decision, studentId)
      : await rejectApplication(client, application, decision);
  await sendMessage(client, createDecisionMessage(application, decision, texts), now);
}
