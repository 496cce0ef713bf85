import { act, render, screen, waitFor } from '@testing-library/react-native';
import * as Audio from 'expo-audio';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import { useVideoPlayer } from 'expo-video';

import { deviceMedia } from '../media';

const mockFileUris = new Set<string>();
const mockUpload = jest.fn();

jest.mock('expo-file-system', () => {
  class MockFile {
    static downloadFileAsync = jest.fn();
    uri: string;
    type = 'image/jpeg';
    size = 2048;
    parentDirectory = { create: jest.fn() };
    upload = mockUpload;

    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return mockFileUris.has(this.uri);
    }
    async copy(destination: MockFile) {
      mockFileUris.add(destination.uri);
    }
    async move(destination: MockFile) {
      mockFileUris.delete(this.uri);
      mockFileUris.add(destination.uri);
    }
  }
  return { File: MockFile, Paths: { document: 'file:///documents' }, UploadType: { MULTIPART: 1 } };
});
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  setAudioModeAsync: jest.fn(),
  useAudioPlayer: jest.fn(),
  useAudioPlayerStatus: jest.fn(),
  useAudioRecorder: jest.fn(),
  useAudioRecorderState: () => ({ durationMillis: 0 }),
}));
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn() }));

const { storage, AudioPlayer, AudioRecorder, VideoThumbnail } = deviceMedia;
const REQUEST = { url: 'https://api.callstride.example/media', headers: {} };

beforeEach(() => mockFileUris.clear());

test('a copied file is stored in the document directory', async () => {
  await storage.copyFile('file:///cache/roof.jpg', 'asset/roof.jpg');

  expect(await storage.findFileUri('asset/roof.jpg')).toBe(
    'file:///documents/media/asset/roof.jpg',
  );
});

test.each([
  ['complete', 'file:///documents/media/asset/roof.jpg'],
  ['interrupted', null],
])('after a download that is %s, the stored file is %s', async (outcome, expectedUri) => {
  jest.mocked(File.downloadFileAsync).mockImplementation(async (_url, destination) => {
    mockFileUris.add(destination.uri);
    if (outcome === 'interrupted') throw new Error('Connection reset');
    return destination as File;
  });

  await Promise.allSettled([storage.downloadFile('asset/roof.jpg', REQUEST)]);

  expect(await storage.findFileUri('asset/roof.jpg')).toBe(expectedUri);
});

test('an upload is multipart and reports its progress as a ratio', async () => {
  const onProgress = jest.fn();
  const request = { ...REQUEST, mimeType: 'image/jpeg', parameters: { id: 'asset' }, onProgress };
  mockUpload.mockImplementation((_url, options) =>
    options.onProgress({ bytesSent: 50, totalBytes: 200 }),
  );

  await storage.uploadFile('asset/roof.jpg', request);

  expect(mockUpload.mock.lastCall).toMatchObject([
    REQUEST.url,
    { uploadType: 1, fieldName: 'file', parameters: { id: 'asset' } },
  ]);
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test.each([
  [{ granted: true, canAskAgain: false }, false],
  [{ granted: false, canAskAgain: true }, false],
  [{ granted: false, canAskAgain: false }, true],
])('permission %j counts as denied: %s', async (response, expectedIsDenied) => {
  jest.mocked(ImagePicker.getCameraPermissionsAsync).mockResolvedValue(response as never);

  expect(await deviceMedia.isPermissionDenied('camera')).toBe(expectedIsDenied);
});

test('a picked photo has the name and size of the compressed copy', async () => {
  const asset = {
    uri: 'file:///cache/copy.jpg',
    fileName: 'original.heic',
    fileSize: 9000,
    width: 1,
    height: 1,
  };
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await deviceMedia.openPhotoLibrary()).toEqual({
    uri: asset.uri,
    name: 'copy.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 2048,
  });
});

test('closing the camera gives no file', async () => {
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceMedia.openCamera('video')).toBeNull();
});

test('the audio session allows recording only while the recorder is mounted', async () => {
  const recorder = { prepareToRecordAsync: jest.fn(), record: jest.fn() };
  jest.mocked(Audio.useAudioRecorder).mockReturnValue(recorder as never);
  const setAudioMode = jest.mocked(Audio.setAudioModeAsync).mockClear();
  const renderControls = jest.fn();
  render(<AudioRecorder>{renderControls}</AudioRecorder>);

  await renderControls.mock.lastCall[0].startRecording();
  screen.unmount();

  expect(recorder.record).toHaveBeenCalled();
  expect(setAudioMode.mock.calls.map(([mode]) => mode.allowsRecording)).toEqual([true, false]);
});

test('playing finished audio starts from the beginning', async () => {
  const player = { seekTo: jest.fn(), play: jest.fn() };
  jest.mocked(Audio.useAudioPlayer).mockReturnValue(player as never);
  jest
    .mocked(Audio.useAudioPlayerStatus)
    .mockReturnValue({ playing: false, currentTime: 12, duration: 12 } as never);
  const renderControls = jest.fn();
  render(<AudioPlayer uri="file:///note.m4a">{renderControls}</AudioPlayer>);

  await act(async () => renderControls.mock.lastCall[0].togglePlayback());

  expect(player.seekTo).toHaveBeenCalledWith(0);
  expect(player.play).toHaveBeenCalled();
});

test('a video thumbnail is its first frame', async () => {
  const frame = { uri: 'file:///frame.jpg' };
  jest.mocked(useVideoPlayer).mockReturnValue({
    status: 'readyToPlay',
    addListener: () => ({ remove: jest.fn() }),
    generateThumbnailsAsync: async () => [frame],
  } as never);

  render(<VideoThumbnail uri="file:///tour.mp4" />);

  await waitFor(() => expect(screen.UNSAFE_getByType(Image).props.source).toBe(frame));
});
