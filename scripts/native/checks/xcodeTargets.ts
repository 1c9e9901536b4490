import path from 'node:path';
import {
  PBXCopyFilesBuildPhase,
  PBXFileReference,
  type PBXNativeTarget,
} from '@bacons/xcode';
import { listFiles } from '../projectFiles';
import {
  APP_TARGET,
  EXTENSION_TARGET,
  readTarget,
  TARGET_NAMES,
} from '../xcodeProject';

/** The `dstSubfolderSpec` of an app bundle's PlugIns directory. */
const PLUGINS_DESTINATION = 13;

/**
 * A target compiles exactly the sources of its directory and ios/Shared, and
 * the app target also those of cpp/.
 */
export function checkTargetMembership(projectRoot: string): string[] {
  return TARGET_NAMES.flatMap((targetName) => {
    const actualPaths = listSourcePaths(readTarget(projectRoot, targetName));
    const expectedPaths = [
      ...listFiles(projectRoot, `ios/${targetName}`),
      ...listFiles(projectRoot, 'ios/Shared'),
      ...(targetName === APP_TARGET ? listFiles(projectRoot, 'cpp') : []),
    ].filter((filePath) => /\.(swift|mm?|cpp)$/.test(filePath));

    return [
      ...expectedPaths
        .filter((filePath) => !actualPaths.includes(filePath))
        .map((filePath) => `${filePath} is missing from target ${targetName}`),
      ...actualPaths
        .filter((filePath) => !expectedPaths.includes(filePath))
        .map((filePath) => `${filePath} is unexpected in target ${targetName}`),
    ];
  });
}

function listSourcePaths(target: PBXNativeTarget): string[] {
  return target
    .getSourcesBuildPhase()
    .props.files.map((buildFile) => buildFile.props.fileRef)
    .filter((reference) => PBXFileReference.is(reference))
    .map((reference) => path.posix.join('ios', reference.getFullPath()));
}

export function checkExtensionEmbedding(projectRoot: string): string[] {
  const app = readTarget(projectRoot, APP_TARGET);
  const extension = readTarget(projectRoot, EXTENSION_TARGET);
  const violations: string[] = [];

  if (!app.getDependencyForTarget(extension)) {
    violations.push(`${APP_TARGET} does not depend on ${EXTENSION_TARGET}`);
  }
  if (!listPluginNames(app).includes(`${EXTENSION_TARGET}.appex`)) {
    violations.push(`${APP_TARGET} does not embed ${EXTENSION_TARGET}.appex`);
  }
  const expectedPrefix = `${getBundleId(app)}.`;
  if (!getBundleId(extension).startsWith(expectedPrefix)) {
    violations.push(
      `Bundle id ${getBundleId(extension)} must start with ${expectedPrefix}`,
    );
  }
  return violations;
}

function listPluginNames(target: PBXNativeTarget): string[] {
  return target.props.buildPhases
    .filter((phase) => PBXCopyFilesBuildPhase.is(phase))
    .filter(
      (phase) => Number(phase.props.dstSubfolderSpec) === PLUGINS_DESTINATION,
    )
    .flatMap((phase) => phase.props.files)
    .flatMap((buildFile) => buildFile.props.fileRef?.props.path ?? []);
}

function getBundleId(target: PBXNativeTarget): string {
  return target.getDefaultBuildSetting('PRODUCT_BUNDLE_IDENTIFIER');
}
