import { Tabs } from 'radix-ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoSwapHorizontalOutline } from 'react-icons/io5';

import { STAGE_HUES } from '@/theme/hues';

import { AssignDialog } from './AssignDialog';
import { ContactForm } from './ContactForm';
import { ContactTimeline } from './ContactTimeline';
import type { ContactRow } from './useContactQuery';
import { api } from '../api/client';
import { useApiQuery } from '../api/queries';
import { Pill } from '../components/badges';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { QueryView } from '../components/states';
import { useFormat } from '../hooks/useSession';

export function ContactPanel({
  contactId,
  onClose,
}: {
  contactId: string;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatContactName } = useFormat();
  const query = useApiQuery(
    ['contact', contactId],
    async () =>
      (await api.request('get', '/contacts/{contact_id}', {
        path: { contact_id: contactId },
      })) as ContactRow,
  );
  return (
    <Dialog
      variant="side-panel"
      title={query.data ? formatContactName(query.data) : t('stages.contact')}
      description={[query.data?.company, query.data?.city].filter(Boolean).join(' · ')}
      onClose={onClose}
    >
      <QueryView query={query}>{(contact) => <PanelContent contact={contact} />}</QueryView>
    </Dialog>
  );
}

function PanelContent({ contact }: { contact: ContactRow }): ReactNode {
  const { t, i18n } = useTranslation();
  const { formatMemberName } = useFormat();
  const [isAssigning, setIsAssigning] = useState(false);
  return (
    <>
      <div className="row wrap">
        <Pill hue={STAGE_HUES[contact.stage]} label={t(`stages.${contact.stage}`)} />
        {contact.isBlocked && <Pill hue="red" label={t('contacts.doNotCall')} />}
        <span className="fill" />
        <Button
          icon={IoSwapHorizontalOutline}
          title={t('contacts.assign')}
          onClick={() => setIsAssigning(true)}
        >
          {formatMemberName(contact.ownerId)}
        </Button>
      </div>
      <Tabs.Root defaultValue="timeline" dir={i18n.dir()} className="stack">
        <Tabs.List className="tabs">
          <Tabs.Trigger value="timeline">{t('timeline.title')}</Tabs.Trigger>
          <Tabs.Trigger value="details">{t('contacts.details')}</Tabs.Trigger>
        </Tabs.List>
        <Tabs.Content value="timeline" className="tab-panel stack">
          <ContactTimeline contactId={contact.id} />
        </Tabs.Content>
        {/* forceMount keeps unsaved input when the other tab is shown. */}
        <Tabs.Content value="details" className="tab-panel" forceMount>
          <ContactForm contact={contact} />
        </Tabs.Content>
      </Tabs.Root>
      {isAssigning && (
        <AssignDialog contactIds={[contact.id]} onClose={() => setIsAssigning(false)} />
      )}
    </>
  );
}
