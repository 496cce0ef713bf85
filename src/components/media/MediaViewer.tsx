import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { Attachment } from '@/domain/media';
import { useAction } from '@/hooks/useAction';
import { useGateways } from '@/hooks/useGateways';
import { useMediaFile } from '@/hooks/useMedia';
import { describeAttachment } from '@/i18n/mediaText';
import { openMediaUrl, shareMedia } from '@/services/media';
import { RADII } from '@/theme/tokens';
import { createStyles, useColor } from '@/theme/useTheme';

import { Card, EmptyState, QueryView, Text } from '../common';
import { AudioControls } from './AudioControls';
import { MEDIA_ICONS } from './MediaThumbnail';
import { ZoomableImage } from './ZoomableImage';

/** A document or link opens in another app. Its viewer shows its name and size instead. */
export function isViewedExternally({ type }: Attachment): boolean {
  return type === 'document' || type === 'url';
}

export function MediaViewer({ attachment }: { attachment: Attachment }): ReactNode {
  const Viewer = isViewedExternally(attachment) ? ExternalViewer : FileViewer;
  return <Viewer attachment={attachment} />;
}

function ExternalViewer({ attachment }: { attachment: Attachment }): ReactNode {
  const { t } = useTranslation();
  const { url } = attachment;
  const openAttachment = useAction((session) =>
    url ? openMediaUrl(session, url) : shareMedia(session, attachment),
  );
  return (
    <Card padding={0}>
      <EmptyState
        {...MEDIA_ICONS[attachment.type]}
        title={attachment.name}
        message={describeAttachment(t, attachment)}
        actions={[
          {
            label: t(url ? 'media.openLink' : 'media.openDocument'),
            icon: 'open-outline',
            isLoading: openAttachment.isPending,
            onPress: openAttachment.run,
          },
        ]}
      />
    </Card>
  );
}

function FileViewer({ attachment }: { attachment: Attachment }): ReactNode {
  const styles = useStyles();
  const { AudioPlayer, VideoPlayer } = useGateways().media;
  return (
    <QueryView query={useMediaFile(attachment)} skeleton={<LoadingFrame />}>
      {({ uri }) =>
        attachment.type === 'audio' ? (
          <AudioPlayer uri={uri}>{(playback) => <AudioControls playback={playback} />}</AudioPlayer>
        ) : (
          <View style={styles.frame}>
            {attachment.type === 'video' ? (
              <VideoPlayer uri={uri} />
            ) : (
              <ZoomableImage uri={uri} label={attachment.name} />
            )}
          </View>
        )
      }
    </QueryView>
  );
}

function LoadingFrame(): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-busy style={useStyles().frame}>
      <ActivityIndicator color={useColor('onHeader')} />
      <Text color="onHeaderSecondary">{t('common.loading')}</Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flexGrow: 1,
    minHeight: 280,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.headerBackground,
  },
}));
