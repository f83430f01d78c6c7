import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { listFiles, MODULE_DIRECTORY } from './moduleSources.mjs';

registerDynamicLanguage({ swift: swiftLanguage });

/** The parser marks unexpected text as ERROR and inserts an empty node for a missing token. */
function findSyntaxErrors(node) {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || start.index === end.index) return [`line ${start.line + 1}`];
  return node.children().flatMap(findSyntaxErrors);
}

const checkSyntax = (source) => findSyntaxErrors(parse('swift', source).root());

test('the Swift parser reports a missing bracket', () => {
  assert.notDeepEqual(checkSyntax('func run() { start(1, 2 }'), []);
});

for (const filePath of listFiles(`${MODULE_DIRECTORY}/ios`, '.swift')) {
  test(`${filePath} parses`, () => {
    assert.deepEqual(checkSyntax(readFileSync(filePath, 'utf8')), []);
  });
}
