// Verifies that the exported bundles contain no dev tooling, and that Android's is within budget.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const EXPORT_DIRECTORY = '.cache/export';
const MAX_ANDROID_BYTES = 10_000_000;

function listBundledSources(platform: string): string[] {
  const directory = join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);
}

function getAndroidByteCount(): number {
  const metadata = JSON.parse(readFileSync(join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'));
  const { bundle, assets }: { bundle: string; assets: { path: string }[] } =
    metadata.fileMetadata.android;
  const paths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  return [...paths].reduce((sum, path) => sum + statSync(join(EXPORT_DIRECTORY, path)).size, 0);
}

for (const platform of ['ios', 'android']) {
  const sources = listBundledSources(platform);
  const devSources = sources.filter((source) => /^\/?(dev|e2e|bench)\/|__tests__/.test(source));
  if (!sources.includes('/src/AppRoot.tsx')) {
    throw new Error(`The source map for platform=${platform} does not list /src/AppRoot.tsx`);
  }
  if (devSources.length > 0) {
    throw new Error(`The bundle for platform=${platform} contains ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

const byteCount = getAndroidByteCount();
if (byteCount > MAX_ANDROID_BYTES) {
  throw new Error(`Android byteCount=${byteCount} exceeds MAX_ANDROID_BYTES=${MAX_ANDROID_BYTES}`);
}
console.log(`android: ${byteCount} bytes of bytecode and assets`);
