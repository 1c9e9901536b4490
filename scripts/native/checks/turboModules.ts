import path from 'node:path';
import { codegenConfig } from '../../../package.json';
import { runCommand, runInTemporaryDirectory } from '../commands';
import { findCaptures, listFiles, readFile, readFiles } from '../projectFiles';

const SCHEMA_SCRIPT_PATH =
  'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js';
const SPECS_SCRIPT_PATH =
  'node_modules/react-native/scripts/generate-specs-cli.js';
const CMAKE_DIRECTORY = 'android/app/src/main/jni';

/** Codegen accepts the specs, and native code has every generated method. */
export function checkTurboModules(projectRoot: string): string[] {
  return runInTemporaryDirectory((outputDirectory) => {
    runCodegen(projectRoot, 'ios', outputDirectory);
    runCodegen(projectRoot, 'android', outputDirectory);
    return [
      ...findMissingCpp(projectRoot, outputDirectory),
      ...findMissingObjectiveC(projectRoot, outputDirectory),
      ...findMissingKotlin(projectRoot, outputDirectory),
    ];
  });
}

/** The Android build compiles every file of cpp/. */
export function checkCmakeSources(projectRoot: string): string[] {
  const cmakeFile = readFile(projectRoot, `${CMAKE_DIRECTORY}/CMakeLists.txt`);
  const cmakeArguments = cmakeFile.text.split(/[\s()]+/);
  return listFiles(projectRoot, 'cpp')
    .filter(
      (filePath) =>
        !cmakeArguments.includes(
          path.posix.relative(CMAKE_DIRECTORY, filePath),
        ),
    )
    .map((filePath) => `${filePath} is missing from ${cmakeFile.path}`);
}

/**
 * Writes to `outputDirectory/platform` with the scripts that Gradle runs,
 * because `react-native codegen` ignores `javaPackageName`.
 */
function runCodegen(
  projectRoot: string,
  platform: 'ios' | 'android',
  outputDirectory: string,
): void {
  const schemaPath = path.join(outputDirectory, `${platform}.json`);
  runCommand(projectRoot, 'node', [
    SCHEMA_SCRIPT_PATH,
    '--platform',
    platform,
    schemaPath,
    codegenConfig.jsSrcsDir,
  ]);
  runCommand(projectRoot, 'node', [
    SPECS_SCRIPT_PATH,
    `--platform=${platform}`,
    `--schemaPath=${schemaPath}`,
    `--outputDir=${path.join(outputDirectory, platform)}`,
    `--libraryName=${codegenConfig.name}`,
    `--javaPackageName=${codegenConfig.android.javaPackageName}`,
  ]);
}

/** A spec that cpp/ implements needs neither Objective-C++ nor Kotlin. */
function listCppSpecNames(projectRoot: string): string[] {
  return findCaptures(
    readSource(projectRoot, 'cpp', '.cpp'),
    /public (\w+)CxxSpec</g,
  );
}

function listPlatformSpecNames(projectRoot: string): string[] {
  const cppSpecNames = listCppSpecNames(projectRoot);
  return listFiles(projectRoot, codegenConfig.jsSrcsDir)
    .map((specPath) => path.basename(specPath, '.ts'))
    .filter((specName) => !cppSpecNames.includes(specName));
}

function findMissingCpp(
  projectRoot: string,
  outputDirectory: string,
): string[] {
  const header = readFile(outputDirectory, `ios/${codegenConfig.name}JSI.h`);
  const source = readSource(projectRoot, 'cpp', '.cpp');
  return listCppSpecNames(projectRoot).flatMap((specName) => {
    const [classBody] = findCaptures(
      header.text,
      new RegExp(` ${specName}CxxSpec :(.+?)private:`, 'gs'),
    );
    if (classBody === undefined) {
      return [`Codegen does not generate ${specName}CxxSpec`];
    }
    return findCaptures(classBody, /methodMap_\["(\w+)"\]/g)
      .filter((methodName) => !source.includes(` ${methodName}(jsi::Runtime&`))
      .map((methodName) => `No C++ file defines ${methodName}`);
  });
}

function findMissingObjectiveC(
  projectRoot: string,
  outputDirectory: string,
): string[] {
  const { name, ios } = codegenConfig;
  const header = readFile(outputDirectory, `ios/${name}/${name}.h`);
  const expectedMethods = listPlatformSpecNames(projectRoot)
    .flatMap((specName) =>
      findCaptures(
        header.text,
        new RegExp(`@protocol ${specName}Spec (.+?)@end`, 'gs'),
      ),
    )
    .flatMap((protocol) => findCaptures(protocol, /^(- [^;]+);/gm))
    .map(collapseWhitespace);
  const expectedClasses = Object.values(ios.modulesProvider).map(
    (className) => `@implementation ${className}`,
  );

  const source = readSource(projectRoot, 'ios', '.mm');
  return [...expectedClasses, ...expectedMethods]
    .filter((declaration) => !source.includes(`${declaration} `))
    .map((declaration) => `No Objective-C++ file has ${declaration}`);
}

function findMissingKotlin(
  projectRoot: string,
  outputDirectory: string,
): string[] {
  const specFileNames = listPlatformSpecNames(projectRoot).map(
    (specName) => `${specName}Spec.java`,
  );
  const expectedDeclarations = readFiles(outputDirectory, 'android/java', [
    '.java',
  ])
    .filter((file) => specFileNames.includes(path.basename(file.path)))
    .flatMap((file) => [
      ...findCaptures(file.text, /^package (.+);/gm).map(
        (packageName) =>
          `import ${packageName}.${path.basename(file.path, '.java')}`,
      ),
      ...findCaptures(file.text, /abstract .+ (\w+)\(/g).map(
        (methodName) => `override fun ${methodName}(`,
      ),
    ]);

  const source = readSource(projectRoot, 'android', '.kt');
  return expectedDeclarations
    .filter((declaration) => !source.includes(declaration))
    .map((declaration) => `No Kotlin file has ${declaration}`);
}

function readSource(
  projectRoot: string,
  directory: string,
  extension: string,
): string {
  const files = readFiles(projectRoot, directory, [extension]);
  return collapseWhitespace(files.map((file) => file.text).join('\n'));
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}
