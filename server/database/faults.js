import {ApiError} from '../errors.js';

const FULL = /^(SQLITE_FULL|ENOSPC|53100)$/;
const DAMAGED = /^SQLITE_(CORRUPT|NOTADB)/;
// Socket errors, and PostgreSQL's classes for connections and shutdowns.
const UNREACHABLE =
  /^(SQLITE_(BUSY|IOERR|CANTOPEN|READONLY)|ECONN|ETIMEDOUT|EPIPE|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|08|57P|53300|3D000)/;
// node-postgres gives these no code.
const CONNECTION_LOST =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client (has encountered a connection error|was closed))/;
const NUL_IN_TEXT = '22021';

export const isDamagedFile = (error) => DAMAGED.test(error.code);

/** The refusal that explains a storage fault, or null for any other error. */
export function explainStorageFault(error) {
  if (FULL.test(error.code)) {
    return new ApiError(
      507,
      'storage_full',
      "The server's disk is full, so nothing was saved. Try again later.",
    );
  }
  if (isDamagedFile(error)) {
    return new ApiError(
      503,
      'database_damaged',
      "A database on the server is damaged and needs its operator's attention.",
    );
  }
  if (UNREACHABLE.test(error.code) || CONNECTION_LOST.test(error.message)) {
    return new ApiError(
      503,
      'database_unavailable',
      "The server can't reach its database. Try again shortly.",
    );
  }
  if (error.code === NUL_IN_TEXT) {
    return new ApiError(400, 'invalid_request', "Text can't hold a NUL.");
  }
  return null;
}
