import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  Button,
  EmptyState,
  Header,
  HeaderButton,
  RecordList,
  Screen,
  SearchField,
} from '@/components/common';
import { AddDncSheet } from '@/components/dnc/AddDncSheet';
import { DncEntryRow } from '@/components/dnc/DncEntryRow';
import { RemoveDncDialog } from '@/components/dnc/RemoveDncDialog';
import { normalizePhoneNumber } from '@/domain/phoneNumbers';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useLocalQuery, usePagedLocalQuery } from '@/hooks/useLocalQuery';
import { useAccount } from '@/hooks/useSession';
import { exportDncList } from '@/services/dncFiles';
import { countDncNumbers, searchDncEntries } from '@/services/dncList';

const EXPORT_HEADERS = ['contactFields.phone', 'dnc.reason', 'dnc.addedBy', 'dnc.addedAt'] as const;

export default function DncScreen(): ReactNode {
  const { t } = useTranslation();
  const { country } = useAccount().organization;
  const [query, setQuery] = useState('');
  const [phoneToRemove, setPhoneToRemove] = useState<string | null>(null);
  const menu = useDisclosure();
  const addSheet = useDisclosure();
  const exportList = useAction(exportDncList);
  const { data: numberCount } = useLocalQuery(['dncNumberCount'], countDncNumbers);
  const search = usePagedLocalQuery(['dncEntries', query], (db, limit) =>
    searchDncEntries(db, query, limit),
  );
  const importAction = { label: t('dnc.import'), onPress: () => router.push('/dnc/import') };
  const exportAction = {
    label: t('csvExport.title'),
    onPress: () => exportList.run(EXPORT_HEADERS.map((key) => t(key))),
  };

  const header = (
    <Header
      title={t('modules.dnc')}
      subtitle={numberCount ? t('dnc.numberCount', { count: numberCount }) : undefined}
      actions={
        <HeaderButton icon="ellipsis-horizontal" label={t('csvExport.menu')} onPress={menu.open} />
      }
    >
      <SearchField placeholder={t('dnc.searchPlaceholder')} value={query} onChange={setQuery} />
    </Header>
  );
  const emptyState = query ? (
    <EmptyState
      icon="search-outline"
      hue="slate"
      title={t('dnc.noResultsTitle')}
      message={t('dnc.noResultsMessage')}
      actions={[{ label: t('common.showAll'), variant: 'outline', onPress: () => setQuery('') }]}
    />
  ) : (
    <EmptyState
      icon="ban-outline"
      hue="red"
      title={t('dnc.emptyTitle')}
      message={t('dnc.emptyMessage')}
      actions={[{ ...importAction, variant: 'outline' }]}
    />
  );
  return (
    <Screen
      header={header}
      footer={<Button icon="add" label={t('dnc.add')} onPress={addSheet.open} />}
    >
      <RecordList
        {...search}
        scrollResetKey={query}
        renderRow={(entry) => <DncEntryRow entry={entry} onRemove={setPhoneToRemove} />}
        emptyState={emptyState}
      />
      <ActionSheet
        title={t('csvExport.menu')}
        icon="ban-outline"
        hue="red"
        actions={[
          { ...importAction, icon: 'download-outline', hue: 'blue' },
          { ...exportAction, icon: 'share-outline', hue: 'green' },
        ]}
        isOpen={menu.isOpen}
        onClose={menu.close}
      />
      <AddDncSheet
        defaultPhone={normalizePhoneNumber(query, country) ? query : ''}
        isOpen={addSheet.isOpen}
        onClose={addSheet.close}
      />
      {phoneToRemove && (
        <RemoveDncDialog phone={phoneToRemove} onClose={() => setPhoneToRemove(null)} />
      )}
    </Screen>
  );
}
