import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  BillingStatus,
  Industry,
  Language,
  MemberRole,
  MemberStatus,
} from '@/domain/apiTypes';
import type { CountryCode } from '@/domain/phoneNumbers';

import { defineEntity, syncedColumns } from '../entity';

export const organizations = sqliteTable('organizations', {
  ...syncedColumns,
  name: text().notNull(),
  isOnboarded: integer({ mode: 'boolean' }).notNull(),
  country: text().$type<CountryCode>().notNull(),
  currency: text().notNull(),
  timeZone: text().notNull(),
  industry: text().$type<Industry>().notNull(),
  postalAddress: text().notNull(),
  callingStartMinute: integer().notNull(),
  callingEndMinute: integer().notNull(),
  seatCount: integer().notNull(),
  billingStatus: text().$type<BillingStatus>().notNull(),
  trialEndsAt: text().notNull(),
  salesforceConnected: integer({ mode: 'boolean' }).notNull(),
  cardPaymentsEnabled: integer({ mode: 'boolean' }).notNull(),
});

export const members = sqliteTable('members', {
  ...syncedColumns,
  email: text().notNull(),
  name: text().notNull(),
  role: text().$type<MemberRole>().notNull(),
  status: text().$type<MemberStatus>().notNull(),
  locale: text().$type<Language>().notNull(),
  joinedAt: text(),
});

export type Organization = typeof organizations.$inferSelect;
export type Member = typeof members.$inferSelect;

export const organizationEntity = defineEntity({
  entityName: 'organization',
  table: organizations,
  isRetainedOnReset: true,
});

export const memberEntity = defineEntity({
  entityName: 'member',
  table: members,
  isRetainedOnReset: true,
});
