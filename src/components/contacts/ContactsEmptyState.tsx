import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Stage } from '@/domain/apiTypes';
import { STAGES } from '@/domain/contacts';
import { setContactFilter, useContactFilterStore } from '@/stores/contactFilter';
import { STAGE_HUES } from '@/theme/hues';

import { EmptyState, NoResultsState } from '../common';

export function ContactsEmptyState({
  stageCounts,
}: {
  stageCounts: Record<Stage, number>;
}): ReactNode {
  const { t } = useTranslation();
  const { stage, query, listId } = useContactFilterStore();
  const stagesWithMatches = STAGES.filter(
    (candidate) => candidate !== stage && stageCounts[candidate] > 0,
  );

  if (!query && !listId) {
    return (
      <EmptyState
        icon="people-outline"
        hue={STAGE_HUES[stage]}
        title={t(`emptyStageTitles.${stage}`)}
        message={t(`emptyStageMessages.${stage}`)}
        actions={[
          {
            label: t('modules.import'),
            icon: 'download-outline',
            onPress: () => router.push('/contacts/import'),
          },
          {
            label: t('contacts.new'),
            icon: 'person-add-outline',
            onPress: () => router.push('/contacts/new'),
          },
        ]}
      />
    );
  }
  if (stagesWithMatches.length === 0) {
    return <NoResultsState onClear={() => setContactFilter({ query: '', listId: null })} />;
  }
  return (
    <EmptyState
      icon="search-outline"
      title={t('contacts.noMatchesInTab', { tab: t(`stageTabs.${stage}`) })}
      message={t('contacts.matchesInOtherTabs')}
      actions={stagesWithMatches.map((otherStage) => ({
        label: t('contacts.showTab', {
          tab: t(`stageTabs.${otherStage}`),
          matchCount: stageCounts[otherStage],
        }),
        onPress: () => setContactFilter({ stage: otherStage }),
      }))}
    />
  );
}
