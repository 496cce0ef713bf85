// Verifies, from their source maps, that the exported production bundles contain no dev tooling.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const EXPORT_DIRECTORY = '.cache/export';

function listBundledSources(platform: string): string[] {
  const directory = join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);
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
