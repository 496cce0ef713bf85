// Kana, Han and Hangul.
const FAMILY_NAME_FIRST_PATTERN = /^[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;

export function isFamilyNameFirst(name: string): boolean {
  return FAMILY_NAME_FIRST_PATTERN.test(name);
}

/** Returns the first letters of the first and last words, or '' for a name without letters. */
export function getInitials(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

export function getGivenName(fullName: string): string {
  return fullName.trim().split(/\s+/)[0] ?? '';
}

/** An invited member has no name until their first sign-in. */
export function getMemberName(member: { name: string; email: string }): string {
  return member.name || member.email;
}
