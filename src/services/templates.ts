import { eq, sql } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { type Template, templateEntity, templates } from '@/db/schema';
import { pickChangedFields } from '@/domain/collections';
import { AppError } from '@/domain/errors';
import type { Attachment } from '@/domain/media';
import type { TemplateFormValues } from '@/domain/messageForms';
import type { Channel } from '@/domain/messages';

import type { ServiceContext } from './context';
import { addMediaAsset } from './media';
import { findMediaAsset } from './mediaQueries';
import { commitAction } from './sync/action';

/** A negative `limit` returns every template. */
export function listTemplates(db: Db, channel?: Channel, limit = -1): Promise<Template[]> {
  return db
    .select()
    .from(templates)
    .where(channel && eq(templates.channel, channel))
    .orderBy(sql`${templates.name} COLLATE NOCASE`)
    .limit(limit);
}

export async function countTemplates(db: Db, channel?: Channel): Promise<number> {
  return db.$count(templates, channel && eq(templates.channel, channel));
}

export async function findTemplate(db: Db, templateId: string): Promise<Template | null> {
  return (await db.select().from(templates).where(eq(templates.id, templateId)).get()) ?? null;
}

export type TemplateWithAttachment = Template & { attachment: Attachment | null };

export async function findTemplateWithAttachment(
  db: Db,
  templateId: string,
): Promise<TemplateWithAttachment | null> {
  const template = await findTemplate(db, templateId);
  const attachment = template?.mediaId ? await findMediaAsset(db, template.mediaId) : null;
  return template && { ...template, attachment };
}

export async function getTemplate(db: Db, templateId: string): Promise<Template> {
  const template = await findTemplate(db, templateId);
  if (!template) throw new AppError('template_not_found', `templateId=${templateId} was not found`);
  return template;
}

export function createTemplate(
  context: ServiceContext,
  values: TemplateFormValues,
): Promise<string> {
  return commitAction(context, async (action) => {
    if (values.attachment) await addMediaAsset(action, values.attachment, null);
    const templateId = action.createRecord(templateEntity, buildFields(values));
    action.logActivity({ type: 'create', meta: { event: 'templateCreated', label: values.name } });
    return templateId;
  });
}

/** Writes only what differs from `openedTemplate`, which preserves edits that synced in since. */
export function updateTemplate(
  context: ServiceContext,
  openedTemplate: Template,
  values: TemplateFormValues,
): Promise<void> {
  return commitAction(context, async (action) => {
    const template = await getTemplate(action.db, openedTemplate.id);
    if (values.attachment) await addMediaAsset(action, values.attachment, null);
    const fields = pickChangedFields(openedTemplate, buildFields(values));
    if (action.updateRecord(templateEntity, template, fields).length === 0) return;
    action.logActivity({ type: 'edit', meta: { event: 'templateEdited', label: values.name } });
  });
}

export function deleteTemplate(context: ServiceContext, templateId: string): Promise<void> {
  return commitAction(context, async (action) => {
    const template = await getTemplate(action.db, templateId);
    action.deleteRecord(templateEntity, template);
    action.logActivity({
      type: 'delete',
      meta: { event: 'templateDeleted', label: template.name },
    });
  });
}

function buildFields({
  name,
  channel,
  subject,
  body,
  attachment,
}: TemplateFormValues): Omit<Template, 'id' | 'updatedAt' | 'createdBy'> {
  const mediaId = attachment?.id ?? null;
  return { name, channel, body, mediaId, subject: channel === 'email' ? subject : null };
}
