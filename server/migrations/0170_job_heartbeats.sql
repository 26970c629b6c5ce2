-- A worker refreshes the row of each job that it is running. See jobs/jobHeartbeats.ts.
CREATE TABLE job_heartbeats (
  job_id bigint PRIMARY KEY,
  recorded_at timestamptz NOT NULL
);
