// SQLSTATE classes 08, 53 and 57, deadlocks, and socket errors.
const TRANSIENT_CODE = /^(08|53|57|40P01|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)/;
// The pg client raises these without a code.
const TRANSIENT_MESSAGE = /^Connection terminated|when trying to connect$|is not queryable$/;

export function isUniqueViolation(error) {
  return error.code === '23505';
}

export function isForeignKeyViolation(error) {
  return error.code === '23503';
}

/** True when the same request is likely to succeed once the database is available again. */
export function isTransientDatabaseError(error) {
  return (
    error.syscall === 'connect' ||
    TRANSIENT_CODE.test(error.code) ||
    TRANSIENT_MESSAGE.test(error.message)
  );
}
