import type { StaffMemberInput } from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  type Database,
} from '../../database/queries';

/** Returns undefined when `staffMemberId` belongs to another organization. */
export function upsertStaffMember(
  database: Database,
  organizationId: string,
  staffMemberId: string,
  { name, title, biography }: StaffMemberInput,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    database,
    `INSERT INTO staff_members (organization_id, id, name, title, biography, sort_index)
     SELECT $1, $2, $3, $4, $5, coalesce(max(sort_index) + 1, 0)
     FROM staff_members WHERE organization_id = $1
     ON CONFLICT (id) DO UPDATE SET name = $3, title = $4, biography = $5
       WHERE staff_members.organization_id = $1
     RETURNING id`,
    [organizationId, staffMemberId, name, title, biography],
  );
}

export async function countStaffMembers(
  database: Database,
  organizationId: string,
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    'SELECT count(*) FROM staff_members WHERE organization_id = $1',
    [organizationId],
  );
  return count;
}

export function lockStaffMember(
  database: Database,
  organizationId: string,
  staffMemberId: string,
): Promise<{ imageId: string | null } | undefined> {
  return queryOptionalRow(
    database,
    `SELECT image_id AS "imageId" FROM staff_members
     WHERE organization_id = $1 AND id = $2
     FOR UPDATE`,
    [organizationId, staffMemberId],
  );
}

export async function updateStaffImage(
  database: Database,
  staffMemberId: string,
  imageId: string | null,
): Promise<void> {
  await executeStatement(database, 'UPDATE staff_members SET image_id = $2 WHERE id = $1', [
    staffMemberId,
    imageId,
  ]);
}

/** Rows that `staffMemberIds` omits move to the end. */
export async function updateStaffOrder(
  database: Database,
  organizationId: string,
  staffMemberIds: string[],
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE staff_members
     SET sort_index = coalesce(array_position($2::uuid[], id), cardinality($2) + 1 + sort_index)
     WHERE organization_id = $1`,
    [organizationId, staffMemberIds],
  );
}

/** Also deletes the photo. */
export async function deleteStaffMember(
  database: Database,
  organizationId: string,
  staffMemberId: string,
): Promise<void> {
  await executeStatement(
    database,
    `WITH deleted AS (
       DELETE FROM staff_members WHERE organization_id = $1 AND id = $2 RETURNING image_id
     )
     DELETE FROM images WHERE id IN (SELECT image_id FROM deleted)`,
    [organizationId, staffMemberId],
  );
}
