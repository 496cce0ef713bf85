// Starts the backend with its stand-ins, the app and the dashboard. Ctrl-C stops them all.
import { concurrently } from 'concurrently';

import { getPort } from './urls';

const portBase = Number(process.env.PORT_BASE ?? 8080);
const expoArguments = process.argv.slice(2).join(' ');

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run -s dev:server' },
    {
      name: 'app',
      command: `expo start dev --port ${getPort('app', portBase)} ${expoArguments}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
    { name: 'dashboard', command: 'npm run -s dev --workspace dashboard' },
  ],
  { killOthersOn: ['failure', 'success'] },
);
result.catch(() => process.exit(1));
