import { useMutation } from '@tanstack/react-query';
import {
  functionalUpdate,
  type RowSelectionState,
  type SortingState,
  type Updater,
} from '@tanstack/react-table';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoSwapHorizontalOutline } from 'react-icons/io5';
import { toast } from 'sonner';

import { translateError } from '@/i18n/messages';

import { AssignDialog } from './AssignDialog';
import { useContactColumns } from './useContactColumns';
import { type ContactRow, useContactQuery } from './useContactQuery';
import { api } from '../api/client';
import { Button } from '../components/Button';
import { DataTable } from '../components/DataTable';
import { useUrlParams } from '../hooks/useUrlParams';

export function ContactTable({
  contacts,
  totalCount,
}: {
  contacts: ContactRow[];
  totalCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const [, updateParams] = useUrlParams();
  const { filter, order } = useContactQuery();
  const columns = useContactColumns();
  const [rowSelection, setRowSelection] = useState<RowSelectionState>({});
  const [isAssigning, setIsAssigning] = useState(false);
  const selectedIds = Object.keys(rowSelection);
  const sorting = [{ id: order.sort, desc: order.isDescending }];

  const selectAll = useMutation({
    mutationFn: () => api.request('get', '/contacts/ids', { query: filter }),
    onSuccess: ({ contactIds }) =>
      setRowSelection(Object.fromEntries(contactIds.map((id) => [id, true]))),
    onError: (error) => toast.error(translateError(t, error)),
  });

  function changeSorting(updater: Updater<SortingState>): void {
    const [column] = functionalUpdate(updater, sorting);
    updateParams({ sort: column?.id, order: column?.desc ? 'desc' : undefined, page: undefined });
  }

  return (
    <>
      <DataTable
        label={t('tabs.contacts')}
        columns={columns}
        data={contacts}
        getRowId={(contact) => contact.id}
        state={{ rowSelection, sorting }}
        onRowSelectionChange={setRowSelection}
        onSortingChange={changeSorting}
        enableSorting
        enableMultiSort={false}
        enableSortingRemoval={false}
        manualSorting
      />
      {selectedIds.length > 0 && (
        <div className="selection-bar row">
          <strong>{t('dashboard.selected', { count: selectedIds.length })}</strong>
          {selectedIds.length < totalCount && (
            <Button variant="link" onClick={() => selectAll.mutate()}>
              {t('dashboard.selectAll', { totalCount })}
            </Button>
          )}
          <Button onClick={() => setRowSelection({})}>{t('common.cancel')}</Button>
          <Button
            variant="primary"
            icon={IoSwapHorizontalOutline}
            onClick={() => setIsAssigning(true)}
          >
            {t('contacts.assign')}
          </Button>
        </div>
      )}
      {isAssigning && (
        <AssignDialog
          contactIds={selectedIds}
          onAssigned={() => setRowSelection({})}
          onClose={() => setIsAssigning(false)}
        />
      )}
    </>
  );
}
