import { parseConfig, serverConfigSchema } from '../src/config';
import { exitWithError } from '../src/exitWithError';
import { runMigrations } from '../src/migrations';
import { startServer } from '../src/server';
import { closeOnSignal } from '../src/shutdown';
import { consoleMailTransport } from './consoleMailTransport';
import { createDatabaseIfMissing, getDevelopmentDatabaseUrl } from './database';

try {
  const config = parseConfig(serverConfigSchema, {
    MAIL_FROM: 'feedback@pochikana.test',
    MAIL_TO: 'team@pochikana.test',
    ...process.env,
    DATABASE_URL: getDevelopmentDatabaseUrl(),
  });
  const databaseName = decodeURI(new URL(config.DATABASE_URL).pathname.slice(1));
  await createDatabaseIfMissing(databaseName);
  await runMigrations(config.DATABASE_URL);
  const app = await startServer({ config, mailTransport: consoleMailTransport });
  closeOnSignal(app);
} catch (error) {
  exitWithError(error);
}
