import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, HeaderButton, RecordList, Screen } from '@/components/common';
import { ListCard } from '@/components/lists/ListCard';
import { useLocalQuery, usePagedLocalQuery } from '@/hooks/useLocalQuery';
import { countContactLists, listContactLists } from '@/services/lists';

export default function ListsScreen(): ReactNode {
  const { t } = useTranslation();
  const lists = usePagedLocalQuery(['contactLists'], listContactLists);
  const listCount = useLocalQuery(['contactListCount'], countContactLists).data;
  const createAction = {
    icon: 'add',
    label: t('lists.new'),
    onPress: () => router.push('/lists/new'),
  } as const;
  const header = (
    <Header
      title={t('modules.lists')}
      count={listCount}
      actions={<HeaderButton {...createAction} isPrimary />}
    />
  );
  return (
    <Screen header={header}>
      <RecordList
        {...lists}
        renderRow={(list) => <ListCard list={list} />}
        emptyState={
          <EmptyState
            icon="albums-outline"
            title={t('lists.emptyTitle')}
            message={t('lists.emptyMessage')}
            actions={[{ ...createAction, label: t('lists.createFirst') }]}
          />
        }
      />
    </Screen>
  );
}
