// What the codes of PostgreSQL's and SQLite's errors mean.

/** The statement gave way to another transaction, and may well succeed if tried again. */
export const lostLock = ({ code }) => code === "55P03" || code === "40P01";

const UNAVAILABLE = /^(57014|53100|25006|ENOSPC|SQLITE_(BUSY|FULL|IOERR|READONLY).*)$/;

/** No fault of the code: a lock or a statement took too long, or the disk takes no writes. */
export const isUnavailable = (error) => lostLock(error) || UNAVAILABLE.test(error.code);

export const isUniqueViolation = ({ code }) =>
  ["23505", "SQLITE_CONSTRAINT_UNIQUE", "SQLITE_CONSTRAINT_PRIMARYKEY"].includes(code);
