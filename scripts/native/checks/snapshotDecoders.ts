import { WIDGET_SNAPSHOT_VERSION } from '../../../src/types/widgetSnapshot';
import {
  findCaptures,
  type ProjectFile,
  readFile,
  readFiles,
} from '../projectFiles';
import {
  parseKotlinSchema,
  parseSwiftSchema,
  parseTypeScriptSchema,
  type Schema,
} from '../snapshotSchema';

const VERSION_PATTERN =
  /(?:widgetSnapshotVersion|WIDGET_SNAPSHOT_VERSION) = (\d+)/g;

/** The decoders have the snapshot's version, fields, types and enum cases. */
export function checkSnapshotDecoders(projectRoot: string): string[] {
  const fullSchema = parseTypeScriptSchema(
    readFile(projectRoot, 'src/types/widgetSnapshot.ts'),
  );
  // Android has no Live Activity.
  const widgetSchema = new Map(
    [...fullSchema].filter(([typeName]) => typeName.startsWith('Widget')),
  );
  const swiftFiles = readFiles(projectRoot, 'ios/Shared', ['.swift']);
  const kotlinFiles = readFiles(projectRoot, 'android/app/src', ['.kt']);

  return [
    ...compareSchemas('Swift', parseSwiftSchema(swiftFiles), fullSchema),
    ...compareSchemas('Kotlin', parseKotlinSchema(kotlinFiles), widgetSchema),
    ...compareVersion('Swift', swiftFiles),
    ...compareVersion('Kotlin', kotlinFiles),
  ];
}

function compareSchemas(
  language: string,
  actual: Schema,
  expected: Schema,
): string[] {
  return [...expected].flatMap(([typeName, expectedMembers]) => {
    const actualMembers = actual.get(typeName) ?? [];
    return [
      ...expectedMembers
        .filter((member) => !actualMembers.includes(member))
        .map((member) => `${language} ${typeName} lacks ${member}`),
      ...actualMembers
        .filter((member) => !expectedMembers.includes(member))
        .map((member) => `${language} ${typeName} has unexpected ${member}`),
    ];
  });
}

function compareVersion(language: string, files: ProjectFile[]): string[] {
  const [version = 'none'] = files.flatMap((file) =>
    findCaptures(file.text, VERSION_PATTERN),
  );
  if (Number(version) === WIDGET_SNAPSHOT_VERSION) {
    return [];
  }
  return [
    `${language} decodes version ${version}, expected ${WIDGET_SNAPSHOT_VERSION}`,
  ];
}
