import { parse as parsePlist } from 'plist';
import { z } from 'zod';
import { findCaptures, readFile } from '../projectFiles';
import { readTarget, TARGET_NAMES } from '../xcodeProject';

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

const entitlementsSchema = z.object({
  [APP_GROUPS_KEY]: z.array(z.string()).default([]),
});

/** Every configuration of both targets is entitled to the group in the code. */
export function checkAppGroup(projectRoot: string): string[] {
  const source = readFile(projectRoot, 'ios/Shared/WidgetSnapshotFile.swift');
  const [groupId] = findCaptures(source.text, /appGroupId = "(.+)"/g);
  if (!groupId) {
    return [`${source.path} does not declare appGroupId`];
  }

  const violations: string[] = [];
  for (const targetName of TARGET_NAMES) {
    const { buildConfigurationList } = readTarget(
      projectRoot,
      targetName,
    ).props;
    for (const { props } of buildConfigurationList.props.buildConfigurations) {
      const entitlementsPath = props.buildSettings.CODE_SIGN_ENTITLEMENTS;
      const entitledIds = entitlementsPath
        ? readAppGroupIds(projectRoot, `ios/${entitlementsPath}`)
        : [];
      if (!entitledIds.includes(groupId)) {
        violations.push(
          `${targetName} (${props.name}) is not entitled to ${groupId}`,
        );
      }
    }
  }
  return violations;
}

function readAppGroupIds(projectRoot: string, filePath: string): string[] {
  const entitlements = parsePlist(readFile(projectRoot, filePath).text);
  return entitlementsSchema.parse(entitlements)[APP_GROUPS_KEY];
}
