import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { STAGES } from '@/domain/contacts';
import { useAction } from '@/hooks/useAction';
import { useStageCounts } from '@/hooks/useContacts';
import { useContactList } from '@/hooks/useLists';
import { exportContacts, type ExportScope } from '@/services/csvExport';
import { useContactFilterStore } from '@/stores/contactFilter';
import { STAGE_HUES } from '@/theme/hues';
import type { Hue } from '@/theme/tokens';

import { type IconName, ListRow, RowGroup, Sheet } from '../common';

export function ExportSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      icon="share-outline"
      hue="green"
      title={t('csvExport.title')}
      subtitle={t('csvExport.subtitle')}
      onClose={onClose}
    >
      <ScopeList onExport={onClose} />
    </Sheet>
  );
}

function ScopeList({ onExport }: { onExport(): void }): ReactNode {
  const { t } = useTranslation();
  const { stage, query, listId } = useContactFilterStore();
  const list = useContactList(listId ?? null).data;
  return (
    <RowGroup>
      {query.trim() !== '' && (
        <ScopeRow
          icon="search-outline"
          hue="amber"
          label={t('csvExport.searchResults')}
          filter={{ stage, query, listId }}
          onExport={onExport}
        />
      )}
      {list && (
        <ScopeRow
          icon="albums-outline"
          hue="cyan"
          label={list.name}
          filter={{ listId }}
          onExport={onExport}
        />
      )}
      <ScopeRow
        icon="person-outline"
        hue={STAGE_HUES[stage]}
        label={t(`stageTabs.${stage}`)}
        filter={{ stage }}
        onExport={onExport}
      />
      <ScopeRow
        icon="people-outline"
        hue="slate"
        label={t('contacts.allContacts')}
        filter={{}}
        onExport={onExport}
      />
    </RowGroup>
  );
}

interface ScopeRowProps extends ExportScope {
  icon: IconName;
  hue: Hue;
  onExport(): void;
}

function ScopeRow({ icon, hue, label, filter, onExport }: ScopeRowProps): ReactNode {
  const { t } = useTranslation();
  const exportScope = useAction(exportContacts, { onSuccess: onExport });
  const stageCounts = useStageCounts(filter);
  const stages = filter.stage ? [filter.stage] : STAGES;
  const count = stages.reduce((sum, stage) => sum + (stageCounts?.[stage] ?? 0), 0);
  const isLoading = exportScope.isPending || !stageCounts;
  return (
    <ListRow
      icon={icon}
      hue={hue}
      title={label}
      detail={isLoading ? t('common.loading') : t('contacts.count', { count })}
      onPress={count > 0 ? () => exportScope.run({ label, filter }) : undefined}
    />
  );
}
