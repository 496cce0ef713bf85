import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Template } from '@/db/schema';
import { mergeText, type MergeValues } from '@/domain/mergeFields';

import { Card, Column, Icon, Row, Text } from '../common';
import { ChannelIcon } from './ChannelIcon';

interface TemplateCardProps {
  template: Template;
  values: MergeValues;
  onPress(): void;
}

export function TemplateCard({ template, values, onPress }: TemplateCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card padding={12} onPress={onPress}>
      <Row gap={12} align="flex-start">
        <ChannelIcon channel={template.channel} />
        <Column fill gap={2}>
          <Row gap={4}>
            <Text weight="semibold" numberOfLines={2} fill>
              {template.name}
            </Text>
            {template.mediaId !== null && <Icon name="attach" size={16} color="textMuted" />}
            <Text variant="caption" weight="semibold" color="textMuted">
              {t(`channels.${template.channel}`)}
            </Text>
          </Row>
          <Text variant="secondary" color="textSecondary" numberOfLines={3} hasOwnDirection>
            {mergeText(template.subject ?? template.body, values)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
