-- The status counts of each register, so that a yearly dashboard reads one row per register and not
-- one per student. Only the triggers below write it. A deleted register leaves a row of zeros.
CREATE TABLE register_counts (
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  date date NOT NULL,
  section_id uuid NOT NULL,
  subject_id uuid,
  present integer NOT NULL,
  absent integer NOT NULL,
  late integer NOT NULL,
  excused integer NOT NULL,
  UNIQUE NULLS NOT DISTINCT (organization_id, date, section_id, subject_id)
);

-- The argument is 1 to add changed_rows to the counts, and -1 to subtract them.
CREATE FUNCTION update_register_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  factor CONSTANT integer := TG_ARGV[0];
BEGIN
  INSERT INTO register_counts AS stored
    (organization_id, date, section_id, subject_id, present, absent, late, excused)
  SELECT organization_id, date, section_id, subject_id,
         factor * count(*) FILTER (WHERE status = 'present'),
         factor * count(*) FILTER (WHERE status = 'absent'),
         factor * count(*) FILTER (WHERE status = 'late'),
         factor * count(*) FILTER (WHERE status = 'excused')
  FROM changed_rows
  GROUP BY organization_id, date, section_id, subject_id
  -- False while the deletion of an organization cascades to its attendance.
  HAVING EXISTS (SELECT FROM organizations WHERE id = changed_rows.organization_id)
  ON CONFLICT (organization_id, date, section_id, subject_id) DO UPDATE
  SET present = stored.present + excluded.present,
      absent = stored.absent + excluded.absent,
      late = stored.late + excluded.late,
      excused = stored.excused + excluded.excused;
  RETURN NULL;
END
$$;

CREATE TRIGGER add_inserted_rows AFTER INSERT ON attendance
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION update_register_counts('1');
CREATE TRIGGER add_updated_rows AFTER UPDATE ON attendance
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION update_register_counts('1');
CREATE TRIGGER subtract_replaced_rows AFTER UPDATE ON attendance
  REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION update_register_counts('-1');
CREATE TRIGGER subtract_deleted_rows AFTER DELETE ON attendance
  REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION update_register_counts('-1');
