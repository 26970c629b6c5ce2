CREATE TABLE timetable_imports (
  id uuid PRIMARY KEY,
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  file_name text NOT NULL,
  published_at timestamptz NOT NULL
);
CREATE INDEX ON timetable_imports (organization_id, sequence_number);

-- What undoing an import needs. Both JSON columns hold an EnteredPrayerDay.
CREATE TABLE timetable_import_days (
  import_id uuid NOT NULL REFERENCES timetable_imports ON DELETE CASCADE,
  date date NOT NULL,
  imported_day json NOT NULL,
  -- Null when the date was calculated before the import.
  previous_day json,
  PRIMARY KEY (import_id, date)
);
