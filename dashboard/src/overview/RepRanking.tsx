import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RepFigures } from '@/domain/reports';

import { Identity } from '../components/badges';
import { type Column, DataTable } from '../components/DataTable';
import { useFormat } from '../hooks/useSession';

/** The rep, call, connected and check-in columns of a table of RepFigures. */
export function useRepColumns(): Column<RepFigures>[] {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const meta = { className: 'numeric' } as const;
  return [
    {
      id: 'rep',
      header: t('roles.rep'),
      cell: ({ row }) => <Identity recordId={row.original.repId} name={row.original.name} />,
    },
    {
      id: 'calls',
      header: t('home.calls'),
      accessorFn: (rep) => formatNumber(rep.callCount),
      meta,
    },
    {
      id: 'connected',
      header: t('home.connected'),
      accessorFn: (rep) => formatNumber(rep.connectedCount),
      meta,
    },
    {
      id: 'checkIns',
      header: t('checkIns.title'),
      accessorFn: (rep) => formatNumber(rep.checkInCount),
      meta,
    },
  ];
}

export function RepRanking({ reps }: { reps: RepFigures[] }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const rankColumn: Column<RepFigures> = {
    id: 'rank',
    header: '#',
    cell: ({ row }) => formatNumber(row.index + 1),
    meta: { className: 'compact' },
  };
  const rankedReps = reps.toSorted(
    (first, second) =>
      second.connectedCount - first.connectedCount || second.callCount - first.callCount,
  );
  return (
    <DataTable
      label={t('dashboard.ranking')}
      columns={[rankColumn, ...useRepColumns()]}
      data={rankedReps}
    />
  );
}
