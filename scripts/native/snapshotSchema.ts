/** Reads the snapshot's type declarations from each of the three languages. */
import type { SgNode } from '@ast-grep/napi';
import ts from 'typescript';
import type { ProjectFile } from './projectFiles';
import { findNodes, findNodeText, parseSyntaxTree } from './syntaxTree';

/**
 * Maps a type's name to its members in TypeScript notation: `name: type` for a
 * field and `'value'` for an enum case.
 */
export type Schema = Map<string, string[]>;

export function parseTypeScriptSchema(file: ProjectFile): Schema {
  const source = ts.createSourceFile(
    file.path,
    file.text,
    ts.ScriptTarget.Latest,
  );
  const formatMember = (member: ts.Node): string =>
    member.getText(source).replace(/;$/, '');

  const schema: Schema = new Map();
  for (const statement of source.statements) {
    if (ts.isInterfaceDeclaration(statement)) {
      schema.set(statement.name.text, statement.members.map(formatMember));
    } else if (
      ts.isTypeAliasDeclaration(statement) &&
      ts.isUnionTypeNode(statement.type)
    ) {
      schema.set(statement.name.text, statement.type.types.map(formatMember));
    }
  }
  return schema;
}

export function parseSwiftSchema(files: ProjectFile[]): Schema {
  return parseNativeSchema(files, (declaration) => [
    ...findNodes(declaration, 'property_declaration').map(formatNativeField),
    ...findNodes(declaration, 'enum_entry').map(
      (entry) => `'${findNodeText(entry, 'simple_identifier')}'`,
    ),
  ]);
}

export function parseKotlinSchema(files: ProjectFile[]): Schema {
  return parseNativeSchema(files, (declaration) => [
    ...findNodes(declaration, 'class_parameter').map(formatNativeField),
    // The string is the argument of the entry's @SerialName annotation.
    ...findNodes(declaration, 'enum_entry').map(
      (entry) => `'${findNodeText(entry, 'string_content')}'`,
    ),
  ]);
}

function parseNativeSchema(
  files: ProjectFile[],
  listMembers: (declaration: SgNode) => string[],
): Schema {
  const declarations = files.flatMap((file) =>
    findNodes(parseSyntaxTree(file), 'class_declaration'),
  );
  return new Map(
    declarations.map((declaration) => [
      getTypeName(declaration),
      listMembers(declaration),
    ]),
  );
}

/** Searches direct children only, because annotations name types too. */
function getTypeName(declaration: SgNode): string {
  const nameNode = declaration
    .children()
    .find((child) => child.kind() === 'type_identifier');
  return nameNode?.text() ?? '';
}

/** Converts `let x: [Double]?` or `val x: List<Float>?` to TypeScript. */
function formatNativeField(field: SgNode): string {
  return field
    .text()
    .replace(/^(let|val) /, '')
    .replace(/\[(\w+)\]/, '$1[]')
    .replace(/List<(\w+)>/, '$1[]')
    .replace(/\bString\b/, 'string')
    .replace(/\b(Int|Double|Float)\b/, 'number')
    .replace(/\b(Bool|Boolean)\b/, 'boolean')
    .replace(/\?$/, ' | null');
}
