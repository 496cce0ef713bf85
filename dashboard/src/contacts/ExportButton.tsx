import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDownloadOutline } from 'react-icons/io5';
import { toast } from 'sonner';

import { type ExportedContact, formatContactsCsv } from '@/domain/csv/export';
import { formatCalendarDate } from '@/domain/periods';
import { translateError } from '@/i18n/messages';

import type { ContactFilter } from './useContactQuery';
import { api } from '../api/client';
import { buildActivityOp, pushOps } from '../api/ops';
import { Button } from '../components/Button';
import { downloadCsv } from '../downloadCsv';
import { useSession } from '../hooks/useSession';

export function ExportButton({ filter }: { filter: ContactFilter }): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useSession();

  async function exportContacts(): Promise<void> {
    const { contacts } = await api.request('get', '/contacts/export', { query: filter });
    downloadCsv(
      [t('tabs.contacts'), formatCalendarDate(new Date())],
      formatContactsCsv(contacts as ExportedContact[]),
    );
    if (!isReadOnly)
      await pushOps([buildActivityOp({ type: 'export', meta: { event: 'csvExported' } })]);
  }

  const contactExport = useMutation({
    mutationFn: exportContacts,
    onError: (error) => toast.error(translateError(t, error)),
  });
  return (
    <Button
      icon={IoDownloadOutline}
      disabled={contactExport.isPending}
      onClick={() => contactExport.mutate()}
    >
      {t('csvExport.title')}
    </Button>
  );
}
