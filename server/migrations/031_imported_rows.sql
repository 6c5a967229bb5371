-- The spreadsheet row that an item came from, so that the row stays known after the item is edited.
CREATE TABLE imported_rows (
  purchase_id bigint PRIMARY KEY REFERENCES collection_items ON DELETE CASCADE,
  cells_hash text NOT NULL,
  identity_hash text NOT NULL
);
