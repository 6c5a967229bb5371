import sql from 'sql-template-tag';

/** Makes `registration` the session's only device. A phone that changes account moves with it. */
export async function registerDevice(database, { userId, sessionId, registration }) {
  const address = registration.token ?? registration.subscription.endpoint;
  await database.query(sql`
    DELETE FROM devices
    WHERE (session_id = ${sessionId} AND address <> ${address})
      OR (address = ${address} AND user_id <> ${userId})`);
  await database.query(sql`
    INSERT INTO devices (user_id, session_id, address, registration)
    VALUES (${userId}, ${sessionId}, ${address}, ${registration})
    ON CONFLICT (address) DO UPDATE
    SET session_id = excluded.session_id, registration = excluded.registration
    WHERE devices.user_id = excluded.user_id`);
}

export async function deleteDevice(database, deviceId) {
  await database.query(sql`DELETE FROM devices WHERE id = ${deviceId}`);
}
