import fs from 'node:fs';
import path from 'node:path';

export interface ProjectFile {
  /** Relative to the project root, with forward slashes. */
  path: string;
  text: string;
}

const GENERATED_DIRECTORIES = ['.cxx', '.gradle', 'Pods', 'build'];

/** Returns the project-relative path of each source file under `directory`. */
export function listFiles(projectRoot: string, directory: string): string[] {
  return fs
    .readdirSync(path.join(projectRoot, directory), { withFileTypes: true })
    .filter((entry) => !GENERATED_DIRECTORIES.includes(entry.name))
    .flatMap((entry) => {
      const entryPath = `${directory}/${entry.name}`;
      return entry.isDirectory()
        ? listFiles(projectRoot, entryPath)
        : [entryPath];
    });
}

export function readFile(projectRoot: string, filePath: string): ProjectFile {
  const text = fs.readFileSync(path.join(projectRoot, filePath), 'utf8');
  return { path: filePath, text };
}

export function readFiles(
  projectRoot: string,
  directory: string,
  extensions: string[],
): ProjectFile[] {
  return listFiles(projectRoot, directory)
    .filter((filePath) => extensions.includes(path.extname(filePath)))
    .map((filePath) => readFile(projectRoot, filePath));
}

/** Returns the first capture group of every match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}
