import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isCallable } from '@/domain/phoneNumbers';
import { useCampaignCall } from '@/hooks/useCampaignCall';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSendTemplate } from '@/hooks/useMessages';
import type { DialerView } from '@/services/dialer';
import { cancelCountdown } from '@/stores/call';

import { Button, Screen, ScreenScroll } from '../common';
import { CallControls } from './CallControls';
import { CallingHoursSheet } from './CallingHoursSheet';
import { ContactBriefing } from './ContactBriefing';
import { DialerActions } from './DialerActions';
import { DialerContactCard } from './DialerContactCard';
import { DialerHeader } from './DialerHeader';
import { EndOfQueue } from './EndOfQueue';
import { LastCallPanel } from './LastCallPanel';
import { SendTemplateSheet } from '../messages/SendTemplateSheet';

export function Dialer({ view }: { view: DialerView }): ReactNode {
  const { campaign, contact, pendingCall, lastCall } = view;
  const campaignId = campaign.id;
  const { t } = useTranslation();
  const campaignCall = useCampaignCall(campaignId);
  const sendTemplate = useSendTemplate();
  const templateSheet = useDisclosure();
  const [selectedPhone, setSelectedPhone] = useState('');
  const phones = contact?.phones.filter(isCallable) ?? [];
  const phoneIndex = Math.max(phones.indexOf(selectedPhone), 0);
  const phone =
    pendingCall?.campaignId === campaignId ? pendingCall.phone : (phones[phoneIndex] ?? '');

  function openTemplateSheet(): void {
    cancelCountdown();
    templateSheet.open();
  }

  const header = (
    <DialerHeader view={view}>
      {contact && <DialerContactCard contact={contact} phone={phone} />}
    </DialerHeader>
  );
  const footer = (
    <>
      {lastCall && (
        <LastCallPanel
          lastCall={lastCall}
          onSend={({ id: templateId }) =>
            sendTemplate.run({ templateId, contactId: lastCall.contact.id, campaignId })
          }
          onRetry={(retryPhone) =>
            campaignCall.placeCall({
              contactId: lastCall.contact.id,
              phone: retryPhone,
              isRetry: true,
            })
          }
        />
      )}
      <CallControls
        view={view}
        isSending={sendTemplate.isPending}
        onCall={() => contact && campaignCall.placeCall({ contactId: contact.id, phone })}
      />
      {!contact && !pendingCall && <Button label={t('common.done')} onPress={router.back} />}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScreenScroll key={contact?.id}>
        {contact ? (
          <>
            <DialerActions
              view={view}
              contactId={contact.id}
              hasOtherNumber={phones.length > 1}
              onSendTemplate={openTemplateSheet}
              onNextNumber={() => setSelectedPhone(phones[phoneIndex + 1] ?? '')}
            />
            <ContactBriefing
              contact={contact}
              script={campaign.callScript}
              history={view.history}
            />
          </>
        ) : (
          <EndOfQueue view={view} />
        )}
      </ScreenScroll>
      {contact && (
        <SendTemplateSheet
          contactId={contact.id}
          campaignId={campaignId}
          isOpen={templateSheet.isOpen}
          onClose={templateSheet.close}
        />
      )}
      <CallingHoursSheet
        campaign={campaign}
        isOpen={campaignCall.refusedRequest !== null}
        onChoose={campaignCall.answerHoursPrompt}
        onClose={campaignCall.closeHoursPrompt}
      />
    </Screen>
  );
}
