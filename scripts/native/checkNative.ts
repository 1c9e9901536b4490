/** Runs every check of ios/ and android/ that needs no platform SDK. */
import path from 'node:path';
import {
  checkAndroidClasses,
  checkAndroidResources,
} from './checks/androidReferences';
import { checkAppGroup } from './checks/appGroup';
import { checkAutolinking } from './checks/autolinking';
import { checkIosAssets } from './checks/iosAssets';
import { checkReleaseBundle } from './checks/releaseBundle';
import { checkSnapshotDecoders } from './checks/snapshotDecoders';
import { checkSyntax } from './checks/syntax';
import { checkCmakeSources, checkTurboModules } from './checks/turboModules';
import {
  checkExtensionEmbedding,
  checkTargetMembership,
} from './checks/xcodeTargets';

/** Returns one message per violation, or throws when a tool fails. */
type Check = (projectRoot: string) => string[];

const CHECKS: Record<string, Check> = {
  'Swift, Kotlin, plist and XML syntax': checkSyntax,
  'Xcode target membership': checkTargetMembership,
  'Widget extension embedding': checkExtensionEmbedding,
  'App Group ids': checkAppGroup,
  'iOS asset names': checkIosAssets,
  'Android resources': checkAndroidResources,
  'Android classes': checkAndroidClasses,
  'Snapshot decoders': checkSnapshotDecoders,
  'Codegen and TurboModule methods': checkTurboModules,
  'CMake sources': checkCmakeSources,
  Autolinking: checkAutolinking,
  'iOS release bundle': (root) => checkReleaseBundle(root, 'ios'),
  'Android release bundle': (root) => checkReleaseBundle(root, 'android'),
};

function runCheck(check: Check): string[] {
  try {
    return check(path.resolve(__dirname, '../..'));
  } catch (error) {
    return [String(error)];
  }
}

for (const [title, check] of Object.entries(CHECKS)) {
  const violations = runCheck(check);
  if (violations.length === 0) {
    console.log(`PASS ${title}`);
  } else {
    console.error([`FAIL ${title}`, ...violations].join('\n  '));
    process.exitCode = 1;
  }
}
