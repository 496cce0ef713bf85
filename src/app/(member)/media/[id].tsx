import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Card, Header, RecordLoader, Screen, Text, useBottomPadding } from '@/components/common';
import { MediaCaption } from '@/components/media/MediaCaption';
import { MediaHeaderActions } from '@/components/media/MediaHeaderActions';
import { isViewedExternally, MediaViewer } from '@/components/media/MediaViewer';
import { UploadFailureNotice, UploadStatus } from '@/components/media/UploadStatus';
import { useFormat } from '@/hooks/useFormat';
import { useMediaAsset } from '@/hooks/useMedia';
import { useMembers } from '@/hooks/useMembers';
import type { MediaAssetWithUpload } from '@/services/mediaQueries';
import { GUTTER } from '@/theme/tokens';

export default function MediaScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader title={t('contacts.media')} query={useMediaAsset(id)}>
      {(asset) => (
        <Screen
          header={
            <Header
              title={t(`mediaTypes.${asset.type}`)}
              actions={<MediaHeaderActions asset={asset} />}
            />
          }
        >
          <MediaDetails asset={asset} />
        </Screen>
      )}
    </RecordLoader>
  );
}

function MediaDetails({ asset }: { asset: MediaAssetWithUpload }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const paddingBottom = useBottomPadding();
  const author = useMembers().find((member) => member.id === asset.createdBy);
  const time = formatDateTime(asset.createdAt);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={{ flexGrow: 1, padding: GUTTER, paddingBottom, gap: 12 }}
    >
      <UploadFailureNotice asset={asset} />
      <MediaViewer attachment={asset} />
      <Card padding={12} gap={0}>
        {isViewedExternally(asset) ? (
          <UploadStatus asset={asset} />
        ) : (
          <MediaCaption asset={asset} />
        )}
        <Text variant="caption" color="textMuted" style={{ marginTop: 8 }}>
          {author?.name ? t('media.addedBy', { name: author.name, time }) : time}
        </Text>
      </Card>
    </ScrollView>
  );
}
