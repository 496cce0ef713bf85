import { APIProvider, Map, Marker } from '@vis.gl/react-google-maps';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fitRegion } from '@/domain/geo';

import type { CheckInEntry } from './CheckInsByDay';
import { useFormat } from '../hooks/useSession';

/** Renders nothing if Google Maps cannot load. The list below it has every address. */
export default function CheckInMap({
  apiKey,
  checkIns,
}: {
  apiKey: string;
  checkIns: CheckInEntry[];
}): ReactNode {
  const { i18n } = useTranslation();
  const { formatDateTime, formatMemberName } = useFormat();
  const [hasFailed, setHasFailed] = useState(false);
  const [latestCheckIn] = checkIns;
  if (hasFailed || !latestCheckIn) return null;
  const { lat, lng, latDelta, lngDelta } = fitRegion(latestCheckIn, checkIns);
  const bounds = {
    north: lat + latDelta / 2,
    south: lat - latDelta / 2,
    east: lng + lngDelta / 2,
    west: lng - lngDelta / 2,
  };
  return (
    <APIProvider apiKey={apiKey} language={i18n.language} onError={() => setHasFailed(true)}>
      <Map
        className="map"
        defaultBounds={bounds}
        clickableIcons={false}
        streetViewControl={false}
        mapTypeControl={false}
      >
        {checkIns.map((checkIn) => (
          <Marker
            key={checkIn.id}
            position={{ lat: checkIn.lat, lng: checkIn.lng }}
            title={`${formatMemberName(checkIn.repId)} · ${formatDateTime(checkIn.at)}`}
          />
        ))}
      </Map>
    </APIProvider>
  );
}
