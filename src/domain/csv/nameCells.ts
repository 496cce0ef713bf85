import { getFieldValues, type MappedColumn } from './fields';
import { isFamilyNameFirst } from '../names';

export interface PersonName {
  firstName: string;
  lastName: string;
}

const HONORIFIC_PATTERN = /^(?:mr|mrs|ms|miss|dr|dra|prof|sr|sra|mme|herr|frau|sig|dott)\.?$/i;
const SUFFIX_PATTERN = /^(?:jr|sr|ii|iii|iv|md|ph\.?d|dds|cpa|esq|inc|llc|ltd)\.?$/i;
const PARTICLE_PATTERN = /^(?:van|von|de[lnr]?|della|d[aiou]|d[ao]s|l[ae]|al|el|bin|ibn|st\.)$/i;

/** Reads the first and last name columns. A full-name column supplies what they lack. */
export function readName(row: string[], columns: MappedColumn[]): PersonName {
  const firstName = [...new Set(getFieldValues(row, columns, 'firstName'))].join(' ');
  const lastName = getFieldValues(row, columns, 'lastName').join(' ');
  const [fullName = ''] = getFieldValues(row, columns, 'fullName');
  if (!firstName && !lastName) return splitFullName(fullName);
  if (!lastName && fullName.startsWith(`${firstName} `)) {
    return { firstName, lastName: fullName.slice(firstName.length).trim() };
  }
  if (!firstName && fullName.endsWith(` ${lastName}`)) {
    return { firstName: fullName.slice(0, -lastName.length).trim(), lastName };
  }
  return { firstName, lastName };
}

function splitFullName(fullName: string): PersonName {
  const [beforeComma = '', ...afterComma] = fullName.split(',').map((part) => part.trim());
  if (afterComma[0] && !SUFFIX_PATTERN.test(afterComma[0])) {
    return { firstName: afterComma.join(' ').trim(), lastName: beforeComma };
  }
  const words = fullName.split(/\s+/);
  if (words.length > 2 && HONORIFIC_PATTERN.test(words[0] ?? '')) words.shift();
  if (words.length === 1) return { firstName: fullName, lastName: '' };
  if (isFamilyNameFirst(fullName)) {
    return { firstName: words.slice(1).join(' '), lastName: words[0] ?? '' };
  }
  const splitIndex = findLastNameIndex(words);
  return {
    firstName: words.slice(0, splitIndex).join(' '),
    lastName: words.slice(splitIndex).join(' '),
  };
}

function findLastNameIndex(words: string[]): number {
  const particleIndex = words.findIndex((word, index) => index > 0 && PARTICLE_PATTERN.test(word));
  if (particleIndex > 0) return particleIndex;
  const hasSuffix = words.length > 2 && SUFFIX_PATTERN.test(words.at(-1) ?? '');
  return words.length - (hasSuffix ? 2 : 1);
}
