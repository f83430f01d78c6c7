import path from 'node:path';
import ts from 'typescript';
import { en } from './en';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
/** Read as one object through SAMPLE_TEXTS, whose type requires each of its keys. */
const SAMPLE_RECORDS_PREFIX = 'sample.records.';

function listKeys(node, prefix = '') {
  return Object.entries(node).flatMap(([name, child]) => {
    const isLeaf = typeof child === 'string' || ('one' in child && 'other' in child);
    return isLeaf ? [prefix + name] : listKeys(child, `${prefix}${name}.`);
  });
}

function createAppProgram() {
  const projectDirectory = path.dirname(SOURCE_DIRECTORY);
  const { config } = ts.readConfigFile(
    path.join(projectDirectory, 'tsconfig.json'),
    ts.sys.readFile,
  );
  const { options } = ts.parseJsonConfigFileContent(config, ts.sys, projectDirectory);
  return ts.createProgram([path.join(SOURCE_DIRECTORY, 'App.tsx')], options);
}

/** Every string that the types of the template's expressions allow. */
function expandTemplate({ head, templateSpans }, checker) {
  let texts = [head.text];
  for (const { expression, literal } of templateSpans) {
    const type = checker.getTypeAtLocation(expression);
    const members = (type.isUnion() ? type.types : [type]).filter((member) =>
      member.isStringLiteral(),
    );
    texts = texts.flatMap((text) => members.map(({ value }) => text + value + literal.text));
  }
  return texts;
}

function collectSourceStrings(program) {
  const checker = program.getTypeChecker();
  const strings = new Set();
  function visitNode(node) {
    if (ts.isStringLiteral(node)) strings.add(node.text);
    if (ts.isTemplateExpression(node) && node.getText().includes('.')) {
      expandTemplate(node, checker).forEach((text) => strings.add(text));
    }
    ts.forEachChild(node, visitNode);
  }
  program
    .getSourceFiles()
    .filter((sourceFile) => !program.isSourceFileFromExternalLibrary(sourceFile))
    .forEach(visitNode);
  return strings;
}

test('the app uses every translation key', () => {
  const sourceStrings = collectSourceStrings(createAppProgram());
  const unusedKeys = listKeys(en).filter(
    (key) => !sourceStrings.has(key) && !key.startsWith(SAMPLE_RECORDS_PREFIX),
  );
  expect(unusedKeys).toEqual([]);
});
