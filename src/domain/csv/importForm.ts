import * as z from 'zod/mini';

import { STAGES } from '../contacts';
import { shortTextSchema } from '../validation';

/** The `listId` that stands for a list to be created with `listName`. */
export const NEW_LIST_ID = 'new';

export const importDestinationSchema = z
  .object({ stage: z.enum(STAGES), listId: z.nullable(z.string()), listName: shortTextSchema })
  .check(
    z.refine((values) => values.listId !== NEW_LIST_ID || values.listName, {
      path: ['listName'],
      error: 'validation.required',
    }),
  );

export type ImportDestination = z.infer<typeof importDestinationSchema>;
