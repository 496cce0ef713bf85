import type { ComponentType, ReactNode } from 'react';

import type { LocalFile } from './files';

export type CapturePermission = 'camera' | 'microphone';

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
}

export interface UploadRequest extends TransferRequest {
  mimeType: string;
  /** Form fields that accompany the part named `file`. */
  parameters: Record<string, string>;
  signal?: AbortSignal;
  onProgress(ratio: number): void;
}

/** Durable files. Paths are relative, because iOS moves the app's directory on an update. */
export interface MediaStorage {
  copyFile(sourceUri: string, path: string): Promise<void>;
  findFileUri(path: string): Promise<string | null>;
  /** Resolves to the file's URI. A failed download leaves nothing at `path`. */
  downloadFile(path: string, request: TransferRequest): Promise<string>;
  /** Sends a multipart POST. Resolves for any HTTP status, and rejects if there is no response. */
  uploadFile(path: string, request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Resolves to the names of the entries, or to none if the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  deleteDirectory(path: string): Promise<void>;
}

export interface AudioRecording {
  durationSeconds: number;
  startRecording(): Promise<void>;
  stopRecording(): Promise<LocalFile>;
}

export interface AudioPlayback {
  isPlaying: boolean;
  hasFailed: boolean;
  positionSeconds: number;
  durationSeconds: number;
  togglePlayback(): void;
  seekTo(positionSeconds: number): void;
}

export interface AudioRecorderProps {
  children(recording: AudioRecording): ReactNode;
}

export interface AudioPlayerProps {
  uri: string;
  children(playback: AudioPlayback): ReactNode;
}

export interface MediaGateway {
  storage: MediaStorage;
  /** True if the user has refused `permission` and only the system settings can grant it. */
  isPermissionDenied(permission: CapturePermission): Promise<boolean>;
  /** Resolves to true if `permission` is granted. */
  requestPermission(permission: CapturePermission): Promise<boolean>;
  /** Resolves to null if the user cancels. */
  openCamera(type: 'image' | 'video'): Promise<LocalFile | null>;
  /** Picks a photo or video without any permission. Resolves to null if the user cancels. */
  openPhotoLibrary(): Promise<LocalFile | null>;
  /** The audio components own a native object while mounted. `children` draws the controls. */
  AudioRecorder: ComponentType<AudioRecorderProps>;
  AudioPlayer: ComponentType<AudioPlayerProps>;
  /** The video components fill their parent. */
  VideoPlayer: ComponentType<{ uri: string }>;
  VideoThumbnail: ComponentType<{ uri: string }>;
}
