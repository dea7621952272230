/** How SQLite, Android and iOS each say that storage is full. */
const DISK_FULL =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|ENSCOCOAERRORDOMAIN640|ENSPOSIXERRORDOMAIN28/i;

/** One word, as in `TypeError` or `ENOENT`, which leaves no room for a user's text or figures. */
const KIND = /^[A-Za-z][A-Za-z_]{1,39}\d{0,4}$/;

export function isDiskFull(error: unknown): boolean {
  const { code, message, cause } = Object(error);
  return DISK_FULL.test(`${code} ${message}`) || (!!cause && isDiskFull(cause));
}

/** Names an error and what caused it, without their messages. */
export function kindOfError(error: unknown): string {
  if (isDiskFull(error)) {
    return 'DiskFull';
  }
  const { name, code, failure, kind, cause } = Object(error);
  const words = [name, code, failure, kind].filter(
    word => typeof word === 'string' && KIND.test(word),
  );
  const own = words.join(' ') || 'Unknown';
  return cause ? `${own} < ${kindOfError(cause)}` : own;
}
