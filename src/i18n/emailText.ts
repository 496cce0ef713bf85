const ZERO_WIDTH_SPACE = '\u200B';
const LONG_DOMAIN_PATTERN = /(@.{16,})\./;

/** Lets an address wrap before its domain, and a long domain at its last dot. For display only. */
export function formatEmail(email: string): string {
  return email
    .replace(LONG_DOMAIN_PATTERN, `$1${ZERO_WIDTH_SPACE}.`)
    .replace('@', `${ZERO_WIDTH_SPACE}@`);
}
