// Classes 08, 53 and 57, a deadlock, and a write to a database that a failover made read-only.
const TRANSIENT_SQLSTATE = /^(08|53|57|40P01|25006)/;
const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EHOSTUNREACH', 'EPIPE', 'ETIMEDOUT'];
const CONNECTION_SYSCALLS = ['connect', 'getaddrinfo'];
// The pg client raises these without a code.
const TRANSIENT_MESSAGE = /^Connection terminated|when trying to connect$|is not queryable$/;

export function isForeignKeyViolation(error) {
  return error.code === '23503';
}

/** True when the same request is likely to succeed once the database is available again. */
export function isTransientDatabaseError(error) {
  return (
    CONNECTION_SYSCALLS.includes(error.syscall) ||
    SOCKET_ERROR_CODES.includes(error.code) ||
    TRANSIENT_SQLSTATE.test(error.code) ||
    TRANSIENT_MESSAGE.test(error.message)
  );
}
