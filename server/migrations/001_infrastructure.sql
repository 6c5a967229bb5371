-- The columns are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- The Socket.IO adapter stores payloads here that are too large for NOTIFY.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);

-- One row per bundled data set that has been loaded, so that each loads once.
CREATE TABLE loaded_datasets (
  name text PRIMARY KEY
);

-- The server that inserts a minute's row runs that minute's jobs.
CREATE TABLE job_ticks (
  scheduled_at timestamptz PRIMARY KEY
);
