-- One row. Its id names the marker file by which a server recognizes this database's MEDIA_DIR.
CREATE TABLE media_directory (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  is_marked boolean NOT NULL DEFAULT false
);
INSERT INTO media_directory DEFAULT VALUES;
