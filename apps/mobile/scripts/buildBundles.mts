/** Builds the release Hermes bytecode of both platforms, and checks that it holds no tooling. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.join(import.meta.dirname, '..');
const NODE_MODULES = path.join(APP_DIRECTORY, '../../node_modules');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'build');

const HERMES_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMES_COMPILER = path.join(
  NODE_MODULES,
  'hermes-compiler/hermesc',
  HERMES_DIRECTORIES[process.platform] ?? 'linux64-bin',
  'hermesc',
);

const FORBIDDEN_DIRECTORIES = [
  path.join(APP_DIRECTORY, 'dev/'),
  path.join(APP_DIRECTORY, 'test/'),
  path.join(APP_DIRECTORY, 'e2e/'),
  path.join(NODE_MODULES, 'react-native-web/'),
];

function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, { cwd: APP_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] });
}

function buildJavaScript(platform: string, bundlePath: string, sourceMapPath: string): void {
  runCommand(process.execPath, [
    path.join(NODE_MODULES, 'react-native/cli.js'),
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // As in the Gradle and Xcode builds, which leave optimisation to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);
}

function assertNoForbiddenModules(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_DIRECTORIES.some(directory => source.startsWith(directory)),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development modules:\n${forbiddenSources.join('\n')}`);
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const flags = ['-emit-binary', '-O', '-output-source-map', '-w'];
  runCommand(HERMES_COMPILER, [...flags, '-out', bytecodePath, bundlePath]);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

// Sequential, because loading the Metro config empties NativeWind's cache.
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  buildJavaScript(platform, bundlePath, sourceMapPath);
  assertNoForbiddenModules(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);

  const megabytes = statSync(bytecodePath).size / 1_000_000;
  console.log(`${path.relative(APP_DIRECTORY, bytecodePath)}: ${megabytes.toFixed(2)} MB`);
}
