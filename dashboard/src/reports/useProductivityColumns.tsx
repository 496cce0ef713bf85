import { useTranslation } from 'react-i18next';

import { getProductivityRatio } from '@/domain/reports';

import type { Column } from '../components/DataTable';
import { useFormat } from '../hooks/useSession';

export function useProductivityColumns<
  Row extends { assignedCount: number; workedCount: number },
>(): Column<Row>[] {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormat();
  const meta = { className: 'numeric' } as const;
  return [
    {
      id: 'assigned',
      header: t('dashboard.assignedColumn'),
      accessorFn: (row) => formatNumber(row.assignedCount),
      meta,
    },
    {
      id: 'worked',
      header: t('dashboard.workedColumn'),
      accessorFn: (row) => formatNumber(row.workedCount),
      meta,
    },
    {
      id: 'productivity',
      header: t('reports.productivity'),
      meta,
      cell({ row }) {
        const ratio = getProductivityRatio(row.original);
        return (
          <span className="row end">
            <progress className="wide-only" aria-hidden value={ratio ?? 0} />
            <strong className="percentage">{ratio === null ? '—' : formatPercent(ratio)}</strong>
          </span>
        );
      },
    },
  ];
}
