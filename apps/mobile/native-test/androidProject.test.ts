import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { name as appName } from '../app.json';
import { version } from '../package.json';

const ANDROID_DIRECTORY = path.join(__dirname, '../android');

function readText(relativePath) {
  return readFileSync(path.join(ANDROID_DIRECTORY, relativePath), 'utf8');
}

/** Resolves the quoted path on the line that starts with `settingName`. */
function resolveGradlePath(gradleFile, settingName) {
  const [, gradlePath] = readText(gradleFile).match(new RegExp(`^ *${settingName}.*"(.+)"`, 'm'));
  return path.resolve(
    ANDROID_DIRECTORY,
    gradlePath.replace('$rootDir', '.').replace('%OS-BIN%', 'linux64-bin'),
  );
}

it.each([
  ['pluginManagement', 'settings.gradle'],
  ['includeBuild', 'settings.gradle'],
  ['reactNativeDir', 'app/build.gradle'],
  ['codegenDir', 'app/build.gradle'],
  ['cliFile', 'app/build.gradle'],
  ['hermesCommand', 'app/build.gradle'],
])('points %s in %s at an existing path', (settingName, gradleFile) => {
  expect(existsSync(resolveGradlePath(gradleFile, settingName))).toBe(true);
});

it('packages the directory that holds fonts/ as assets', () => {
  expect(resolveGradlePath('app/build.gradle', 'main.assets.srcDir')).toBe(
    path.join(__dirname, '../assets'),
  );
});

it('has the version of package.json', () => {
  expect(readText('app/build.gradle')).toContain(`versionName "${version}"`);
});

it('starts the component that index.js registers', () => {
  expect(readText('app/src/main/java/com/pochikana/app/MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});
