import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import type { ProjectFile } from './projectFiles';

registerDynamicLanguage({ kotlin, swift });

/** Parses a Swift or Kotlin file. */
export function parseSyntaxTree(file: ProjectFile): SgNode {
  const language = file.path.endsWith('.kt') ? 'kotlin' : 'swift';
  return parse(language, file.text).root();
}

export function findNodes(parent: SgNode, kind: string): SgNode[] {
  return parent.findAll({ rule: { kind } });
}

/** Returns the text of the first descendant of `kind`, or an empty string. */
export function findNodeText(parent: SgNode, kind: string): string {
  return parent.find({ rule: { kind } })?.text() ?? '';
}
