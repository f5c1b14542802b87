// syntaxFaults.mjs LANGUAGE FILE… prints the files that tree-sitter cannot parse, with the first bad line.
import { readFileSync } from 'node:fs';

import { Language, Parser } from 'web-tree-sitter';

const [language, ...files] = process.argv.slice(2);
await Parser.init();
const parser = new Parser();
parser.setLanguage(await Language.load(`node_modules/tree-sitter-wasms/out/tree-sitter-${language}.wasm`));

const faults = files.flatMap((file) => {
  let node = parser.parse(readFileSync(file, 'utf8')).rootNode;
  if (!node.hasError) return [];
  while (node.children.some((child) => child.hasError)) node = node.children.find((child) => child.hasError);
  return `${file}:${node.startPosition.row + 1}`;
});
console.log(JSON.stringify(faults));
