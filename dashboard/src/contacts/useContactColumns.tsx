import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OUTCOME_HUES, STAGE_HUES } from '@/theme/hues';

import type { ContactRow } from './useContactQuery';
import { Identity, Pill } from '../components/badges';
import type { Column } from '../components/DataTable';
import { useFormat } from '../hooks/useSession';
import { useUrlParams } from '../hooks/useUrlParams';

export function useContactColumns(): Column<ContactRow>[] {
  const { t } = useTranslation();
  const { formatContactName, formatMemberName, formatPhone } = useFormat();
  const [, updateParams] = useUrlParams();
  return [
    {
      id: 'selection',
      meta: { className: 'compact' },
      header: ({ table }) => (
        <input
          type="checkbox"
          aria-label={t('dashboard.selectPage')}
          checked={table.getIsAllPageRowsSelected()}
          onChange={table.getToggleAllPageRowsSelectedHandler()}
        />
      ),
      cell: ({ row }) => (
        <input
          type="checkbox"
          aria-label={formatContactName(row.original)}
          checked={row.getIsSelected()}
          onChange={row.getToggleSelectedHandler()}
        />
      ),
    },
    {
      id: 'name',
      accessorFn: formatContactName,
      header: t('csvFields.fullName'),
      cell: ({ row: { original: contact } }) => (
        <button
          type="button"
          className="row-link"
          onClick={() => updateParams({ contact: contact.id })}
        >
          <Identity
            recordId={contact.id}
            name={formatContactName(contact)}
            detail={
              <bdi dir="ltr">
                {contact.phones[0] ? formatPhone(contact.phones[0]) : contact.email}
              </bdi>
            }
          />
        </button>
      ),
    },
    {
      accessorKey: 'company',
      header: t('contactFields.company'),
      sortDescFirst: false,
      meta: { className: 'wide-only' },
      cell: ({ row }) => (
        <div className="identity">
          <span className="truncate">{row.original.company}</span>
          <small className="truncate">{row.original.city}</small>
        </div>
      ),
    },
    {
      accessorKey: 'stage',
      header: t('contactFields.stage'),
      cell: ({
        row: {
          original: { stage },
        },
      }) => <Pill hue={STAGE_HUES[stage]} label={t(`stages.${stage}`)} />,
    },
    {
      accessorKey: 'lastCalledAt',
      header: t('dashboard.lastCall'),
      sortDescFirst: true,
      cell: ({ row }) => <LastCall contact={row.original} />,
    },
    {
      id: 'tags',
      header: t('contactFields.tags'),
      meta: { className: 'wide-only' },
      cell: ({ row }) => <small>{row.original.tags.join(', ')}</small>,
    },
    {
      id: 'owner',
      header: t('contactFields.owner'),
      cell: ({ row }) => formatMemberName(row.original.ownerId),
    },
  ];
}

function LastCall({
  contact: { isBlocked, lastOutcome, lastCalledAt },
}: {
  contact: ContactRow;
}): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  if (isBlocked) return <Pill hue="red" label={t('contacts.doNotCall')} />;
  if (!lastOutcome || !lastCalledAt) return <Pill hue="slate" label={t('contacts.notCalledYet')} />;
  return (
    <span className="row">
      <Pill hue={OUTCOME_HUES[lastOutcome]} label={t(`outcomes.${lastOutcome}`)} />
      <small className="wide-only">{formatRelativeDay(lastCalledAt)}</small>
    </span>
  );
}
