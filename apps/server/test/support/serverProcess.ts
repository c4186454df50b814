import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');

/** Runs `entryPoint` in a process that has no variable but those of `environment`. */
export function spawnEntryPoint(entryPoint: string, environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPoint], {
    cwd: SERVER_DIRECTORY,
    env: environment,
  });
  const exitResult = Promise.all([text(child.stderr), once(child, 'exit')]).then(([stderr]) => ({
    exitCode: child.exitCode,
    stderr,
  }));
  return { child, exitResult };
}

/** Resolves once the server of `entryPoint` listens. */
export async function startServerProcess(entryPoint: string, environment: NodeJS.ProcessEnv) {
  const { child, exitResult } = spawnEntryPoint(entryPoint, environment);

  let url: string | undefined;
  for await (const line of createInterface(child.stdout)) {
    url = /Server listening at (http:[^"]+)/.exec(line)?.[1];
    if (url) {
      break;
    }
  }
  if (!url) {
    throw new Error(`${entryPoint} exited before listening: ${(await exitResult).stderr}`);
  }
  // An unread pipe fills up and blocks the server's logger.
  child.stdout.resume();

  function stop() {
    child.kill('SIGTERM');
    return exitResult;
  }

  return { url, stdout: child.stdout, stop };
}
