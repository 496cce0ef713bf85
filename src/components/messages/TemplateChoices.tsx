import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Template } from '@/db/schema';
import type { MergeValues } from '@/domain/mergeFields';
import type { Channel } from '@/domain/messages';
import { useTemplates } from '@/hooks/useTemplates';

import { EmptyState, QueryView, SearchableItems, SkeletonRows } from '../common';
import { TemplateCard } from './TemplateCard';

interface TemplateChoicesProps {
  channels: readonly Channel[];
  values: MergeValues;
  onSelect(template: Template): void;
  /** Called before the editor opens for a first template. */
  onLeave(): void;
}

export function TemplateChoices({
  channels,
  values,
  onSelect,
  onLeave,
}: TemplateChoicesProps): ReactNode {
  function renderTemplates(templates: Template[]): ReactNode {
    const matches = templates.filter((template) => channels.includes(template.channel));
    if (matches.length === 0) return <NoTemplatesState channel={channels[0]} onLeave={onLeave} />;
    return (
      <SearchableItems items={matches} getSearchText={(template) => template.name}>
        {(visibleTemplates) => visibleTemplates.map(renderCard)}
      </SearchableItems>
    );
  }

  function renderCard(template: Template): ReactNode {
    return (
      <TemplateCard
        key={template.id}
        template={template}
        values={values}
        onPress={() => onSelect(template)}
      />
    );
  }

  return (
    <QueryView query={useTemplates()} skeleton={<SkeletonRows rowCount={3} />}>
      {renderTemplates}
    </QueryView>
  );
}

export function NoTemplatesState({
  channel = 'sms',
  onLeave,
}: {
  channel?: Channel;
  onLeave?(): void;
}): ReactNode {
  const { t } = useTranslation();

  function openEditor(): void {
    onLeave?.();
    router.push(`/templates/new?channel=${channel}`);
  }

  return (
    <EmptyState
      icon="chatbubbles-outline"
      hue="cyan"
      title={t('templates.emptyTitle')}
      message={t('templates.emptyMessage')}
      actions={[{ label: t('templates.write'), onPress: openEditor }]}
    />
  );
}
