const ZERO_WIDTH_SPACE = '\u200B';

/** Lets a long address wrap before its domain. For display only. */
export function formatEmail(email: string): string {
  return email.replace('@', `${ZERO_WIDTH_SPACE}@`);
}
