import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

let appDirectory;

beforeEach(() => {
  appDirectory = mkdtempSync(path.join(tmpdir(), 'pochikana-env-'));
  mkdirSync(path.join(appDirectory, 'ios'));
});

afterEach(() => {
  rmSync(appDirectory, { recursive: true });
});

function runBuildPhase(configuration) {
  return spawnSync(path.join(__dirname, '../ios/check-api-url.sh'), {
    env: { ...process.env, CONFIGURATION: configuration, SRCROOT: path.join(appDirectory, 'ios') },
  });
}

it.each([
  [0, 'API_URL=https://api.example.com'],
  [0, 'API_URL="https://api.example.com"'],
  [1, 'API_URL=http://api.example.com'],
  [1, '# API_URL=https://api.example.com'],
])('exits with %i in a Release build when .env.production is %s', (expectedStatus, content) => {
  writeFileSync(path.join(appDirectory, '.env.production'), content);

  expect(runBuildPhase('Release').status).toBe(expectedStatus);
});

it.each([
  [1, 'Release'],
  [0, 'Debug'],
])('exits with %i in a %s build without .env.production', (expectedStatus, configuration) => {
  expect(runBuildPhase(configuration).status).toBe(expectedStatus);
});
