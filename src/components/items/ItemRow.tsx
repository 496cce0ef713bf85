import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/db/schema';
import { useFormat } from '@/hooks/useFormat';
import { getAvatarHue } from '@/theme/hues';

import { Card, Column, IconTile, Row, Text, TitleRow } from '../common';

export function ItemRow({ item, onPress }: { item: Item; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatTaxRate } = useFormat();
  const taxLabel =
    item.taxRatePct > 0
      ? t('invoices.taxAtRate', { rate: formatTaxRate(item.taxRatePct) })
      : t('items.noTax');
  return (
    <Card padding={12} onPress={onPress}>
      <Row gap={12}>
        <IconTile icon="cube-outline" hue={getAvatarHue(item.id)} size={44} />
        <Column fill>
          <TitleRow title={item.name}>
            <Text weight="heavy" isNumeric>
              {formatMoney(item.unitPriceMinor)}
            </Text>
          </TitleRow>
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {[item.sku, taxLabel].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
