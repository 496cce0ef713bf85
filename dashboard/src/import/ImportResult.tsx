import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDownloadOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import { formatRejectedRowsCsv, type RejectedRow, type RejectionReason } from '@/domain/csv/report';

import type { ImportOutcome } from './importContacts';
import { Pill } from '../components/badges';
import { Button } from '../components/Button';
import { type Column, DataTable } from '../components/DataTable';
import { Card, StatList } from '../components/Page';
import { downloadCsv } from '../downloadCsv';
import { useFormat } from '../hooks/useSession';

export function ImportResult({
  outcome: { importId, table, report },
}: {
  outcome: ImportOutcome;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { importedCount, skippedCount, invalidCount, rejectedRows } = report;
  const reasonHeader = t('csvImport.reasonHeader');
  const describeReason = (reason: RejectionReason): string => t(`csvReasons.${reason}`);
  const columns: Column<RejectedRow>[] = [
    { accessorKey: 'rowNumber', header: '#', meta: { className: 'compact' } },
    { accessorKey: 'name', header: t('csvFields.fullName') },
    {
      id: 'status',
      header: t('dashboard.status'),
      cell: ({
        row: {
          original: { status },
        },
      }) => <Pill hue={status === 'skipped' ? 'amber' : 'red'} label={t(`csvImport.${status}`)} />,
    },
    { id: 'reason', header: reasonHeader, accessorFn: (row) => describeReason(row.reason) },
  ];

  function downloadRejectedRows(): void {
    downloadCsv(
      [t('csvImport.rejectedTitle')],
      formatRejectedRowsCsv(table, rejectedRows, { reasonHeader, describeReason }),
    );
  }

  return (
    <>
      <Card
        title={
          importedCount > 0
            ? t('csvImport.resultTitle', { count: importedCount })
            : t('csvImport.nothingAdded')
        }
        actions={
          <Link
            to={importedCount > 0 ? `/contacts?import=${importId}` : '/contacts'}
            className="button primary"
          >
            {t('csvImport.viewContacts')}
          </Link>
        }
      >
        <StatList
          stats={[
            { label: t('csvImport.imported'), value: formatNumber(importedCount) },
            { label: t('csvImport.skipped'), value: formatNumber(skippedCount) },
            { label: t('csvImport.invalid'), value: formatNumber(invalidCount) },
          ]}
        />
        {report.uncallableCount > 0 && (
          <p className="notice">{t('csvImport.uncallable', { count: report.uncallableCount })}</p>
        )}
      </Card>
      {rejectedRows.length > 0 && (
        <Card
          title={t('csvImport.rejectedTitle')}
          actions={
            <Button icon={IoDownloadOutline} onClick={downloadRejectedRows}>
              {t('dashboard.downloadCsv')}
            </Button>
          }
        >
          <DataTable label={t('csvImport.rejectedTitle')} columns={columns} data={rejectedRows} />
        </Card>
      )}
    </>
  );
}
