import type { UseQueryResult } from '@tanstack/react-query';

import type { Template } from '@/db/schema';
import type { Channel } from '@/domain/messages';
import { listTemplates } from '@/services/templates';

import { useLocalQuery } from './useLocalQuery';

export function useTemplates(channel?: Channel): UseQueryResult<Template[]> {
  return useLocalQuery(['templates', channel], (db) => listTemplates(db, channel), {
    keepsPreviousData: true,
  });
}
