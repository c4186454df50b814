import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import xcode from 'xcode';

import { name as appName } from '../app.json';
import { version } from '../package.json';

const IOS_DIRECTORY = path.join(__dirname, '../ios');

const fontNames = readdirSync(path.join(__dirname, '../assets/fonts'))
  .filter(name => /\.[ot]tf$/.test(name))
  .sort();
const { objects } = xcode
  .project(path.join(IOS_DIRECTORY, 'Pochikana.xcodeproj/project.pbxproj'))
  .parseSync().hash.project;

function readText(relativePath) {
  return readFileSync(path.join(IOS_DIRECTORY, relativePath), 'utf8');
}

function listAppFiles(namePattern) {
  return readdirSync(path.join(IOS_DIRECTORY, 'Pochikana'))
    .filter(name => namePattern.test(name))
    .map(name => `Pochikana/${name}`)
    .sort();
}

/** The parser keeps each object's comment as a sibling string entry. */
function listObjects(type) {
  return Object.values(objects[type]).filter(value => typeof value === 'object');
}

function getFilePath(fileReference) {
  return fileReference.path.replaceAll('"', '');
}

function listBuildPhaseFiles(phaseType) {
  const [phase] = listObjects(phaseType);
  return phase.files
    .map(({ value }) => getFilePath(objects.PBXFileReference[objects.PBXBuildFile[value].fileRef]))
    .sort();
}

describe('project.pbxproj', () => {
  it('references only files that exist, apart from those of CocoaPods and the build', () => {
    const missingPaths = listObjects('PBXFileReference')
      .map(getFilePath)
      .filter(filePath => !/Pods-Pochikana|\.app$/.test(filePath))
      .filter(filePath => !existsSync(path.join(IOS_DIRECTORY, filePath)));

    expect(missingPaths).toEqual([]);
  });

  it('compiles every source file', () => {
    expect(listBuildPhaseFiles('PBXSourcesBuildPhase')).toEqual(listAppFiles(/\.(swift|mm?)$/));
  });

  it('bundles every font and resource file', () => {
    expect(listBuildPhaseFiles('PBXResourcesBuildPhase')).toEqual([
      ...fontNames.map(name => `../assets/fonts/${name}`),
      ...listAppFiles(/\.(storyboard|xcassets|xcprivacy)$/),
    ]);
  });

  it('has the version of package.json in both configurations', () => {
    const versions = listObjects('XCBuildConfiguration').flatMap(
      ({ buildSettings }) => buildSettings.MARKETING_VERSION ?? [],
    );

    expect(versions).toEqual([version, version]);
  });
});

it('lists exactly the bundled fonts in Info.plist', () => {
  const listedFontNames = readText('Pochikana/Info.plist').match(/[\w-]+\.[ot]tf/g);

  expect(listedFontNames.sort()).toEqual(fontNames);
});

it('starts the component that index.js registers', () => {
  expect(readText('Pochikana/SceneDelegate.swift')).toContain(`withModuleName: "${appName}"`);
});
