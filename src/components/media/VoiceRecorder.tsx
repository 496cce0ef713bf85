import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalFile } from '@/gateways/files';
import type { AudioRecording } from '@/gateways/media';
import { showToast } from '@/hooks/toast';
import { useAction } from '@/hooks/useAction';
import { useGateways } from '@/hooks/useGateways';
import { formatPlaybackTime } from '@/i18n/mediaText';

import { Button, Column, Pill, Text } from '../common';

interface VoiceRecorderProps {
  onRecord(file: LocalFile): void;
}

export function VoiceRecorder({ onRecord }: VoiceRecorderProps): ReactNode {
  const { AudioRecorder } = useGateways().media;
  return (
    <AudioRecorder>
      {(recording) => <RecorderControls recording={recording} onRecord={onRecord} />}
    </AudioRecorder>
  );
}

function RecorderControls({
  recording,
  onRecord,
}: VoiceRecorderProps & { recording: AudioRecording }): ReactNode {
  const { t } = useTranslation();
  const [isRecording, setIsRecording] = useState(false);
  const toggleRecording = useAction(
    async () => {
      if (isRecording) onRecord(await recording.stopRecording());
      else await recording.startRecording();
      setIsRecording(!isRecording);
    },
    {
      onError() {
        setIsRecording(false);
        showToast('error', t('media.recordingFailed'));
      },
    },
  );
  return (
    <>
      <Column align="center" gap={8} style={{ paddingVertical: 24 }}>
        <Text role="timer" variant="display" isNumeric>
          {formatPlaybackTime(recording.durationSeconds)}
        </Text>
        <Pill
          hue={isRecording ? 'red' : 'slate'}
          label={t(isRecording ? 'media.recording' : 'media.readyToRecord')}
        />
      </Column>
      <Button
        variant={isRecording ? 'danger' : 'primary'}
        icon={isRecording ? 'stop' : 'mic'}
        label={t(isRecording ? 'media.stopRecording' : 'media.startRecording')}
        onPress={toggleRecording.run}
      />
    </>
  );
}
