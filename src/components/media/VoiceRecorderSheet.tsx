import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalFile } from '@/gateways/files';
import type { AudioRecording } from '@/gateways/media';
import { showToast } from '@/hooks/toast';
import { useAction } from '@/hooks/useAction';
import { useGateways } from '@/hooks/useGateways';
import { formatPlaybackTime } from '@/i18n/mediaText';

import { Button, Column, Pill, Sheet, Text } from '../common';
import { MEDIA_ICONS } from './MediaThumbnail';

interface VoiceRecorderSheetProps {
  /** `file` is null if nothing was recorded. */
  onFinish(file: LocalFile | null): void;
}

/** Open while mounted. The recorder is outside the sheet, so a dismissal keeps the recording. */
export function VoiceRecorderSheet({ onFinish }: VoiceRecorderSheetProps): ReactNode {
  const { AudioRecorder } = useGateways().media;
  return (
    <AudioRecorder>
      {(recording) => <RecorderControls recording={recording} onFinish={onFinish} />}
    </AudioRecorder>
  );
}

function RecorderControls({
  recording,
  onFinish,
}: VoiceRecorderSheetProps & { recording: AudioRecording }): ReactNode {
  const { t } = useTranslation();
  const [isRecording, setIsRecording] = useState(false);

  function onError(): void {
    showToast('error', t('media.recordingFailed'));
    onFinish(null);
  }

  const startRecording = useAction(recording.startRecording, {
    onSuccess: () => setIsRecording(true),
    onError,
  });
  const finishRecording = useAction(async () => (isRecording ? recording.stopRecording() : null), {
    onSuccess: (file) => onFinish(file),
    onError,
  });
  return (
    <Sheet
      {...MEDIA_ICONS.audio}
      title={t('mediaSources.voice')}
      isOpen
      onClose={finishRecording.run}
    >
      <Column align="center" gap={8} style={{ paddingVertical: 24 }}>
        <Text role="timer" variant="display" isNumeric>
          {formatPlaybackTime(recording.durationSeconds)}
        </Text>
        <Pill
          hue={isRecording ? 'red' : 'slate'}
          label={t(isRecording ? 'media.recording' : 'media.readyToRecord')}
        />
      </Column>
      {isRecording ? (
        <Button
          variant="danger"
          icon="stop"
          label={t('media.stopRecording')}
          onPress={finishRecording.run}
        />
      ) : (
        <Button icon="mic" label={t('media.startRecording')} onPress={startRecording.run} />
      )}
    </Sheet>
  );
}
