import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AudioPlayback } from '@/gateways/media';
import { formatPlaybackTime } from '@/i18n/mediaText';
import { useTheme } from '@/theme/useTheme';

import { Card, Column, IconButton, IconTile, Notice, ProgressBar, Row, Text } from '../common';
import { MEDIA_ICONS } from './MediaThumbnail';

const SKIP_SECONDS = 10;

export function AudioControls({ playback }: { playback: AudioPlayback }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isPlaying, positionSeconds, durationSeconds, seekTo } = playback;
  if (playback.hasFailed) return <Notice tone="warning" message={t('media.playbackFailed')} />;
  return (
    <Card padding={20} gap={20}>
      <Column align="center">
        <IconTile {...MEDIA_ICONS.audio} size={96} />
      </Column>
      <Column gap={8}>
        <ProgressBar label={t('media.position')} value={positionSeconds} total={durationSeconds} />
        <Row justify="space-between">
          {[positionSeconds, durationSeconds].map((seconds, index) => (
            <Text key={index} variant="secondary" color="textSecondary" isNumeric>
              {formatPlaybackTime(seconds)}
            </Text>
          ))}
        </Row>
      </Column>
      <Row gap={24} justify="center">
        <IconButton
          icon="play-back"
          label={t('media.skipBack')}
          onPress={() => seekTo(Math.max(positionSeconds - SKIP_SECONDS, 0))}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'media.pause' : 'media.play')}
          color="onFill"
          style={{ width: 64, height: 64, borderRadius: 32, backgroundColor: colors.primary }}
          onPress={playback.togglePlayback}
        />
        <IconButton
          icon="play-forward"
          label={t('media.skipForward')}
          onPress={() => seekTo(Math.min(positionSeconds + SKIP_SECONDS, durationSeconds))}
        />
      </Row>
    </Card>
  );
}
