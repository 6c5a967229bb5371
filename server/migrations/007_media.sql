-- A row is inserted before its files are written and deleted after they are removed, so a crash
-- never leaves a file without a row.
CREATE TABLE photos (
  key text PRIMARY KEY,
  uploaded_by bigint REFERENCES users ON DELETE SET NULL,
  uploaded_at timestamptz(3) NOT NULL,
  -- Only unattached and attached photos are served. Released photos await deletion.
  status text NOT NULL DEFAULT 'unattached'
    CHECK (status IN ('unattached', 'attached', 'hidden', 'released'))
);
CREATE INDEX photos_by_uploader ON photos (uploaded_by, status);
CREATE INDEX photos_to_clean_up ON photos (status, uploaded_at)
  WHERE status IN ('unattached', 'released');
