import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type Coordinates, fitRegion, type Position } from '@/domain/geo';
import type { PagedQuery } from '@/hooks/useLocalQuery';

import { Card, HeaderButton, IconButton, Notice, RecordList, Text } from '../common';
import { PinMap } from './PinMap';

const FITTED_PIN_COUNT = 12;

export type MapMode = 'map' | 'list';

interface RecordMapProps<Row> extends PagedQuery<Row> {
  mode: MapMode;
  position?: Position;
  emptyState: ReactNode;
  formatCount(count: number): string;
  getLabel(row: Row): string;
  renderRow(row: Row): ReactElement;
}

/** Records as pins with a preview card, or as a list, which also replaces a failed map. */
export function RecordMap<Row extends Coordinates & { id: string }>({
  mode,
  position,
  formatCount,
  getLabel,
  ...listProps
}: RecordMapProps<Row>): ReactNode {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  // A pressed pin is already in view, so only the step buttons move the map.
  const [focusedRow, setFocusedRow] = useState<Row>();
  const rows = listProps.query.data ?? [];
  const [firstRow] = rows;
  if (mode === 'list' || !firstRow) return <RecordList {...listProps} />;
  const selectedRow = rows.find((row) => row.id === selectedId) ?? firstRow;
  const selectedIndex = rows.indexOf(selectedRow);
  const fittedRows = [...rows.slice(0, FITTED_PIN_COUNT), focusedRow ?? firstRow];

  function focusRow(index: number): void {
    setSelectedId(rows[index]?.id);
    setFocusedRow(rows[index]);
    if (index === rows.length - 1) listProps.loadMore();
  }

  // Records in one postal code share a pin position, so each must be reachable by stepping.
  const countPill = (
    <Card padding={0} gap={0} style={styles.countPill}>
      <IconButton
        icon="chevron-back"
        label={t('maps.previousPin')}
        isDisabled={selectedIndex === 0}
        onPress={() => focusRow(selectedIndex - 1)}
      />
      <Text variant="secondary" weight="semibold">
        {formatCount(rows.length)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('maps.nextPin')}
        isDisabled={selectedIndex === rows.length - 1}
        onPress={() => focusRow(selectedIndex + 1)}
      />
    </Card>
  );
  return (
    <PinMap
      region={fitRegion(position ?? firstRow, fittedRows)}
      position={position}
      pins={rows.map((row) => ({
        id: row.id,
        lat: row.lat,
        lng: row.lng,
        label: getLabel(row),
        hue: row === selectedRow ? 'red' : 'blue',
        isSelected: row === selectedRow,
      }))}
      onSelectPin={setSelectedId}
      topOverlay={countPill}
      bottomOverlay={listProps.renderRow(selectedRow)}
      fallback={
        <RecordList {...listProps} header={<Notice tone="info" message={t('maps.loadFailed')} />} />
      }
    />
  );
}

interface MapModeButtonProps {
  mode: MapMode;
  onChange(mode: MapMode): void;
}

export function MapModeButton({ mode, onChange }: MapModeButtonProps): ReactNode {
  const { t } = useTranslation();
  return mode === 'map' ? (
    <HeaderButton icon="list" label={t('maps.showList')} onPress={() => onChange('list')} />
  ) : (
    <HeaderButton icon="map-outline" label={t('maps.showMap')} onPress={() => onChange('map')} />
  );
}

const styles = StyleSheet.create({
  countPill: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', maxWidth: '100%' },
});
