import {
  RecordingPresets,
  setAudioModeAsync,
  useAudioPlayer,
  useAudioPlayerStatus,
  useAudioRecorder,
  useAudioRecorderState,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { type ReactNode, useEffect } from 'react';

import type { AudioPlayerProps, AudioRecorderProps } from '../media';

// Mono AAC at 48 kbit/s fits about 100 seconds of speech within the MMS limit.
const VOICE_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 48_000 };
const END_TOLERANCE_SECONDS = 0.1;

// iOS records only while allowsRecording is set, which requires playsInSilentMode.
function setAudioMode(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

export function DeviceAudioRecorder({ children }: AudioRecorderProps): ReactNode {
  const recorder = useAudioRecorder(VOICE_OPTIONS);
  const { durationMillis } = useAudioRecorderState(recorder);
  useEffect(() => () => void setAudioMode(false), []);
  return children({
    durationSeconds: durationMillis / 1000,
    async startRecording() {
      await setAudioMode(true);
      await recorder.prepareToRecordAsync();
      recorder.record();
    },
    async stopRecording() {
      await recorder.stop();
      if (!recorder.uri) throw new Error('recorder.uri is null after stop()');
      const { uri, name, size } = new File(recorder.uri);
      return { uri, name, mimeType: 'audio/mp4', sizeBytes: size };
    },
  });
}

export function DeviceAudioPlayer({ uri, children }: AudioPlayerProps): ReactNode {
  const player = useAudioPlayer(uri, { updateInterval: 250 });
  const { playing, error, currentTime, duration } = useAudioPlayerStatus(player);

  async function startPlayback(): Promise<void> {
    await setAudioMode(false);
    // The player stays at the end after it finishes.
    if (currentTime >= duration - END_TOLERANCE_SECONDS) await player.seekTo(0);
    player.play();
  }

  return children({
    isPlaying: playing,
    hasFailed: Boolean(error),
    positionSeconds: currentTime,
    durationSeconds: duration,
    togglePlayback: () => (playing ? player.pause() : void startPlayback()),
    seekTo: (positionSeconds) => void player.seekTo(positionSeconds),
  });
}
