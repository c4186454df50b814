import { parseConfig, productionConfigSchema } from './config';
import { exitWithError } from './exitWithError';
import { createSmtpTransport } from './mailTransport';
import { startServer } from './server';
import { closeOnSignal } from './shutdown';

try {
  const config = parseConfig(productionConfigSchema, process.env);
  const app = await startServer({ config, mailTransport: createSmtpTransport(config.SMTP_URL) });
  closeOnSignal(app);
} catch (error) {
  exitWithError(error);
}
