import * as z from 'zod/mini';

import type { ApiRecord } from './apiTypes';
import { OUTCOMES, STAGES } from './contacts';
import { requiredTextSchema } from './validation';

export type ListKind = ApiRecord<'contactList'>['kind'];
export type ListCriteria = NonNullable<ApiRecord<'contactList'>['criteria']>;

export const LIST_KINDS = ['dynamic', 'static'] as const satisfies ListKind[];
export const NOT_CALLED = 'not_called';
export const OUTCOME_CRITERIA = [NOT_CALLED, ...OUTCOMES] as const;

export const EMPTY_CRITERIA: ListCriteria = {
  stages: [],
  tags: [],
  cities: [],
  outcomes: [],
  ownerIds: [],
  createdAfter: null,
};

const valueCountCheck = z.maxLength(100, 'validation.tooManyChoices');

export const listFormSchema = z.object({
  name: requiredTextSchema,
  kind: z.enum(LIST_KINDS),
  criteria: z.object({
    stages: z.array(z.enum(STAGES)),
    tags: z.array(z.string()).check(valueCountCheck),
    cities: z.array(z.string()).check(valueCountCheck),
    outcomes: z.array(z.enum(OUTCOME_CRITERIA)),
    ownerIds: z.array(z.string()).check(valueCountCheck),
    createdAfter: z.nullable(z.iso.date()),
  }),
});

export type ListFormValues = z.infer<typeof listFormSchema>;
