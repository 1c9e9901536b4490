import {
  findCaptures,
  listFiles,
  type ProjectFile,
  readFiles,
} from '../projectFiles';

const NAMESPACE = 'app.tilth';
const MAIN_DIRECTORY = 'android/app/src/main';

// Each pattern captures a resource's type and then its name. Names that start
// with abc_ belong to AppCompat.
const RESOURCE_PATH_PATTERN = /\/res\/([a-z]+)[^/]*\/(\w+)\./g;
const VALUE_DEFINITION_PATTERN = /<(color|dimen|string|style) name="([\w.]+)"/g;
const ID_DEFINITION_PATTERN = /@\+(id)\/(\w+)/g;
const XML_REFERENCE_PATTERN = /@([a-z]+)\/(?!abc_)([\w.]+)/g;
const KOTLIN_REFERENCE_PATTERN = /(?<!android\.)\bR\.([a-z]+)\.(\w+)/g;

const CLASS_REFERENCE_PATTERN = /android:(?:name|configure)="([\w.]+)"/g;

export function checkAndroidResources(projectRoot: string): string[] {
  const xmlFiles = readFiles(projectRoot, MAIN_DIRECTORY, ['.xml']);
  const kotlinFiles = readFiles(projectRoot, MAIN_DIRECTORY, ['.kt']);
  const definedResources = new Set([
    ...listFiles(projectRoot, MAIN_DIRECTORY).flatMap((filePath) =>
      findResources(filePath, RESOURCE_PATH_PATTERN),
    ),
    ...xmlFiles.flatMap((file) => [
      ...findResources(file.text, VALUE_DEFINITION_PATTERN),
      ...findResources(file.text, ID_DEFINITION_PATTERN),
    ]),
  ]);

  const findViolations = (files: ProjectFile[], pattern: RegExp): string[] =>
    files.flatMap((file) =>
      findResources(file.text, pattern)
        .filter((resource) => !definedResources.has(resource))
        .map((resource) => `${file.path}: ${resource} does not exist`),
    );
  return [
    ...findViolations(xmlFiles, XML_REFERENCE_PATTERN),
    ...findViolations(kotlinFiles, KOTLIN_REFERENCE_PATTERN),
  ];
}

function findResources(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(
    (match) => `@${match.slice(1).join('/')}`,
  );
}

/** Every class of the app that the manifest or a resource names exists. */
export function checkAndroidClasses(projectRoot: string): string[] {
  const definedClasses = readFiles(projectRoot, MAIN_DIRECTORY, [
    '.kt',
  ]).flatMap(listQualifiedClassNames);

  return readFiles(projectRoot, MAIN_DIRECTORY, ['.xml']).flatMap((file) =>
    findCaptures(file.text, CLASS_REFERENCE_PATTERN)
      .map((name) => (name.startsWith('.') ? NAMESPACE + name : name))
      .filter((name) => name.startsWith(`${NAMESPACE}.`))
      .filter((name) => !definedClasses.includes(name))
      .map((name) => `${file.path}: class ${name} does not exist`),
  );
}

function listQualifiedClassNames(file: ProjectFile): string[] {
  const [packageName = ''] = findCaptures(file.text, /^package ([\w.]+)/gm);
  return findCaptures(file.text, /^class (\w+)/gm).map(
    (className) => `${packageName}.${className}`,
  );
}
