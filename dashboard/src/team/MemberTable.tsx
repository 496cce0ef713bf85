import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiSchemas } from '@/domain/apiTypes';
import { getMemberName } from '@/domain/names';
import { formatCheckInAddress } from '@/i18n/locationText';
import { MEMBER_STATUS_HUES } from '@/theme/memberHues';

import { MemberMenu } from './MemberMenu';
import { Identity, Pill } from '../components/badges';
import { type Column, DataTable } from '../components/DataTable';
import { useFormat } from '../hooks/useSession';
import { useProductivityColumns } from '../reports/useProductivityColumns';

type TeamMember = ApiSchemas['TeamOverview']['members'][number];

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
          hue={MEMBER_STATUS_HUES[row.original.status]}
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
            <span className="truncate">
              <bdi>{formatCheckInAddress(t, lastCheckIn)}</bdi>
            </span>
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
