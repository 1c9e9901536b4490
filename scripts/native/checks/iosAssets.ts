import { findCaptures, listFiles, readFiles } from '../projectFiles';
import { TARGET_NAMES } from '../xcodeProject';

const ASSET_PATH_PATTERN = /(\w+)\.(?:colorset|imageset)\//g;
const ASSET_REFERENCE_PATTERN = /(?:Color|Image)\((?:named: )?"(\w+)"\)/g;

/** Every colour and image that Swift names is in its target's catalog. */
export function checkIosAssets(projectRoot: string): string[] {
  return TARGET_NAMES.flatMap((targetName) => {
    const directory = `ios/${targetName}`;
    const assetNames = listFiles(projectRoot, directory).flatMap((filePath) =>
      findCaptures(filePath, ASSET_PATH_PATTERN),
    );
    return readFiles(projectRoot, directory, ['.swift']).flatMap((file) =>
      findCaptures(file.text, ASSET_REFERENCE_PATTERN)
        .filter((assetName) => !assetNames.includes(assetName))
        .map((assetName) => `${file.path}: asset ${assetName} does not exist`),
    );
  });
}
