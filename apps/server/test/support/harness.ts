import { onTestFinished, vi } from 'vitest';

import { startMailbox } from './mailbox';
import { startServerProcess } from './serverProcess';
import { createTestDatabase } from './testDatabase';
import { createEnvironment, startInstance } from './testServer';

/** Retries `assertion` until it passes. */
export function waitUntil(assertion) {
  return vi.waitFor(assertion, { timeout: 45_000, interval: 100 });
}

// Each setUp function releases its resources when the current test finishes.

export async function setUpDatabase(options = {}) {
  const database = await createTestDatabase(options);
  onTestFinished(database.drop);
  return database;
}

export async function setUpMailbox() {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.stop);
  return mailbox;
}

export async function setUpInstance(environment) {
  const instance = await startInstance(environment);
  onTestFinished(instance.stop);
  return instance;
}

export async function setUpServerProcess(entryPoint, environment) {
  const serverProcess = await startServerProcess(entryPoint, environment);
  onTestFinished(serverProcess.stop);
  return serverProcess;
}

/** A database and a mailbox, with the environment of a server that uses them. */
export async function setUpEnvironment() {
  const database = await setUpDatabase();
  const mailbox = await setUpMailbox();
  return { database, mailbox, environment: createEnvironment(database, mailbox) };
}

export async function setUpServer(settings = {}) {
  const resources = await setUpEnvironment();
  const instance = await setUpInstance({ ...resources.environment, ...settings });
  return { ...resources, ...instance };
}
