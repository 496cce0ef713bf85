import axios from 'axios';
import { createStore } from 'zustand/vanilla';

import type { MediaStorage } from '@/gateways/media';

import { useDeviceStore } from '../deviceStore';

const CACHE_NAME = 'callstride.dev.media';

const fileUriStore = createStore<Record<string, string>>(() => ({}));

function requireConnection(): void {
  if (useDeviceStore.getState().isOffline) throw new Error('The simulated phone is offline');
}

function selectDescendants(paths: string[], directory: string): string[] {
  return paths.filter((path) => path.startsWith(`${directory}/`));
}

function selectEntryNames(paths: string[], directory: string): string[] {
  const depth = directory.split('/').length;
  const names = selectDescendants(paths, directory).flatMap((path) => path.split('/')[depth] ?? []);
  return [...new Set(names)];
}

/** For Jest. It records which paths exist, and every transfer succeeds while online. */
export const inMemoryMediaStorage: MediaStorage = {
  copyFile: async (sourceUri, path) => fileUriStore.setState({ [path]: sourceUri }),
  findFileUri: async (path) => fileUriStore.getState()[path] ?? null,
  async downloadFile(path) {
    requireConnection();
    const uri = `file:///media/${path}`;
    fileUriStore.setState({ [path]: uri });
    return uri;
  },
  async uploadFile() {
    requireConnection();
    return { status: 200, body: '{}' };
  },
  listDirectory: async (path) => selectEntryNames(Object.keys(fileUriStore.getState()), path),
  async deleteDirectory(directory) {
    const fileUris = { ...fileUriStore.getState() };
    for (const path of selectDescendants(Object.keys(fileUris), directory)) delete fileUris[path];
    fileUriStore.setState(fileUris, true);
  },
};

function getCacheKey(path: string): string {
  return `/${encodeURIComponent(path)}`;
}

async function readBlob(path: string): Promise<Blob | undefined> {
  return (await caches.match(getCacheKey(path), { cacheName: CACHE_NAME }))?.blob();
}

async function fetchIntoCache(path: string, url: string, init?: RequestInit): Promise<Blob> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`Fetching path=${path} failed with status=${response.status}`);
  const blob = await response.blob();
  await (await caches.open(CACHE_NAME)).put(getCacheKey(path), new Response(blob));
  return blob;
}

async function listCachedPaths(): Promise<string[]> {
  const requests = await (await caches.open(CACHE_NAME)).keys();
  return requests.map((request) => decodeURIComponent(new URL(request.url).pathname.slice(1)));
}

/** Keeps files in the browser's Cache Storage, and transfers them to and from the real server. */
export const browserMediaStorage: MediaStorage = {
  copyFile: async (sourceUri, path) => void (await fetchIntoCache(path, sourceUri)),
  async findFileUri(path) {
    const blob = await readBlob(path);
    return blob ? URL.createObjectURL(blob) : null;
  },
  async downloadFile(path, { url, headers }) {
    requireConnection();
    return URL.createObjectURL(await fetchIntoCache(path, url, { headers }));
  },
  async uploadFile(path, { url, headers, parameters, signal, onProgress }) {
    requireConnection();
    const { status, data } = await axios.postForm<string>(
      url,
      { ...parameters, file: await readBlob(path) },
      {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      },
    );
    return { status, body: data };
  },
  listDirectory: async (path) => selectEntryNames(await listCachedPaths(), path),
  async deleteDirectory(directory) {
    const cache = await caches.open(CACHE_NAME);
    for (const path of selectDescendants(await listCachedPaths(), directory)) {
      await cache.delete(getCacheKey(path));
    }
  },
};
