import path from 'node:path';
import { codegenConfig } from '../../../package.json';
import { runInTemporaryDirectory, runReactNativeCli } from '../commands';
import { findCaptures, listFiles, readFile, readFiles } from '../projectFiles';

const GENERATED_HEADER_PATH = `build/generated/ios/ReactCodegen/${codegenConfig.name}/${codegenConfig.name}.h`;

/** Codegen accepts the specs, and native code has every generated method. */
export function checkTurboModules(projectRoot: string): string[] {
  return runInTemporaryDirectory((outputDirectory) => {
    runReactNativeCli(projectRoot, [
      'codegen',
      '--platform=all',
      `--outputPath=${outputDirectory}`,
    ]);
    return [
      ...findMissingObjectiveC(projectRoot, outputDirectory),
      ...findMissingKotlin(projectRoot, outputDirectory),
    ];
  });
}

function findMissingObjectiveC(
  projectRoot: string,
  outputDirectory: string,
): string[] {
  const header = readFile(outputDirectory, GENERATED_HEADER_PATH);
  const expectedMethods = findCaptures(header.text, /@protocol(.+?)@end/gs)
    .flatMap((protocol) => findCaptures(protocol, /^(- [^;]+);/gm))
    .map(collapseWhitespace);
  const expectedClasses = Object.values(codegenConfig.ios.modulesProvider).map(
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
  // The output also holds the specs of every library.
  const ownFileNames = listFiles(projectRoot, codegenConfig.jsSrcsDir).map(
    (specPath) => `${path.basename(specPath, '.ts')}Spec.java`,
  );
  const expectedMethods = readFiles(outputDirectory, 'android/app/build', [
    '.java',
  ])
    .filter((file) => ownFileNames.includes(path.basename(file.path)))
    .flatMap((file) => findCaptures(file.text, /abstract .+ (\w+)\(/g));

  const source = readSource(projectRoot, 'android', '.kt');
  return expectedMethods
    .filter((methodName) => !source.includes(`override fun ${methodName}(`))
    .map((methodName) => `No Kotlin file overrides ${methodName}`);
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
