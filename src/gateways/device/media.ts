import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { File } from 'expo-file-system';
import {
  getCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerControllerQualityType,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { LocalFile } from '../files';
import type { MediaGateway } from '../media';
import { DeviceAudioPlayer, DeviceAudioRecorder } from './mediaAudio';
import { deviceMediaStorage } from './mediaStorage';
import { DeviceVideoPlayer, DeviceVideoThumbnail } from './mediaVideo';

const PERMISSION_APIS = {
  camera: { get: getCameraPermissionsAsync, request: requestCameraPermissionsAsync },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
};

const PICKER_OPTIONS: ImagePickerOptions = {
  quality: 0.7,
  videoQuality: UIImagePickerControllerQualityType.VGA640x480,
  // Converts HEIC to JPEG, which the server and every recipient can decode.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function convertPickerResult(result: ImagePickerResult): LocalFile | null {
  const asset = result.assets?.[0];
  if (!asset) return null;
  // The asset's own name, type and size can describe the original instead of the compressed copy.
  const { uri, name, type, size } = new File(asset.uri);
  return { uri, name, mimeType: type, sizeBytes: size };
}

export const deviceMedia: MediaGateway = {
  storage: deviceMediaStorage,
  async isPermissionDenied(permission) {
    const { granted, canAskAgain } = await PERMISSION_APIS[permission].get();
    return !granted && !canAskAgain;
  },
  requestPermission: async (permission) => (await PERMISSION_APIS[permission].request()).granted,
  openCamera: async (type) =>
    convertPickerResult(await launchCameraAsync({ ...PICKER_OPTIONS, mediaTypes: `${type}s` })),
  openPhotoLibrary: async () =>
    convertPickerResult(
      await launchImageLibraryAsync({ ...PICKER_OPTIONS, mediaTypes: ['images', 'videos'] }),
    ),
  AudioRecorder: DeviceAudioRecorder,
  AudioPlayer: DeviceAudioPlayer,
  VideoPlayer: DeviceVideoPlayer,
  VideoThumbnail: DeviceVideoThumbnail,
};
