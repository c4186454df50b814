import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { codegenConfig } from '../package.json';

const APP_DIRECTORY = path.join(__dirname, '..');
const KOTLIN_DIRECTORY = path.join(APP_DIRECTORY, 'android/app/src/main/java/com/pochikana/app');

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pochikana-codegen-'));

function readText(...pathSegments) {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

/** Returns the first group of each match, sorted. Throws on no match, so no test passes vacuously. */
function extractAll(source, pattern) {
  const values = [...source.matchAll(pattern)].map(match => match[1].replace(/\s+/g, ' ').trim());
  if (values.length === 0) {
    throw new Error(`No match for ${pattern}`);
  }
  return values.sort();
}

beforeAll(() => {
  const cliPath = path.join(require.resolve('react-native/package.json'), '../cli.js');
  execFileSync(process.execPath, [cliPath, 'codegen', '--outputPath', outputDirectory], {
    cwd: APP_DIRECTORY,
  });
});

afterAll(() => {
  rmSync(outputDirectory, { recursive: true });
});

describe('Android', () => {
  const moduleSource = readText(KOTLIN_DIRECTORY, 'keyboard/KeyboardLanguageModule.kt');

  it('overrides exactly the methods of the generated spec', () => {
    const specSource = readText(
      outputDirectory,
      'android/app/build/generated/source/codegen/java',
      'com/facebook/fbreact/specs/NativeKeyboardLanguageSpec.java',
    );

    expect(extractAll(moduleSource, /override fun (\w+)/g)).toEqual(
      extractAll(specSource, /public abstract \w+ (\w+)\(/g),
    );
  });

  it('is in the package in which Gradle generates the spec', () => {
    expect(extractAll(moduleSource, /^package (.+)/gm)).toEqual([
      codegenConfig.android.javaPackageName,
    ]);
  });

  it('is created by KeyboardLanguagePackage', () => {
    expect(readText(KOTLIN_DIRECTORY, 'keyboard/KeyboardLanguagePackage.kt')).toContain(
      'KeyboardLanguageModule(reactContext)',
    );
  });

  it('has its package added in MainApplication', () => {
    expect(readText(KOTLIN_DIRECTORY, 'MainApplication.kt')).toContain(
      'add(KeyboardLanguagePackage())',
    );
  });
});

describe('iOS', () => {
  const moduleSource = readText(APP_DIRECTORY, 'ios/Pochikana/KeyboardLanguageModule.mm');
  const generatedDirectory = path.join(outputDirectory, 'build/generated/ios/ReactCodegen');
  const headerPath = `${codegenConfig.name}/${codegenConfig.name}.h`;

  it('imports the generated header', () => {
    expect(moduleSource).toContain(`#import <${headerPath}>`);
  });

  it('implements exactly the method signatures of the generated protocol', () => {
    const [protocol] = extractAll(readText(generatedDirectory, headerPath), /@protocol(.+?)@end/gs);

    expect(extractAll(moduleSource, /- \(void\)([^{]+)/g)).toEqual(
      extractAll(protocol, /- \(void\)([^;]+)/g),
    );
  });

  it('has the moduleName that the TypeScript spec requests', () => {
    const specSource = readText(
      APP_DIRECTORY,
      codegenConfig.jsSrcsDir,
      'NativeKeyboardLanguage.ts',
    );

    expect(extractAll(moduleSource, /return @"(\w+)"/g)).toEqual(
      extractAll(specSource, /getEnforcing<Spec>\('(\w+)'\)/g),
    );
  });

  it('is in the generated module providers', () => {
    const [moduleName] = extractAll(moduleSource, /return @"(\w+)"/g);
    const [className] = extractAll(moduleSource, /@implementation (\w+)/g);

    expect(readText(generatedDirectory, 'RCTModuleProviders.mm')).toContain(
      `@"${moduleName}": @"${className}"`,
    );
  });
});
