import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkCircleOutline, IoLinkOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { toast } from 'sonner';

import type { FinanceReport, OverdueInvoice } from '@/domain/finance';

import { IconButton } from '../components/Button';
import { type Column, DataTable } from '../components/DataTable';
import { Card } from '../components/Page';
import { EmptyState } from '../components/states';
import { useFormat } from '../hooks/useSession';

export function OverdueCard({
  report: { overdueInvoices, overdueCount },
}: {
  report: FinanceReport;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const title = t('finance.overdue');

  function renderCopyButton(url: string): ReactNode {
    const copyLink = (): unknown =>
      navigator.clipboard.writeText(url).then(() => toast.success(t('dashboard.linkCopied')));
    return (
      <IconButton icon={IoLinkOutline} label={t('dashboard.copyPayLink')} onClick={copyLink} />
    );
  }

  const columns: Column<OverdueInvoice>[] = [
    { accessorKey: 'number', header: t('entities.invoice') },
    {
      id: 'customer',
      header: t('stages.client'),
      cell: ({ row }) => (
        <Link to={`/contacts?contact=${row.original.contactId}`}>{row.original.customerName}</Link>
      ),
    },
    {
      id: 'dueAt',
      header: t('dashboard.dueDate'),
      accessorFn: (invoice) => formatDate(invoice.dueAt),
    },
    {
      id: 'balance',
      header: t('finance.outstanding'),
      accessorFn: (invoice) => formatMoney(invoice.balanceMinor),
      meta: { className: 'numeric' },
    },
    {
      id: 'payLink',
      meta: { className: 'compact' },
      cell: ({ row }) =>
        row.original.paymentLinkUrl && renderCopyButton(row.original.paymentLinkUrl),
    },
  ];
  return (
    <Card
      title={title}
      actions={
        overdueCount > overdueInvoices.length && (
          <small>
            {t('dashboard.partialList', {
              shownCount: overdueInvoices.length,
              totalCount: overdueCount,
            })}
          </small>
        )
      }
    >
      {overdueCount > 0 ? (
        <DataTable label={title} columns={columns} data={overdueInvoices} />
      ) : (
        <EmptyState icon={IoCheckmarkCircleOutline} hue="green" message={t('finance.noOverdue')} />
      )}
    </Card>
  );
}
