import { eq, sql } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { type Template, templateEntity, templates } from '@/db/schema';
import { AppError } from '@/domain/errors';
import type { Channel } from '@/domain/messages';

import type { ServiceContext } from './context';
import { commitAction } from './sync/action';

export type TemplateFields = Pick<Template, 'name' | 'channel' | 'subject' | 'body' | 'mediaId'>;

export function listTemplates(db: Db, channel?: Channel): Promise<Template[]> {
  return db
    .select()
    .from(templates)
    .where(channel && eq(templates.channel, channel))
    .orderBy(sql`${templates.name} COLLATE NOCASE`);
}

export async function findTemplate(db: Db, templateId: string): Promise<Template | null> {
  return (await db.select().from(templates).where(eq(templates.id, templateId)).get()) ?? null;
}

export async function getTemplate(db: Db, templateId: string): Promise<Template> {
  const template = await findTemplate(db, templateId);
  if (!template) throw new AppError('template_not_found', `templateId=${templateId} was not found`);
  return template;
}

export function createTemplate(context: ServiceContext, fields: TemplateFields): Promise<string> {
  return commitAction(context, (action) => {
    action.logActivity({ type: 'create', meta: { event: 'templateCreated', label: fields.name } });
    return action.createRecord(templateEntity, fields);
  });
}

export function updateTemplate(
  context: ServiceContext,
  templateId: string,
  fields: Partial<TemplateFields>,
): Promise<void> {
  return commitAction(context, async (action) => {
    const template = await getTemplate(action.db, templateId);
    if (action.updateRecord(templateEntity, template, fields).length === 0) return;
    const label = fields.name ?? template.name;
    action.logActivity({ type: 'edit', meta: { event: 'templateEdited', label } });
  });
}

export function deleteTemplate(context: ServiceContext, templateId: string): Promise<void> {
  return commitAction(context, async (action) => {
    const template = await getTemplate(action.db, templateId);
    action.deleteRecord(templateEntity, template);
    action.logActivity({ type: 'delete', meta: { event: 'templateDeleted', label: template.name } });
  });
}
