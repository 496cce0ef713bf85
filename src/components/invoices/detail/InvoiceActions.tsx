import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getBalanceMinor } from '@/domain/invoices';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSharePayLink } from '@/hooks/useInvoices';
import { useAccount } from '@/hooks/useSession';
import { previewInvoice } from '@/services/invoicePdf';
import { deleteInvoice, voidInvoice } from '@/services/invoices';

import type { InvoicePartProps } from './InvoiceOverview';
import { Button, ConfirmDialog, type Tile, TileGrid } from '../../common';

export function InvoiceActions({ invoice }: InvoicePartProps): ReactNode {
  const { t } = useTranslation();
  const { id, issuedAt } = invoice;
  const preview = useAction(previewInvoice);
  const sharePayLink = useSharePayLink();
  const candidates: (Tile | false)[] = [
    {
      label: t('invoices.previewPdf'),
      icon: preview.isPending ? 'hourglass-outline' : 'eye-outline',
      hue: 'violet',
      onPress: () => preview.run(id),
    },
    issuedAt === null && {
      label: t('common.edit'),
      icon: 'create-outline',
      hue: 'blue',
      onPress: () => router.push(`/invoices/${id}/edit`),
    },
    issuedAt !== null &&
      getBalanceMinor(invoice) > 0 && {
        label: t('invoices.sharePayLink'),
        icon: 'link',
        hue: 'blue',
        onPress: () => sharePayLink.run(id),
      },
    {
      label: t('invoices.duplicate'),
      icon: 'copy-outline',
      hue: 'cyan',
      onPress: () => router.push(`/invoices/new?sourceId=${id}`),
    },
  ];
  const tiles = candidates.filter((tile) => tile !== false);
  return <TileGrid tiles={tiles} maxColumnCount={tiles.length} />;
}

/** Deletes a draft, or voids an invoice without payments. */
export function CancelInvoiceButton({ invoice }: InvoicePartProps): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const dialog = useDisclosure();
  const kind = invoice.issuedAt ? 'void' : 'delete';
  const actions = {
    void: useAction(voidInvoice, { successMessage: t('activityEvents.invoiceVoided') }),
    delete: useAction(deleteInvoice, {
      successMessage: t('activityEvents.invoiceDeleted'),
      onSuccess: router.back,
    }),
  };
  if (invoice.voidedAt || invoice.paidMinor !== 0) return null;
  return (
    <>
      <Button
        variant="dangerLink"
        label={t(`invoices.${kind}`)}
        isDisabled={isReadOnly}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        title={t(`invoices.${kind}Title`)}
        message={t(`invoices.${kind}Message`)}
        confirmLabel={t(kind === 'void' ? 'invoices.confirmVoid' : 'common.delete')}
        onConfirm={() => actions[kind].run(invoice.id)}
        onClose={dialog.close}
      />
    </>
  );
}
