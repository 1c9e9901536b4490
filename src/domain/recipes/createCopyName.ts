import { MAX_NAME_LENGTH } from '../limits';

/** Returns "Mix copy" or "Mix copy 2", shortened to fit `MAX_NAME_LENGTH`. */
export function createCopyName(
  name: string,
  existingNames: readonly string[],
): string {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const prefix = Array.from(name)
      .slice(0, MAX_NAME_LENGTH - suffix.length)
      .join('');
    if (!existingNames.includes(prefix + suffix)) {
      return prefix + suffix;
    }
  }
}
