import {
  ADMIN_ROLES,
  type ListingDecision,
  type ListingRequest,
  type ListingRequestInput,
  type ListingRequestKind,
} from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../database/queries';
import { PAGE_SIZE } from '../../http/pagination';
import type { TimeSortKey } from '../../http/timeCursor';
import { LISTING_COLUMNS } from './listingQueries';

export interface RequestSubmission extends ListingRequestInput {
  organizationId: string;
  applicantId: string;
  submittedAt: Date;
}

const REQUEST_COLUMNS = `
  id, kind, status, evidence, applicant_title AS "applicantTitle",
  rejection_reason AS "rejectionReason", submitted_at AS "submittedAt",
  (SELECT to_json(listing)
   FROM (SELECT ${LISTING_COLUMNS} FROM organizations WHERE id = organization_id) AS listing
  ) AS organization,
  (SELECT json_build_object('id', id, 'name', name, 'email', email)
   FROM users WHERE id = applicant_id
  ) AS applicant`;

/** A repeated request gets a new id, so a decision on its earlier text cannot apply to it. */
export async function upsertListingRequest(
  database: Database,
  kind: ListingRequestKind,
  { organizationId, applicantId, applicantTitle, evidence, submittedAt }: RequestSubmission,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO listing_requests
       (kind, organization_id, applicant_id, applicant_title, evidence, submitted_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (organization_id, applicant_id) DO UPDATE
       SET id = excluded.id, kind = $1, applicant_title = $4, evidence = $5, submitted_at = $6,
           status = 'pending', rejection_reason = ''`,
    [kind, organizationId, applicantId, applicantTitle, evidence, submittedAt],
  );
}

export async function deleteRegistrationRequest(
  database: Database,
  organizationId: string,
): Promise<void> {
  await executeStatement(
    database,
    `DELETE FROM listing_requests WHERE organization_id = $1 AND kind = 'registration'`,
    [organizationId],
  );
}

export async function deleteUnapprovedClaim(
  database: Database,
  organizationId: string,
  applicantId: string,
): Promise<void> {
  await executeStatement(
    database,
    `DELETE FROM listing_requests
     WHERE organization_id = $1 AND applicant_id = $2 AND kind = 'claim' AND status <> 'approved'`,
    [organizationId, applicantId],
  );
}

export async function countUnapprovedRequests(
  database: Database,
  applicantId: string,
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    `SELECT count(*) FROM listing_requests WHERE applicant_id = $1 AND status <> 'approved'`,
    [applicantId],
  );
  return count;
}

/** The user's claims, and the registrations of the organizations that the user administers. */
export function listRequestsByUser(database: Database, userId: string): Promise<ListingRequest[]> {
  return queryRows(
    database,
    `SELECT ${REQUEST_COLUMNS}
     FROM listing_requests
     WHERE (kind = 'claim' AND applicant_id = $1)
        OR (kind = 'registration' AND organization_id = ANY(ARRAY(
             SELECT organization_id FROM memberships WHERE user_id = $1 AND role = ANY($2)
           )))
     ORDER BY submitted_at DESC`,
    [userId, ADMIN_ROLES],
  );
}

/** Oldest first. */
export function listPendingRequests(
  database: Database,
  kind: ListingRequestKind,
  after: TimeSortKey,
): Promise<ListingRequest[]> {
  return queryRows(
    database,
    `SELECT ${REQUEST_COLUMNS}
     FROM listing_requests
     WHERE status = 'pending' AND kind = $1
       AND ($2::timestamptz IS NULL OR (submitted_at, id) > ($2, $3))
     ORDER BY submitted_at, id
     LIMIT ${PAGE_SIZE + 1}`,
    [kind, ...after],
  );
}

export function findListingRequest(
  database: Database,
  requestId: string,
): Promise<ListingRequest | undefined> {
  return queryOptionalRow(
    database,
    `SELECT ${REQUEST_COLUMNS} FROM listing_requests WHERE id = $1`,
    [requestId],
  );
}

export async function updateRequestDecision(
  database: Database,
  requestId: string,
  decision: ListingDecision,
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE listing_requests SET status = $2, rejection_reason = $3 WHERE id = $1',
    [requestId, decision.status, decision.status === 'rejected' ? decision.reason : ''],
  );
}
