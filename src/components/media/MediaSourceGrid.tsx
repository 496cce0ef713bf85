import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGateways } from '@/hooks/useGateways';
import { useDeniedCapturePermissions } from '@/hooks/useMedia';
import { type MediaSource, REQUIRED_PERMISSIONS } from '@/services/mediaSources';

import { Button, Notice, type Tile, TileGrid } from '../common';
import { MEDIA_ICONS } from './MediaThumbnail';

const SOURCES: (Pick<Tile, 'icon' | 'hue'> & { source: MediaSource })[] = [
  { source: 'photo', icon: 'camera-outline', hue: 'blue' },
  { source: 'video', ...MEDIA_ICONS.video },
  { source: 'voice', ...MEDIA_ICONS.audio },
  { source: 'library', icon: 'images-outline', hue: 'green' },
  { source: 'file', ...MEDIA_ICONS.document },
  { source: 'link', ...MEDIA_ICONS.url },
];

/** Offers the sources that capture only while neither the camera nor the microphone is denied. */
export function MediaSourceGrid({ onSelect }: { onSelect(source: MediaSource): void }): ReactNode {
  const { t } = useTranslation();
  const { system } = useGateways();
  const { camera, microphone } = useDeniedCapturePermissions();
  const isCaptureDenied = camera || microphone;
  const tiles = SOURCES.filter(
    ({ source }) => !isCaptureDenied || REQUIRED_PERMISSIONS[source].length === 0,
  ).map(({ source, ...tile }) => ({
    ...tile,
    label: t(`mediaSources.${source}`),
    onPress: () => onSelect(source),
  }));
  const singleDenialKey = camera ? 'media.cameraDenied' : 'media.microphoneDenied';
  return (
    <>
      <TileGrid tiles={tiles} maxColumnCount={tiles.length === 4 ? 2 : 3} />
      {isCaptureDenied && (
        <Notice
          tone="info"
          message={t(camera && microphone ? 'media.captureDenied' : singleDenialKey)}
        >
          <Button
            variant="outline"
            label={t('common.openSettings')}
            onPress={system.openSettings}
          />
        </Notice>
      )}
    </>
  );
}
