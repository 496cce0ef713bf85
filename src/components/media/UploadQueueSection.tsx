import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listQueuedMedia } from '@/services/mediaQueries';

import { Card, Column, Icon, Row, Section } from '../common';
import { MediaCaption } from './MediaCaption';
import { MediaThumbnail } from './MediaThumbnail';

const MAX_VISIBLE_UPLOADS = 30;

/** The files that exist only on this phone. Renders nothing if there are none. */
export function UploadQueueSection(): ReactNode {
  const { t } = useTranslation();
  const { data: assets = [] } = useLocalQuery(['queuedMedia'], (db) =>
    listQueuedMedia(db, MAX_VISIBLE_UPLOADS),
  );
  if (assets.length === 0) return null;
  return (
    <Section title={t('media.queueTitle')}>
      {assets.map((asset) => (
        <Card key={asset.id} padding={12} onPress={() => router.push(`/media/${asset.id}`)}>
          <Row gap={12}>
            <MediaThumbnail attachment={asset} />
            <Column fill>
              <MediaCaption asset={asset} />
            </Column>
            <Icon name="chevron-forward" size={18} color="textMuted" />
          </Row>
        </Card>
      ))}
    </Section>
  );
}
