const DISK_FULL_CODES = ["ENOSPC", "EDQUOT", "SQLITE_FULL", "SQLITE_IOERR_SHMSIZE", "53100"];

/** sharp's errors have no code, only the system's wording. */
export function isDiskFull({ code = "", message }: NodeJS.ErrnoException): boolean {
  return DISK_FULL_CODES.includes(code) || /no space left|quota exceeded/i.test(message);
}

// The network's codes, then PostgreSQL's for a lost, refused or ended connection, then SQLite's.
const UNREACHABLE_CODE =
  /^(ECONN|ETIMEDOUT|EPIPE|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|0800|57P0|53300|25P03|SQLITE_BUSY)/;
// The pg driver's own errors have no code.
const UNREACHABLE_WORDING = /^(Connection terminated|timeout exceeded when)|is not queryable$/;

export function isDatabaseUnreachable({
  code = "",
  syscall,
  message,
}: NodeJS.ErrnoException): boolean {
  return syscall === "connect" || UNREACHABLE_CODE.test(code) || UNREACHABLE_WORDING.test(message);
}
