/** @jest-environment node */
import fs from 'node:fs';
import path from 'node:path';
import { checkAppGroup } from '../../scripts/native/checks/appGroup';
import { checkIosAssets } from '../../scripts/native/checks/iosAssets';
import {
  checkExtensionEmbedding,
  checkTargetMembership,
} from '../../scripts/native/checks/xcodeTargets';
import {
  createProjectCopy,
  PBXPROJ,
  projectRoot,
  removeProjectCopy,
  replaceText,
  writeFile,
} from './projectCopy';

beforeEach(createProjectCopy);
afterEach(removeProjectCopy);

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
