import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const REPOSITORY_ROOT = path.join(__dirname, '../..');
export const CPP_MODULE = 'cpp/TimeZoneCacheModule.cpp';
export const PBXPROJ = 'ios/Tilth.xcodeproj/project.pbxproj';
export const SWIFT_DECODER = 'ios/Shared/WidgetSnapshot.swift';
export const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
export const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/tilth/widget';
export const KOTLIN_DECODER = `${KOTLIN_DIRECTORY}/WidgetSnapshot.kt`;

/** The root of the current test's copy. */
export let projectRoot;

/** Copies the native sources to a temporary directory that a test may edit. */
export function createProjectCopy() {
  projectRoot = fs.mkdtempSync(
    path.join(fs.realpathSync(os.tmpdir()), 'tilth-test-'),
  );
  for (const directory of ['android', 'cpp', 'ios', 'src/specs', 'src/types']) {
    fs.cpSync(
      path.join(REPOSITORY_ROOT, directory),
      path.join(projectRoot, directory),
      {
        recursive: true,
        filter: (source) => !/\/(Pods|build|\.cxx|\.gradle)$/.test(source),
      },
    );
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectRoot, 'node_modules'),
  );
  fs.copyFileSync(
    path.join(REPOSITORY_ROOT, 'package.json'),
    path.join(projectRoot, 'package.json'),
  );
}

export function removeProjectCopy() {
  fs.rmSync(projectRoot, { recursive: true });
}

export function writeFile(filePath, text) {
  const absolutePath = path.join(projectRoot, filePath);
  fs.mkdirSync(path.dirname(absolutePath), { recursive: true });
  fs.writeFileSync(absolutePath, text);
}

export function replaceText(filePath, pattern, replacement) {
  const absolutePath = path.join(projectRoot, filePath);
  const text = fs.readFileSync(absolutePath, 'utf8');
  fs.writeFileSync(absolutePath, text.replace(pattern, replacement));
}
