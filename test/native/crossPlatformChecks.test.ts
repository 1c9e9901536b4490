/** @jest-environment node */
import fs from 'node:fs';
import path from 'node:path';
import { checkAutolinking } from '../../scripts/native/checks/autolinking';
import { checkReleaseBundle } from '../../scripts/native/checks/releaseBundle';
import { checkSnapshotDecoders } from '../../scripts/native/checks/snapshotDecoders';
import { checkSyntax } from '../../scripts/native/checks/syntax';
import { checkTurboModules } from '../../scripts/native/checks/turboModules';
import {
  CPP_MODULE,
  createProjectCopy,
  KOTLIN_DECODER,
  KOTLIN_DIRECTORY,
  MANIFEST,
  projectRoot,
  removeProjectCopy,
  replaceText,
  SWIFT_DECODER,
  writeFile,
} from './projectCopy';

beforeEach(createProjectCopy);
afterEach(removeProjectCopy);

describe('checkSyntax', () => {
  it.each([
    ['an unclosed Swift brace', SWIFT_DECODER, /}\n$/],
    ['an unclosed Kotlin parenthesis', KOTLIN_DECODER, /\)\n$/],
    ['an unclosed XML element', MANIFEST, '</receiver>'],
    ['a plist key without a value', 'ios/Tilth/Info.plist', '<true/>'],
  ])('reports %s', (_title, filePath, removedText) => {
    replaceText(filePath, removedText, '');

    expect(checkSyntax(projectRoot)).toEqual([
      expect.stringContaining(filePath),
    ]);
  });
});

describe('checkSnapshotDecoders', () => {
  it('reports a new snapshot field for both decoders', () => {
    replaceText('src/types/widgetSnapshot.ts', 'x: number;', '$& z: number;');

    expect(checkSnapshotDecoders(projectRoot)).toEqual([
      'Swift WidgetChartPoint lacks z: number',
      'Kotlin WidgetChartPoint lacks z: number',
    ]);
  });

  it('reports a nullable field that a decoder requires', () => {
    replaceText(SWIFT_DECODER, 'progress: Double?', 'progress: Double');

    expect(checkSnapshotDecoders(projectRoot)).toEqual([
      'Swift WidgetDay lacks progress: number | null',
      'Swift WidgetDay has unexpected progress: number',
    ]);
  });

  it('reports a missing enum case', () => {
    replaceText(KOTLIN_DECODER, '@SerialName("cold") COLD,', '');

    expect(checkSnapshotDecoders(projectRoot)).toEqual([
      "Kotlin WidgetMethod lacks 'cold'",
    ]);
  });

  it('reports a decoder of another version', () => {
    replaceText(KOTLIN_DECODER, /VERSION = \d+/, 'VERSION = 0');

    expect(checkSnapshotDecoders(projectRoot)).toEqual([
      expect.stringContaining('Kotlin decodes version 0'),
    ]);
  });
});

describe('checkTurboModules', () => {
  it.each([
    ['C++', CPP_MODULE, 'resetCache'],
    [
      'Objective-C++',
      'ios/Tilth/Modules/LiveActivityModule.mm',
      'updateActivity',
    ],
    ['Kotlin', `${KOTLIN_DIRECTORY}/WidgetSnapshotModule.kt`, 'writeSnapshot'],
  ])('reports a missing %s method', (_language, filePath, methodName) => {
    replaceText(filePath, methodName, 'renamedMethod');

    expect(checkTurboModules(projectRoot)).toEqual([
      expect.stringContaining(methodName),
    ]);
  });

  it('reports a C++ module without a spec', () => {
    fs.rmSync(path.join(projectRoot, 'src/specs/NativeTimeZoneCache.ts'));

    expect(checkTurboModules(projectRoot)).toEqual([
      'Codegen does not generate NativeTimeZoneCacheCxxSpec',
    ]);
  });
});

describe('checkAutolinking', () => {
  it('reports a dependency that one platform does not link', () => {
    writeFile(
      'react-native.config.js',
      "exports.dependencies = { 'react-native-svg': { platforms: { ios: null } } };",
    );

    expect(checkAutolinking(projectRoot)).toEqual([
      'react-native-svg is not autolinked on ios',
    ]);
  });
});

describe('checkReleaseBundle', () => {
  it('reports a bundled file from dev/', () => {
    writeFile('index.js', "require('./dev/fake');");
    writeFile('dev/fake.js', '');
    writeFile(
      'metro.config.js',
      `module.exports = {
        ...require('@react-native/metro-config').getDefaultConfig(__dirname),
        watchFolders: [require('node:fs').realpathSync('node_modules')],
      };`,
    );

    expect(checkReleaseBundle(projectRoot, 'ios')).toEqual([
      'The ios bundle contains dev/fake.js',
    ]);
  });
});
