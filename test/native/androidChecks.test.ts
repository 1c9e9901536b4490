/** @jest-environment node */
import {
  checkAndroidClasses,
  checkAndroidResources,
} from '../../scripts/native/checks/androidReferences';
import { checkCmakeSources } from '../../scripts/native/checks/turboModules';
import {
  createProjectCopy,
  KOTLIN_DIRECTORY,
  MANIFEST,
  projectRoot,
  removeProjectCopy,
  replaceText,
  writeFile,
} from './projectCopy';

beforeEach(createProjectCopy);
afterEach(removeProjectCopy);

describe('checkAndroidResources', () => {
  it('reports an undefined resource in XML', () => {
    replaceText(MANIFEST, '@style/BootTheme', '@style/Unknown');

    expect(checkAndroidResources(projectRoot)).toEqual([
      `${MANIFEST}: @style/Unknown does not exist`,
    ]);
  });

  it('reports an undefined resource in Kotlin', () => {
    const viewsPath = `${KOTLIN_DIRECTORY}/ProjectViews.kt`;
    replaceText(viewsPath, 'R.id.metric', 'R.id.unknown');

    expect(checkAndroidResources(projectRoot)).toEqual([
      `${viewsPath}: @id/unknown does not exist`,
    ]);
  });
});

describe('checkAndroidClasses', () => {
  it('reports a manifest class in the wrong package', () => {
    replaceText(MANIFEST, '.widget.ProjectWidget', '.ProjectWidget');

    expect(checkAndroidClasses(projectRoot)).toEqual([
      `${MANIFEST}: class app.tilth.ProjectWidgetProvider does not exist`,
    ]);
  });
});

describe('checkCmakeSources', () => {
  it('reports a C++ file that Android does not compile', () => {
    writeFile('cpp/New.cpp', '');

    expect(checkCmakeSources(projectRoot)).toEqual([
      'cpp/New.cpp is missing from android/app/src/main/jni/CMakeLists.txt',
    ]);
  });
});
