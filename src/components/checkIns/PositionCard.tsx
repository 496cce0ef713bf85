import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fitRegion, formatCoordinates } from '@/domain/geo';
import type { PositionQuery } from '@/hooks/usePosition';
import { useAccount } from '@/hooks/useSession';
import { formatAccuracy } from '@/i18n/locationText';

import {
  Card,
  Column,
  Divider,
  IconButton,
  IconTile,
  ListRow,
  SkeletonBlock,
  Text,
} from '../common';
import { PinMap } from '../maps/PinMap';
import { PositionError } from '../maps/PositionError';

const MAP_HEIGHT = 140;

export function PositionCard({ position, error, isFetching, refetch }: PositionQuery): ReactNode {
  const { t } = useTranslation();
  const { country } = useAccount().organization;
  if (error) {
    return (
      <Card padding={0}>
        <PositionError error={error} onRetry={refetch} />
      </Card>
    );
  }
  return (
    <Card padding={0} gap={0} style={styles.card}>
      <View style={styles.map}>
        {position ? (
          <PinMap
            isStatic
            region={fitRegion(position)}
            position={position}
            pins={[]}
            fallback={
              <Column fill gap={8} align="center" justify="center">
                <IconTile icon="location-outline" hue="red" size={48} />
                <Text weight="semibold" isNumeric>
                  {formatCoordinates(position)}
                </Text>
              </Column>
            }
          />
        ) : (
          <SkeletonBlock width="100%" height={MAP_HEIGHT} />
        )}
      </View>
      <Divider />
      <View aria-live="polite" style={styles.summary}>
        <ListRow
          title={t(isFetching ? 'location.finding' : 'location.current')}
          detail={position && formatAccuracy(t, position.accuracyM, country)}
          trailing={
            <IconButton
              icon="locate-outline"
              hue="blue"
              label={t('location.refresh')}
              isDisabled={isFetching}
              onPress={refetch}
            />
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  map: { height: MAP_HEIGHT, pointerEvents: 'none' },
  summary: { paddingStart: 16, paddingEnd: 12 },
});
