// Writes src/data/licences.json, which the Licences screen shows.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import appManifest from '../package.json';
import { CONTENT_ENTRIES, KANJIVG_ATTRIBUTION } from './contentLicences.mts';

const OUTPUT_URL = new URL('../src/data/licences.json', import.meta.url);

// require.resolve cannot do this: the exports of most packages hide their licence file.
function getPackageDirectory(packageName: string): string {
  const directory = createRequire(import.meta.url)
    .resolve.paths(packageName)
    ?.map(modulesDirectory => path.join(modulesDirectory, packageName))
    .find(existsSync);
  if (!directory) {
    throw new Error(`Package "${packageName}" is not installed`);
  }
  return directory;
}

function readPackageFile(packageName: string, fileName: string): string {
  return readFileSync(path.join(getPackageDirectory(packageName), fileName), 'utf8');
}

function findCopyright(packageName: string): string | undefined {
  const fileName = readdirSync(getPackageDirectory(packageName)).find(name =>
    /^licen[cs]e/i.test(name),
  );
  return fileName && /Copyright .+/.exec(readPackageFile(packageName, fileName))?.[0];
}

function createSoftwareEntry(name: string) {
  const manifest = JSON.parse(readPackageFile(name, 'package.json')) as {
    license: string;
    author: string;
  };
  // A package without a licence file is credited to its author, given as "Name <email> (url)".
  const copyright = findCopyright(name) ?? `Copyright (c) ${manifest.author.replace(/ <.*/, '')}`;
  return { name, licence: manifest.license, copyright, group: 'software' };
}

/** The part of text that pattern matches, with each paragraph unwrapped to one line. */
function extractTerms(text: string, pattern: RegExp): string {
  const terms = pattern.exec(text)?.[0];
  if (!terms) {
    throw new Error(`Licence text does not match pattern ${pattern.source}`);
  }
  return terms
    .replaceAll('\r', '')
    .replace(/^-+\n/gm, '')
    .replace(/^(PREAMBLE|DEFINITIONS|PERMISSION & CONDITIONS|TERMINATION|DISCLAIMER)$/gm, '$1\n')
    .split('\n\n')
    .map(paragraph => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

const softwareEntries = Object.keys(appManifest.dependencies)
  .filter(name => !name.startsWith('@pochikana/'))
  .map(createSoftwareEntry);

// Each text comes from one package that uses the licence, without that package's copyright line.
const texts = {
  'OFL-1.1': extractTerms(
    readPackageFile('@expo-google-fonts/klee-one', 'LICENSE_FONT'),
    /SIL OPEN FONT LICENSE.+SOFTWARE\./s,
  ),
  'CC-BY-SA-3.0': KANJIVG_ATTRIBUTION,
  MIT: extractTerms(readPackageFile('react', 'LICENSE'), /Permission.+?SOFTWARE\./s),
  ISC: extractTerms(readPackageFile('lucide-react-native', 'LICENSE'), /Permission.+?SOFTWARE\./s),
};

const licences = { entries: [...CONTENT_ENTRIES, ...softwareEntries], texts };
writeFileSync(OUTPUT_URL, `${JSON.stringify(licences, null, 2)}\n`);
