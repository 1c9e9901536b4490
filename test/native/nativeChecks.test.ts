/** @jest-environment node */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  checkAndroidClasses,
  checkAndroidResources,
} from '../../scripts/native/checks/androidReferences';
import { checkAppGroup } from '../../scripts/native/checks/appGroup';
import { checkAutolinking } from '../../scripts/native/checks/autolinking';
import { checkIosAssets } from '../../scripts/native/checks/iosAssets';
import { checkReleaseBundle } from '../../scripts/native/checks/releaseBundle';
import { checkSnapshotDecoders } from '../../scripts/native/checks/snapshotDecoders';
import { checkSyntax } from '../../scripts/native/checks/syntax';
import {
  checkCmakeSources,
  checkTurboModules,
} from '../../scripts/native/checks/turboModules';
import {
  checkExtensionEmbedding,
  checkTargetMembership,
} from '../../scripts/native/checks/xcodeTargets';

const REPOSITORY_ROOT = path.join(__dirname, '../..');
const CPP_MODULE = 'cpp/TimeZoneCacheModule.cpp';
const PBXPROJ = 'ios/Tilth.xcodeproj/project.pbxproj';
const SWIFT_DECODER = 'ios/Shared/WidgetSnapshot.swift';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/tilth/widget';
const KOTLIN_DECODER = `${KOTLIN_DIRECTORY}/WidgetSnapshot.kt`;

let projectRoot;

beforeEach(() => {
  projectRoot = fs.mkdtempSync(
    path.join(fs.realpathSync(os.tmpdir()), 'tilth-test-'),
  );
  for (const directory of ['android', 'cpp', 'ios', 'src/specs', 'src/types']) {
    fs.cpSync(
      path.join(REPOSITORY_ROOT, directory),
      path.join(projectRoot, directory),
      {
        recursive: true,
        filter: (source) => !/\/(Pods|build|\.cxx|\.gradle)$/.test(source),
      },
    );
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectRoot, 'node_modules'),
  );
  fs.copyFileSync(
    path.join(REPOSITORY_ROOT, 'package.json'),
    path.join(projectRoot, 'package.json'),
  );
});

afterEach(() => {
  fs.rmSync(projectRoot, { recursive: true });
});

function writeFile(filePath, text) {
  const absolutePath = path.join(projectRoot, filePath);
  fs.mkdirSync(path.dirname(absolutePath), { recursive: true });
  fs.writeFileSync(absolutePath, text);
}

function replaceText(filePath, pattern, replacement) {
  const absolutePath = path.join(projectRoot, filePath);
  const text = fs.readFileSync(absolutePath, 'utf8');
  fs.writeFileSync(absolutePath, text.replace(pattern, replacement));
}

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

describe('checkTargetMembership', () => {
  it('reports a shared file for each target that lacks it', () => {
    writeFile('ios/Shared/New.swift', '');

    expect(checkTargetMembership(projectRoot)).toEqual([
      'ios/Shared/New.swift is missing from target Tilth',
      'ios/Shared/New.swift is missing from target TilthWidgets',
    ]);
  });

  it('reports a C++ file that the app target lacks', () => {
    writeFile('cpp/New.cpp', '');

    expect(checkTargetMembership(projectRoot)).toEqual([
      'cpp/New.cpp is missing from target Tilth',
    ]);
  });

  it('reports a target member that is not in its directory', () => {
    fs.rmSync(path.join(projectRoot, 'ios/Tilth/AppDelegate.swift'));

    expect(checkTargetMembership(projectRoot)).toEqual([
      'ios/Tilth/AppDelegate.swift is unexpected in target Tilth',
    ]);
  });
});

describe('checkExtensionEmbedding', () => {
  it('reports a missing embed phase', () => {
    replaceText(PBXPROJ, /\w+ \/\* Embed Foundation Extensions \*\/,/, '');

    expect(checkExtensionEmbedding(projectRoot)).toEqual([
      'Tilth does not embed TilthWidgets.appex',
    ]);
  });

  it('reports a missing target dependency', () => {
    replaceText(PBXPROJ, /\w+ \/\* PBXTargetDependency \*\/,/, '');

    expect(checkExtensionEmbedding(projectRoot)).toEqual([
      'Tilth does not depend on TilthWidgets',
    ]);
  });

  it("reports a bundle id without the app's prefix", () => {
    replaceText(PBXPROJ, /app\.tilth\.widgets/g, 'app.widgets');

    expect(checkExtensionEmbedding(projectRoot)).toEqual([
      'Bundle id app.widgets must start with app.tilth.',
    ]);
  });
});

describe('checkAppGroup', () => {
  it('reports a target that is entitled to another group', () => {
    replaceText(
      'ios/TilthWidgets/TilthWidgets.entitlements',
      'group.app.tilth',
      'group.other',
    );

    expect(checkAppGroup(projectRoot)).toEqual([
      'TilthWidgets (Debug) is not entitled to group.app.tilth',
      'TilthWidgets (Release) is not entitled to group.app.tilth',
    ]);
  });
});

describe('checkIosAssets', () => {
  it('reports a colour that is not in the catalog', () => {
    const themePath = 'ios/TilthWidgets/Theme/Theme.swift';
    replaceText(themePath, '"BodyText"', '"Unknown"');

    expect(checkIosAssets(projectRoot)).toEqual([
      `${themePath}: asset Unknown does not exist`,
    ]);
  });
});

describe('checkAndroidResources', () => {
  it('reports an undefined resource in XML', () => {
    replaceText(MANIFEST, '@style/BootTheme', '@style/Unknown');

    expect(checkAndroidResources(projectRoot)).toEqual([
      `${MANIFEST}: @style/Unknown does not exist`,
    ]);
  });

  it('reports an undefined resource in Kotlin', () => {
    const viewsPath = `${KOTLIN_DIRECTORY}/ProjectViews.kt`;
    replaceText(viewsPath, 'R.id.metric', 'R.id.unknown');

    expect(checkAndroidResources(projectRoot)).toEqual([
      `${viewsPath}: @id/unknown does not exist`,
    ]);
  });
});

describe('checkAndroidClasses', () => {
  it('reports a manifest class in the wrong package', () => {
    replaceText(MANIFEST, '.widget.ProjectWidget', '.ProjectWidget');

    expect(checkAndroidClasses(projectRoot)).toEqual([
      `${MANIFEST}: class app.tilth.ProjectWidgetProvider does not exist`,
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

describe('checkCmakeSources', () => {
  it('reports a C++ file that Android does not compile', () => {
    writeFile('cpp/New.cpp', '');

    expect(checkCmakeSources(projectRoot)).toEqual([
      'cpp/New.cpp is missing from android/app/src/main/jni/CMakeLists.txt',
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
