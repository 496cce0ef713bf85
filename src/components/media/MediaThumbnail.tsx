import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Attachment, MediaType } from '@/domain/media';
import { useGateways } from '@/hooks/useGateways';
import { useThumbnailUri } from '@/hooks/useMedia';
import { type Hue, RADII } from '@/theme/tokens';
import { createStyles, useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from '../common';

export const MEDIA_ICONS: Record<MediaType, { icon: IconName; hue: Hue }> = {
  image: { icon: 'image-outline', hue: 'blue' },
  video: { icon: 'videocam-outline', hue: 'violet' },
  audio: { icon: 'mic-outline', hue: 'pink' },
  document: { icon: 'document-text-outline', hue: 'amber' },
  url: { icon: 'link-outline', hue: 'cyan' },
};

const DEFAULT_FRAME: ViewStyle = { width: 48, height: 48, borderRadius: RADII.field };

interface MediaThumbnailProps {
  attachment: Attachment;
  iconSize?: number;
  /** Replaces the default size and radius. */
  style?: ViewStyle;
}

/** The picture of an image or video, over the icon of its type. */
export function MediaThumbnail({
  attachment,
  iconSize = 22,
  style = DEFAULT_FRAME,
}: MediaThumbnailProps): ReactNode {
  const styles = useStyles();
  const { hues } = useTheme();
  const { icon, hue } = MEDIA_ICONS[attachment.type];
  const hasPicture = attachment.type === 'image' || attachment.type === 'video';
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: hues[hue].tint }, style]}>
      <Icon name={icon} size={iconSize} color={hue} />
      {hasPicture && <Picture key={attachment.id} attachment={attachment} />}
    </View>
  );
}

function Picture({ attachment }: { attachment: Attachment }): ReactNode {
  const styles = useStyles();
  const { VideoThumbnail } = useGateways().media;
  const uri = useThumbnailUri(attachment);
  if (!uri) return null;
  if (attachment.type === 'image') {
    return <Image source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />;
  }
  return (
    <>
      <VideoThumbnail uri={uri} />
      <View style={styles.playBadge}>
        <Icon name="play" size={18} color="onFill" />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  playBadge: {
    position: 'absolute',
    padding: 8,
    borderRadius: RADII.sheet,
    backgroundColor: colors.backdrop,
  },
}));
