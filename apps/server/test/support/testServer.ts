import { parseConfig, productionConfigSchema } from '../../src/config';
import { createSmtpTransport } from '../../src/mailTransport';
import { startServer } from '../../src/server';
import { type Mailbox, startMailbox } from './mailbox';
import { createTestDatabase, type TestDatabase } from './testDatabase';

/** The environment of a server that uses `database` and `mailbox`, on a free port. */
export function createEnvironment(database: TestDatabase, mailbox: Mailbox): NodeJS.ProcessEnv {
  return {
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'feedback@pochikana.test',
    MAIL_TO: 'team@pochikana.test',
    PORT: '0',
  };
}

/** Starts one instance of the server in this process, and collects its log. */
export async function startInstance(environment: NodeJS.ProcessEnv) {
  const config = parseConfig(productionConfigSchema, environment);
  const logLines: string[] = [];
  const app = await startServer({
    config,
    mailTransport: createSmtpTransport(config.SMTP_URL),
    logStream: { write: line => logLines.push(line) },
  });
  return { url: app.listeningOrigin, logLines, stop: () => app.close() };
}

/** Starts the server on a loopback `port`, with a database and an SMTP listener of its own. */
export async function startTestServer({ port = 0 } = {}) {
  const database = await createTestDatabase();
  const mailbox = await startMailbox();
  const environment = createEnvironment(database, mailbox);

  async function releaseResources() {
    await mailbox.stop();
    await database.drop();
  }

  const instance = await startInstance({ ...environment, PORT: String(port) }).catch(
    async (error: unknown) => {
      await releaseResources();
      throw error;
    },
  );

  async function stop() {
    await instance.stop();
    await releaseResources();
  }

  return { database, mailbox, stop };
}
