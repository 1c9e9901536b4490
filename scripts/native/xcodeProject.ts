import path from 'node:path';
import { PBXNativeTarget, XcodeProject } from '@bacons/xcode';

export const APP_TARGET = 'Tilth';
export const EXTENSION_TARGET = 'TilthWidgets';

/** Each target's own files are in the directory of its name under ios/. */
export const TARGET_NAMES = [APP_TARGET, EXTENSION_TARGET];

export function readTarget(
  projectRoot: string,
  targetName: string,
): PBXNativeTarget {
  const project = XcodeProject.open(
    path.join(projectRoot, 'ios/Tilth.xcodeproj/project.pbxproj'),
  );
  const target = project.rootObject.props.targets.find(
    (candidate) => candidate.props.name === targetName,
  );
  if (!target || !PBXNativeTarget.is(target)) {
    throw new Error(`project.pbxproj has no native target ${targetName}`);
  }
  return target;
}
