import { createServer } from './createServer';
import { enableGracefulShutdown, exitWithStartupError } from './lifecycle';
import { loadEnvironment, parseSettings, SettingsError } from './settings';
import { createConfiguredSource } from './sources/createConfiguredSource';

async function startServer(): Promise<void> {
  const settings = parseSettings(loadEnvironment());
  const source = createConfiguredSource(settings);
  if (!source) {
    throw new SettingsError('DATABASE_URL or YELP_API_KEY is required; see server/.env.example');
  }

  const { host, port, rateLimitPerMinute, trustedProxies } = settings;
  const server = createServer({
    source,
    rateLimitPerMinute,
    trustedProxies,
    logging: { level: 'info' },
  });
  enableGracefulShutdown(server);
  await server.listen({ host, port });
}

startServer().catch(exitWithStartupError);
