import type { SgNode } from '@ast-grep/napi';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { parse as parsePlist } from 'plist';
import { type ProjectFile, readFiles } from '../projectFiles';
import { parseSyntaxTree } from '../syntaxTree';

const PLIST_EXTENSIONS = ['.plist', '.entitlements', '.xcprivacy'];
const XML_EXTENSIONS = ['.xml', '.storyboard', '.xcscheme', '.svg'];

export function checkSyntax(projectRoot: string): string[] {
  const readNativeFiles = (extensions: string[]): ProjectFile[] => [
    ...readFiles(projectRoot, 'ios', extensions),
    ...readFiles(projectRoot, 'android', extensions),
  ];
  return [
    ...readNativeFiles(['.swift', '.kt']).flatMap(findSourceErrors),
    ...findParseErrors(readNativeFiles(XML_EXTENSIONS), parseXml),
    ...findParseErrors(readNativeFiles(PLIST_EXTENSIONS), parsePlist),
    ...findParseErrors(readNativeFiles(['.json']), JSON.parse),
  ];
}

function findSourceErrors(file: ProjectFile): string[] {
  return findInvalidNodes(parseSyntaxTree(file)).map(
    (node) => `${file.path}:${node.range().start.line + 1}: syntax error`,
  );
}

/** The parser recovers from a missing token by inserting an empty leaf. */
function findInvalidNodes(node: SgNode): SgNode[] {
  const isMissingToken = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken
    ? [node]
    : node.children().flatMap(findInvalidNodes);
}

function findParseErrors(
  files: ProjectFile[],
  parseText: (text: string) => unknown,
): string[] {
  return files.flatMap((file) => {
    try {
      parseText(file.text);
      return [];
    } catch (error) {
      return [`${file.path}: ${String(error)}`];
    }
  });
}

function parseXml(text: string): unknown {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(text, 'text/xml');
}
