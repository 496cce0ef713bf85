import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiSchemas, MemberStatus } from '@/domain/apiTypes';
import { getMemberName } from '@/domain/names';
import { formatCheckInAddress } from '@/i18n/locationText';
import type { Hue } from '@/theme/tokens';

import { MemberMenu } from './MemberMenu';
import { Identity, Pill } from '../components/badges';
import { type Column, DataTable } from '../components/DataTable';
import { useFormat } from '../hooks/useSession';
import { useProductivityColumns } from '../reports/useProductivityColumns';

type TeamMember = ApiSchemas['TeamOverview']['members'][number];

const STATUS_HUES: Record<MemberStatus, Hue> = {
  active: 'green',
  invited: 'amber',
  removed: 'slate',
};

export function MemberTable({ members }: { members: TeamMember[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const columns: Column<TeamMember>[] = [
    {
      id: 'name',
      header: t('csvFields.fullName'),
      cell: ({ row: { original: member } }) => (
        <Identity
          recordId={member.id}
          name={getMemberName(member)}
          detail={t(`roles.${member.role}`)}
        />
      ),
    },
    {
      id: 'status',
      header: t('dashboard.status'),
      cell: ({ row }) => (
        <Pill
          hue={STATUS_HUES[row.original.status]}
          label={t(`memberStatuses.${row.original.status}`)}
        />
      ),
    },
    ...useProductivityColumns<TeamMember>(),
    {
      id: 'lastCheckIn',
      header: t('dashboard.lastCheckIn'),
      meta: { className: 'wide-only' },
      cell({ row }) {
        const { lastCheckIn } = row.original;
        if (!lastCheckIn) return '—';
        return (
          <div className="identity">
            <span className="truncate">{formatCheckInAddress(t, lastCheckIn)}</span>
            <small>{formatDateTime(lastCheckIn.at)}</small>
          </div>
        );
      },
    },
    {
      id: 'actions',
      meta: { className: 'compact' },
      cell: ({ row }) => <MemberMenu member={row.original} />,
    },
  ];
  return (
    <DataTable
      label={t('modules.team')}
      columns={columns}
      data={members}
      getRowId={(member) => member.id}
    />
  );
}
