import { useEvent } from 'expo';
import { Image } from 'expo-image';
import { useVideoPlayer, type VideoThumbnail, VideoView } from 'expo-video';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

const THUMBNAIL_OPTIONS = { maxWidth: 480, maxHeight: 480 };

export function DeviceVideoPlayer({ uri }: { uri: string }): ReactNode {
  const player = useVideoPlayer(uri);
  return <VideoView player={player} nativeControls style={StyleSheet.absoluteFill} />;
}

export function DeviceVideoThumbnail({ uri }: { uri: string }): ReactNode {
  const [thumbnail, setThumbnail] = useState<VideoThumbnail | null>();
  // Unmounting the extractor releases its player. A phone has only a few video decoders.
  if (thumbnail === undefined) return <FrameExtractor uri={uri} onExtract={setThumbnail} />;
  return <Image source={thumbnail} style={StyleSheet.absoluteFill} />;
}

/** Calls `onExtract` with the first frame, or with null if the video cannot be decoded. */
function FrameExtractor({
  uri,
  onExtract,
}: {
  uri: string;
  onExtract(thumbnail: VideoThumbnail | null): void;
}): null {
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEffect(() => {
    if (status === 'error') onExtract(null);
    if (status !== 'readyToPlay') return;
    player.generateThumbnailsAsync([0], THUMBNAIL_OPTIONS).then(
      ([thumbnail = null]) => onExtract(thumbnail),
      () => onExtract(null),
    );
  }, [player, status, onExtract]);
  return null;
}
