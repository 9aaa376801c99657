/** `npm run dev`: the API, an SMTP inbox, Metro for a device, and the browser preview. */
import { type ChildProcess, spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { Backend, buildServer } from './backend/Backend';
import { getConfiguredDatabaseUrl } from './backend/databases';
import { REPOSITORY_ROOT } from './backend/paths';
import { findFreePort, listenOnLoopback, LOOPBACK_HOST, waitUntilResponding } from './backend/ports';
import { createPreviewServer } from './backend/previewServer';
import { demoLogins } from './demo/demoLogins';
import { importDemoWeather } from './demo/demoWeather';
import { seedDemoOrganisation } from './demo/seedDemoOrganisation';

const PREFERRED_PORTS = { api: 4000, preview: 3000, deviceMetro: 8081, previewMetro: 8082 };

const metroProcesses: ChildProcess[] = [];
let backend: Backend | undefined;

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? LOOPBACK_HOST
  );
}

/** Returns the port of the started Metro server. */
async function startMetro(
  args: string[],
  preferredPort: number,
  environment: Record<string, string>,
): Promise<number> {
  const port = await findFreePort(preferredPort);
  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', ...args, '--port', String(port)],
    {
      cwd: REPOSITORY_ROOT,
      stdio: ['ignore', 'inherit', 'inherit'],
      // Expo's offline mode skips its account and version checks. It does not affect the app.
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        ...environment,
      },
    },
  );
  metroProcesses.push(metro);
  await waitUntilResponding(`http://localhost:${port}/status`);
  return port;
}

async function stopDevelopment(exitCode: number): Promise<void> {
  metroProcesses.forEach((metro) => metro.kill());
  await backend?.stop();
  process.exit(exitCode);
}

async function startDevelopment(): Promise<void> {
  await buildServer();
  const apiPort = await findFreePort(PREFERRED_PORTS.api);
  backend = await Backend.start({
    databaseUrl: getConfiguredDatabaseUrl(),
    host: '0.0.0.0',
    port: apiPort,
    watchesSource: true,
  });
  await seedDemoOrganisation(backend);
  await importDemoWeather(backend);
  // The codes that the seed used are spent, and must not show beside the preview.
  backend.inbox.messages.length = 0;
  backend.inbox.onMessage = ({ recipient, code }) => console.log(`Sign-in code for ${recipient}: ${code}`);

  const deviceApiUrl = process.env.KOTHAR_API_URL || `http://${getLanAddress()}:${apiPort}`;
  const deviceMetroPort = await startMetro(['--dev-client'], PREFERRED_PORTS.deviceMetro, {
    KOTHAR_API_URL: deviceApiUrl,
  });
  const previewMetroPort = await startMetro(['dev', '--web'], PREFERRED_PORTS.previewMetro, {
    BROWSER: 'none',
  });
  const previewServer = createPreviewServer(backend, `http://localhost:${previewMetroPort}`);
  const previewPort = await listenOnLoopback(previewServer, await findFreePort(PREFERRED_PORTS.preview));

  const logins = Object.entries(demoLogins).map(
    ([role, login]) => `  ${role.padEnd(10)} ${login.phoneNumber}  ${login.name}`,
  );
  console.log(`
Kothar is running. Press Ctrl-C to stop.

  Preview    http://localhost:${previewPort}/preview
  API        ${backend.apiUrl} (from a phone: ${deviceApiUrl})
  Metro      http://${getLanAddress()}:${deviceMetroPort} (for a development build)

Test logins. Their sign-in codes appear here and beside the preview.
${logins.join('\n')}
`);
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stopDevelopment(0));

startDevelopment().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  return stopDevelopment(1);
});
