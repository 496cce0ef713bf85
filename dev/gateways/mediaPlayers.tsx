import { type ReactNode, type SyntheticEvent, useEffect, useState } from 'react';

import type { AudioPlayerProps, AudioRecorderProps } from '@/gateways/media';

import { createLocalFile } from './files';
import { createSampleAudio } from './mediaSamples';

const FILL_STYLE = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;

export function FakeAudioRecorder({ children }: AudioRecorderProps): ReactNode {
  const [isRecording, setIsRecording] = useState(false);
  const [durationSeconds, setDurationSeconds] = useState(0);
  useEffect(() => {
    if (!isRecording) return;
    const timer = setInterval(() => setDurationSeconds((seconds) => seconds + 1), 1000);
    return () => clearInterval(timer);
  }, [isRecording]);
  return children({
    durationSeconds,
    startRecording: async () => setIsRecording(true),
    async stopRecording() {
      setIsRecording(false);
      return createLocalFile(createSampleAudio(Math.max(durationSeconds, 1)));
    },
  });
}

export function BrowserAudioPlayer({ uri, children }: AudioPlayerProps): ReactNode {
  const [element, setElement] = useState<HTMLAudioElement | null>(null);
  const [status, setStatus] = useState({
    isPlaying: false,
    hasFailed: false,
    positionSeconds: 0,
    durationSeconds: 0,
  });

  function updateStatus({ currentTarget: audio }: SyntheticEvent<HTMLAudioElement>): void {
    setStatus({
      isPlaying: !audio.paused,
      hasFailed: audio.error !== null,
      positionSeconds: audio.currentTime,
      durationSeconds: Number.isFinite(audio.duration) ? audio.duration : 0,
    });
  }

  return (
    <>
      <audio
        ref={setElement}
        src={uri}
        onDurationChange={updateStatus}
        onTimeUpdate={updateStatus}
        onPlay={updateStatus}
        onPause={updateStatus}
        onError={updateStatus}
      />
      {children({
        ...status,
        togglePlayback: () => (status.isPlaying ? element?.pause() : void element?.play()),
        seekTo: (currentTime) => element && Object.assign(element, { currentTime }),
      })}
    </>
  );
}

export function BrowserVideoPlayer({ uri }: { uri: string }): ReactNode {
  return <video src={uri} controls style={FILL_STYLE} />;
}

export function BrowserVideoThumbnail({ uri }: { uri: string }): ReactNode {
  return <video src={uri} muted aria-hidden style={{ ...FILL_STYLE, objectFit: 'cover' }} />;
}
