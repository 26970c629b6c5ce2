/**
 * Every (audience, audience_name, user_id) of the organization $1 at the instant $2. Compose
 * offers, counts and addresses whatever this returns, so a new audience is one more branch.
 * `audience_name` is for audiences that the app cannot name, such as a class.
 */
export const AUDIENCE_MEMBERS_SQL = `
  SELECT 'followers' AS audience, NULL::text AS audience_name, user_id
  FROM follows WHERE organization_id = $1 AND created_at <= $2
  UNION ALL
  SELECT 'school_all', NULL, user_id
  FROM memberships WHERE organization_id = $1 AND role <> 'mosque_admin'
  UNION ALL
  SELECT 'role:' || role, NULL, user_id
  FROM memberships WHERE organization_id = $1`;
