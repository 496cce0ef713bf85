import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContactList } from '@/db/schema';

import { Card, Column, Icon, IconTile, Pill, Row, Text } from '../common';
import { ListSize } from './ListSize';
import { useCriteriaText } from './useCriteriaText';

export const LIST_ICONS = {
  dynamic: { icon: 'flash-outline', hue: 'violet' },
  static: { icon: 'albums-outline', hue: 'blue' },
} as const;

export function ListCard({ list }: { list: ContactList }): ReactNode {
  const { t } = useTranslation();
  const { describeList } = useCriteriaText();
  return (
    <Card padding={12} onPress={() => router.push(`/lists/${list.id}`)}>
      <Row gap={12}>
        <IconTile {...LIST_ICONS[list.kind]} size={44} />
        <Column fill>
          <Text weight="semibold" numberOfLines={2}>
            {list.name}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {describeList(list)}
          </Text>
          <Row gap={8} wrap style={{ marginTop: 4 }}>
            <Pill hue={LIST_ICONS[list.kind].hue} label={t(`listKinds.${list.kind}`)} />
            <Text variant="caption" color="textMuted" isNumeric>
              <ListSize listId={list.id} />
            </Text>
          </Row>
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Card>
  );
}
