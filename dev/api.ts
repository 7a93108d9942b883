import type { AddressInfo } from 'node:net';

import { allowPreviewOrigin } from './allowPreviewOrigin';
import { createFakeServer } from './fakeBackend/createFakeServer';
import { FakeSource } from './fakeBackend/FakeSource';
import { createServer } from '../server/src/createServer';
import { exitWithStartupError } from '../server/src/lifecycle';
import { loadEnvironment, parseSettings, type Settings } from '../server/src/settings';
import { createConfiguredSource } from '../server/src/sources/createConfiguredSource';

// Reachable from an Android emulator and from a phone on the same network.
const DEFAULT_HOST = '0.0.0.0';

function getSourceName({ yelpApiKey, databaseUrl }: Settings): string {
  if (yelpApiKey) {
    return 'Yelp';
  }
  return databaseUrl ? 'Catalog' : 'Sample data';
}

async function startDevApi(): Promise<void> {
  const environment = loadEnvironment();
  const settings = parseSettings({ ...environment, HOST: environment.HOST || DEFAULT_HOST });
  const { rateLimitPerMinute, trustedProxies } = settings;
  const source = createConfiguredSource(settings) ?? new FakeSource();
  const server =
    source instanceof FakeSource
      ? createFakeServer(source)
      : createServer({ source, rateLimitPerMinute, trustedProxies, logging: { level: 'warn' } });

  await allowPreviewOrigin(server);
  await server.listen({ host: settings.host, port: settings.port });

  const { port } = server.server.address() as AddressInfo;
  console.log(`API: http://localhost:${port} (source: ${getSourceName(settings)})`);
}

startDevApi().catch(exitWithStartupError);
