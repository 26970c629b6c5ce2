/** The (class_id, user_id) of active students, their parents, and class and subject teachers. */
const CLASS_MEMBERS_SQL = `
  SELECT class_id, user_id
  FROM student_links
  JOIN students ON students.id = student_id
  JOIN sections ON sections.id = section_id
  WHERE student_links.organization_id = $1 AND students.status = 'active'
  UNION ALL
  SELECT class_id, class_teacher_id FROM sections WHERE organization_id = $1 AND NOT is_archived
  UNION ALL
  SELECT class_id, teacher_id FROM subjects WHERE organization_id = $1 AND NOT is_archived`;

/** Leaves out families whose students have all left. They keep their role to read past records. */
const CURRENT_MEMBERS_SQL = `
  SELECT role, user_id FROM memberships WHERE organization_id = $1
  EXCEPT
  SELECT role, user_id FROM student_links JOIN students ON students.id = student_id
  WHERE student_links.organization_id = $1
  GROUP BY role, user_id HAVING every(students.status <> 'active')`;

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
  FROM (${CURRENT_MEMBERS_SQL}) AS members WHERE role <> 'mosque_admin'
  UNION ALL
  SELECT 'role:' || role, NULL, user_id
  FROM (${CURRENT_MEMBERS_SQL}) AS members
  UNION ALL
  SELECT 'class:' || classes.id, classes.name, user_id
  FROM classes JOIN (${CLASS_MEMBERS_SQL}) AS class_members ON class_id = classes.id
  WHERE organization_id = $1 AND NOT is_archived AND user_id IS NOT NULL`;
