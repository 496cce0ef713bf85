import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import type { DialerView } from '@/services/dialer';

import { Column, CountBadge, HeaderButton, HeaderSurface, ProgressBar, Row, Text } from '../common';

export function DialerHeader({
  view,
  children,
}: {
  view: DialerView;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { name, mode, queue } = view.campaign;
  const position = Math.min(view.queueIndex + 1, queue.length);
  return (
    <HeaderSurface>
      <Row gap={12}>
        <HeaderButton icon="chevron-down" label={t('dialer.leave')} onPress={router.back} />
        <Column fill>
          <Text role="heading" weight="semibold" color="onHeader" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="secondary" color="onHeaderSecondary">
            {t(`dialModes.${mode}`)}
          </Text>
        </Column>
        <CountBadge label={`${formatNumber(position)}/${formatNumber(queue.length)}`} />
      </Row>
      <ProgressBar
        label={t('campaigns.progress')}
        value={view.queueIndex}
        total={queue.length}
        isOnHeader
      />
      {children}
    </HeaderSurface>
  );
}
