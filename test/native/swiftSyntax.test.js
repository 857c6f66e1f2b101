import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { listProjectFiles, readProjectFile } from './nativeFiles';

registerDynamicLanguage({ swift });

/** Returns the line of each node that tree-sitter skipped, or inserted to recover from an error. */
function findSyntaxErrorLines(node) {
  const { start, end } = node.range();
  const isInserted = node.isLeaf() && start.index === end.index;
  return node.kind() === 'ERROR' || isInserted
    ? [start.line + 1]
    : node.children().flatMap(findSyntaxErrorLines);
}

const checkSyntax = code => findSyntaxErrorLines(parse('swift', code).root());

test.each(listProjectFiles('ios/Witherline', /\.swift$/))('%s parses', filePath => {
  expect(checkSyntax(readProjectFile(filePath))).toEqual([]);
});

test.each([
  ['an unexpected token', 'func run( { let = }'],
  ['a missing parenthesis', 'func run() { print(1 }'],
])('the check finds %s', (caseName, code) => {
  expect(checkSyntax(code)).toContain(1);
});
