// `database` is the pool or a transaction's client. `statement` comes from sql-template-tag.

export async function queryRows(database, statement) {
  const result = await database.query(statement);
  return result.rows;
}

export async function queryFirstRow(database, statement) {
  const rows = await queryRows(database, statement);
  return rows[0] ?? null;
}
