import type { UseQueryResult } from '@tanstack/react-query';

import type { Template } from '@/db/schema';
import { findTemplate, listTemplates } from '@/services/templates';

import { useLocalQuery } from './useLocalQuery';

export function useTemplates(): UseQueryResult<Template[]> {
  return useLocalQuery(['templates'], listTemplates);
}

export function useTemplate(templateId: string | null): UseQueryResult<Template | null> {
  return useLocalQuery(['template', templateId], async (db) =>
    templateId ? findTemplate(db, templateId) : null,
  );
}
