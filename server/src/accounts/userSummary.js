import sql from 'sql-template-tag';

/** Returns the SQL for the public `{id, username}` of a user, which is NULL after deletion. */
export function buildUserSummary(userIdExpression) {
  return sql`(
    SELECT json_build_object('id', summarized.id::text, 'username', summarized.username)
    FROM users AS summarized WHERE summarized.id = ${userIdExpression}
  )`;
}
