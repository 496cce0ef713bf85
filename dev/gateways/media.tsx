import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import type { MediaGateway } from '@/gateways/media';

import { isPermissionDenied } from '../deviceStore';
import { browserFiles, createLocalFile } from './files';
import {
  BrowserAudioPlayer,
  BrowserVideoPlayer,
  BrowserVideoThumbnail,
  FakeAudioRecorder,
} from './mediaPlayers';
import { createSamplePhoto, createSampleVideo } from './mediaSamples';
import { browserMediaStorage, inMemoryMediaStorage } from './mediaStorage';
import { DevButton, DevText } from '../panel/controls';

const useCamera = create<{ closeCamera: ((hasCaptured: boolean) => void) | null }>(() => ({
  closeCamera: null,
}));

export const fakeMedia: MediaGateway = {
  storage: 'caches' in globalThis ? browserMediaStorage : inMemoryMediaStorage,
  isPermissionDenied: async (permission) => isPermissionDenied(permission),
  requestPermission: async (permission) => !isPermissionDenied(permission),
  async openCamera(type) {
    const createSample = type === 'image' ? createSamplePhoto : createSampleVideo;
    const hasCaptured = await new Promise((closeCamera) => useCamera.setState({ closeCamera }));
    const file = hasCaptured ? createLocalFile(await createSample()) : null;
    useCamera.setState({ closeCamera: null });
    return file;
  },
  openPhotoLibrary: () => browserFiles.pickFile(['image/*', 'video/*']),
  AudioRecorder: FakeAudioRecorder,
  AudioPlayer: BrowserAudioPlayer,
  VideoPlayer: BrowserVideoPlayer,
  VideoThumbnail: BrowserVideoThumbnail,
};

export function FakeCamera(): ReactNode {
  const { closeCamera } = useCamera();
  return (
    closeCamera && (
      <View style={styles.screen}>
        <View style={styles.viewfinder}>
          <DevText>Simulated camera</DevText>
        </View>
        <DevButton label="Capture" color="#DC2626" onPress={() => closeCamera(true)} />
        <DevButton label="Close camera" onPress={() => closeCamera(false)} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, gap: 12, padding: 48, backgroundColor: '#000000' },
  viewfinder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
