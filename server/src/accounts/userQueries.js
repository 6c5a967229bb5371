import sql from 'sql-template-tag';
import { queryFirstRow } from '../database/query.js';
import { endUserSessions } from './sessions.js';

/** Returns the new user's id, or null when `email` or `username` is taken. */
export async function insertUser(database, { email, username, passwordHash, now }) {
  const row = await queryFirstRow(
    database,
    sql`
      INSERT INTO users (email, username, password_hash, created_at)
      VALUES (${email}, ${username}, ${passwordHash}, ${now})
      ON CONFLICT DO NOTHING RETURNING id`,
  );
  return row?.id ?? null;
}

/** `login` is an email address or a username. A username has no "@", so at most one row matches. */
export function findUserByLogin(database, login) {
  return queryFirstRow(
    database,
    sql`
      SELECT id, username, email, password_hash AS "passwordHash",
        passkey_handle AS "passkeyHandle"
      FROM users WHERE email = ${login} OR username = ${login}`,
  );
}

/** Reads a user's own view of their account. Users with equal points share a rank. */
export function findProfile(database, userId) {
  return queryFirstRow(
    database,
    sql`
      SELECT id, username, email, home_postal_code AS "homePostalCode",
        home_lat AS "homeLat", home_lng AS "homeLng", home_locality AS "homeLocality",
        home_country AS "homeCountry", points, role, created_at AS "createdAt",
        banned_at AS "bannedAt",
        (
          SELECT count(*)::integer + 1 FROM users AS others
          WHERE others.points > users.points AND others.banned_at IS NULL
        ) AS rank
      FROM users WHERE id = ${userId}`,
  );
}

export async function updateHomeLocation(database, userId, home) {
  await database.query(sql`
    UPDATE users SET home_country = ${home.homeCountry}, home_postal_code = ${home.homePostalCode},
      home_lat = ${home.homeLat}, home_lng = ${home.homeLng}, home_locality = ${home.homeLocality}
    WHERE id = ${userId}`);
}

/** Serializes one user's sign-ins and credential changes. Returns `{passwordHash}`, or null. */
export function lockUser(transaction, userId) {
  return queryFirstRow(
    transaction,
    sql`SELECT password_hash AS "passwordHash" FROM users WHERE id = ${userId} FOR NO KEY UPDATE`,
  );
}

export async function updateEmail(database, userId, email) {
  await database.query(sql`UPDATE users SET email = ${email} WHERE id = ${userId}`);
}

export async function updatePasswordHash(database, userId, passwordHash) {
  await database.query(sql`UPDATE users SET password_hash = ${passwordHash} WHERE id = ${userId}`);
}

export async function updateRole(database, userId, role) {
  await database.query(sql`UPDATE users SET role = ${role} WHERE id = ${userId}`);
}

/** Also ends the user's sessions. */
export async function banUser(database, userId, now) {
  await database.query(sql`UPDATE users SET banned_at = ${now} WHERE id = ${userId}`);
  await endUserSessions(database, { userId, reason: 'banned', now });
}

export async function unbanUser(database, userId) {
  await database.query(sql`UPDATE users SET banned_at = NULL WHERE id = ${userId}`);
}

/** Foreign keys delete the user's private rows and clear the author of their public ones. */
export async function deleteUser(database, userId) {
  await database.query(sql`DELETE FROM users WHERE id = ${userId}`);
}
