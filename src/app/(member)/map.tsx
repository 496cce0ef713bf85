import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  Header,
  HeaderButton,
  Screen,
  ScreenScroll,
  SkeletonRows,
} from '@/components/common';
import { NearbyContactRow } from '@/components/maps/NearbyContactRow';
import { PositionError } from '@/components/maps/PositionError';
import { type MapMode, MapModeButton, RecordMap } from '@/components/maps/RecordMap';
import type { Position } from '@/domain/geo';
import { useFormat } from '@/hooks/useFormat';
import { usePagedLocalQuery } from '@/hooks/useLocalQuery';
import { usePosition } from '@/hooks/usePosition';
import { listNearbyContacts, type NearbyContact } from '@/services/contactLocations';

export default function NearbyScreen(): ReactNode {
  const { t } = useTranslation();
  const [mode, setMode] = useState<MapMode>('map');
  const { position, error, isFetching, refetch } = usePosition();
  const actions = position && (
    <>
      <HeaderButton
        icon="locate-outline"
        label={t('location.refresh')}
        isDisabled={isFetching}
        onPress={refetch}
      />
      <MapModeButton mode={mode} onChange={setMode} />
    </>
  );
  const subtitle = isFetching && !position ? t('location.finding') : undefined;
  return (
    <Screen header={<Header title={t('maps.nearby')} subtitle={subtitle} actions={actions} />}>
      {position ? (
        <NearbyContacts position={position} mode={mode} />
      ) : (
        <ScreenScroll>
          {error ? <PositionError error={error} onRetry={refetch} /> : <SkeletonRows />}
        </ScreenScroll>
      )}
    </Screen>
  );
}

function NearbyContacts({ position, mode }: { position: Position; mode: MapMode }): ReactNode {
  const { t } = useTranslation();
  const { formatContactName } = useFormat();
  const contacts = usePagedLocalQuery(['nearbyContacts', position], (db, limit) =>
    listNearbyContacts(db, position, limit),
  );
  return (
    <RecordMap<NearbyContact>
      {...contacts}
      mode={mode}
      position={position}
      formatCount={(count) => t('maps.nearestCount', { count })}
      getLabel={formatContactName}
      renderRow={(contact) => <NearbyContactRow contact={contact} />}
      emptyState={
        <EmptyState
          icon="map-outline"
          hue="cyan"
          title={t('maps.emptyTitle')}
          message={t('maps.emptyMessage')}
          actions={[{ label: t('contacts.add'), onPress: () => router.push('/contacts/new') }]}
        />
      }
    />
  );
}
