import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/domain/errors';
import { deferOutsideHours, logHoursOverride } from '@/services/callingHours';
import type { CallRequest } from '@/services/calls';
import type { Session } from '@/services/session';

import { showToast } from './toast';
import { useAction } from './useAction';
import { runCall } from './useCalls';

export type HoursChoice = 'defer' | 'callAnyway';

export interface CampaignCall {
  /** The call that was refused for calling hours, until the rep answers the prompt. */
  refusedRequest: CallRequest | null;
  placeCall(request: CallRequest): void;
  answerHoursPrompt(choice: HoursChoice): void;
  closeHoursPrompt(): void;
}

/** Places a campaign's calls. The answer about calling hours holds until the dialer unmounts. */
export function useCampaignCall(campaignId: string): CampaignCall {
  const { t } = useTranslation();
  const hoursChoice = useRef<HoursChoice>(null);
  const [refusedRequest, setRefusedRequest] = useState<CallRequest | null>(null);

  async function deferOrPrompt(session: Session, request: CallRequest): Promise<void> {
    const count =
      hoursChoice.current === 'defer' ? await deferOutsideHours(session, campaignId) : 0;
    if (count > 0) showToast('info', t('callingHours.deferred', { count }));
    else setRefusedRequest(request);
  }

  async function callContact(session: Session, request: CallRequest): Promise<void> {
    const isAllowedOutsideHours = hoursChoice.current === 'callAnyway';
    try {
      await runCall(session, { ...request, campaignId, isAllowedOutsideHours });
    } catch (error) {
      if (getErrorCode(error) !== 'outside_calling_hours') throw error;
      await deferOrPrompt(session, request);
    }
  }

  async function applyHoursChoice(session: Session, choice: HoursChoice): Promise<void> {
    if (!refusedRequest) return;
    setRefusedRequest(null);
    if (choice === 'callAnyway') await logHoursOverride(session, campaignId);
    hoursChoice.current = choice;
    await (choice === 'defer' ? deferOrPrompt : callContact)(session, refusedRequest);
  }

  return {
    refusedRequest,
    placeCall: useAction(callContact).run,
    answerHoursPrompt: useAction(applyHoursChoice).run,
    closeHoursPrompt: () => setRefusedRequest(null),
  };
}
