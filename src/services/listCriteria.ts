import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { and, count, gte, inArray, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { contacts, organizations } from '@/db/schema';
import { buildMatchKey, buildTagKey, removeSpellingVariants } from '@/domain/contacts';
import { type ListCriteria, NOT_CALLED } from '@/domain/lists';
import { resolveTimeZone } from '@/domain/timeZones';

/** Builds a condition on `contacts`. It reads only the columns of the `contactsByCriteria` index. */
export async function buildCriteriaFilter(db: Db, criteria: ListCriteria): Promise<SQL> {
  const { stages, tags, cities, outcomes, ownerIds, createdAfter } = criteria;
  const filter = and(
    matchCriterion(contacts.stage, stages),
    matchCriterion(contacts.cityKey, cities.map(buildMatchKey)),
    matchCriterion(sql`coalesce(${contacts.lastOutcome}, ${NOT_CALLED})`, outcomes),
    matchCriterion(contacts.ownerId, ownerIds),
    or(...tags.map((tag) => sql`instr(${contacts.tagKeys}, ${buildTagKey(tag)})`)),
    createdAfter ? gte(contacts.createdAt, await getNextMidnight(db, createdAfter)) : undefined,
  );
  return filter ?? sql`TRUE`;
}

export async function countMatchingContacts(db: Db, criteria: ListCriteria): Promise<number> {
  return countContacts(db, await buildCriteriaFilter(db, criteria));
}

export async function countContacts(db: Db, filter: SQL): Promise<number> {
  const [row] = await db.select({ contactCount: count() }).from(contacts).where(filter);
  return row?.contactCount ?? 0;
}

/** Lists the tags in use, most frequent first. */
export async function listTags(db: Db): Promise<string[]> {
  const rows = await db.values<[string]>(
    sql`SELECT tag.value FROM ${contacts}, json_each(${contacts.tags}) AS tag
        GROUP BY 1 ORDER BY count(*) DESC, 1`,
  );
  return removeSpellingVariants(rows.flat());
}

/** Lists the cities in use, most frequent first. */
export async function listCities(db: Db): Promise<string[]> {
  const rows = await db.values<[string]>(
    sql`SELECT ${contacts.city} FROM ${contacts} WHERE ${contacts.city} IS NOT NULL
        GROUP BY 1 ORDER BY count(*) DESC, 1`,
  );
  return removeSpellingVariants(rows.flat());
}

/** An empty criterion matches every contact. */
function matchCriterion(column: SQLWrapper, values: string[]): SQL | undefined {
  return values.length > 0 ? inArray(column, values) : undefined;
}

/** Returns the end of `calendarDate` in the organization's time zone, so all phones agree. */
async function getNextMidnight(db: Db, calendarDate: string): Promise<string> {
  const [organization] = await db.select({ timeZone: organizations.timeZone }).from(organizations);
  const timeZone = resolveTimeZone(organization?.timeZone ?? 'UTC');
  const midnight = parseISO(calendarDate, { in: tz(timeZone) });
  return new Date(addDays(midnight, 1).getTime()).toISOString();
}
