import { eq } from 'drizzle-orm';

import { pendingTexts } from '@/db/schema';
import { AppError } from '@/domain/errors';
import { exceedsSegmentLimit } from '@/domain/sms';
import type { ComposerResult, TextDraft } from '@/gateways/sms';

import type { ServiceContext } from '../context';
import type { Session } from '../session';
import { buildMessageActivity, type MessageTarget, type NamedMessage } from './content';
import { commitAction } from '../sync/action';

// The composer can send the text even if the organization has meanwhile become read-only.
const LOG_OPTIONS = { isAllowedWhenReadOnly: true };

/** Opens the phone's composer, and logs the text unless the user discards it. */
export async function composeText(
  session: Session,
  draft: TextDraft,
  message: NamedMessage,
  target: MessageTarget,
): Promise<ComposerResult> {
  if (exceedsSegmentLimit(draft.body)) {
    throw new AppError('text_too_long', `body.length=${draft.body.length} needs too many segments`);
  }
  const id = session.createId();
  await commitAction(
    session,
    async ({ db, now }) => {
      const activity = { ...buildMessageActivity(message, target, 'textHandedOff'), at: now };
      await db.insert(pendingTexts).values({ id, activity });
    },
    LOG_OPTIONS,
  );

  function finishText(result: ComposerResult): Promise<void> {
    return commitAction(
      session,
      async (action) => {
        await action.db.delete(pendingTexts).where(eq(pendingTexts.id, id));
        const event = result === 'sent' ? 'textSent' : 'textHandedOff';
        if (result !== 'canceled') action.logActivity(buildMessageActivity(message, target, event));
      },
      LOG_OPTIONS,
    );
  }

  const result = await session.gateways.sms.composeText(draft).catch(async (error: unknown) => {
    await finishText('canceled');
    throw error;
  });
  await finishText(result);
  return result;
}

/** Logs the texts whose composer was open when the app was killed. Call it only at start-up. */
export async function logInterruptedTexts(context: ServiceContext): Promise<void> {
  if ((await context.database.db.$count(pendingTexts)) === 0) return;
  await commitAction(
    context,
    async (action) => {
      const texts = await action.db.delete(pendingTexts).returning();
      for (const { activity } of texts) action.logActivity(activity);
    },
    LOG_OPTIONS,
  );
}
