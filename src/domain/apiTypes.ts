import type { components } from './apiSchema.generated';

export type ApiSchemas = components['schemas'];

export type PullResponse = ApiSchemas['PullResponse'];
export type OpBody = ApiSchemas['PushRequest']['ops'][number];
export type OpResult = ApiSchemas['PushResponse']['results'][number];

export type EntityName = OpBody['entity'];
/** A record as the server returns it. */
export type ApiRecord<Name extends EntityName> = NonNullable<PullResponse['records'][Name]>[number];
/** The fields that a client may write. */
export type OpPayload<Name extends EntityName> = Extract<OpBody, { entity: Name }>['payload'];

export type Stage = NonNullable<ApiRecord<'contact'>['stage']>;
export type Outcome = NonNullable<ApiRecord<'contact'>['lastOutcome']>;
export type GeocodePrecision = NonNullable<ApiRecord<'contact'>['geocodePrecision']>;
export type ActivityType = ApiRecord<'activity'>['type'];
export type ActivityMeta = NonNullable<ApiRecord<'activity'>['meta']>;
export type Industry = ApiRecord<'organization'>['industry'];
export type BillingStatus = ApiRecord<'organization'>['billingStatus'];
export type MemberRole = ApiRecord<'member'>['role'];
export type MemberStatus = ApiRecord<'member'>['status'];
export type Language = ApiRecord<'member'>['locale'];
