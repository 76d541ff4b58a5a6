import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';
import {findFiles, read} from './files.js';

registerDynamicLanguage({kotlin, swift});

// The parser marks what it skipped as ERROR, and what it had to invent as an empty token.
const isInvented = (node) =>
  node.isLeaf() && !node.isNamed() && node.text() === '';

const faults = (node) =>
  node.kind() === 'ERROR' || isInvented(node)
    ? [`line ${node.range().start.line + 1}: ${node.text() || node.kind()}`]
    : node.children().flatMap(faults);

const syntaxFaults = (path, source) =>
  faults(parse(path.endsWith('.kt') ? 'kotlin' : 'swift', source).root());

test.each(findFiles(/\.(swift|kt)$/))('%s parses', (path) => {
  expect(syntaxFaults(path, read(path))).toEqual([]);
});

test.each([
  ['Brace.swift', 'func rest() { if true { }\n'],
  ['Bracket.swift', 'let minutes = max(1, 3\n'],
  ['Brace.kt', 'fun rest() { if (true) { }\n'],
  ['Bracket.kt', 'val minutes = maxOf(1, 3\n'],
])('the fault in %s is found', (path, source) => {
  expect(syntaxFaults(path, source)).not.toEqual([]);
});
