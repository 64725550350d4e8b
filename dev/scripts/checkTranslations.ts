import path from 'node:path';
import ts from 'typescript';
import { en } from '../../src/i18n/locales/en';
import { zhHans } from '../../src/i18n/locales/zh-Hans';
import { zhHant } from '../../src/i18n/locales/zh-Hant';
import { findTranslationProblems } from './translationProblems';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const KEY_PREFIX = new RegExp(`^(${Object.keys(en).join('|')})\\.`);

/** Returns every string that `template` can evaluate to, from the literal types of its substitutions. */
function expandTemplate(
  template: ts.TemplateExpression,
  checker: ts.TypeChecker,
): string[] {
  let keys = [template.head.text];
  for (const span of template.templateSpans) {
    const type = checker.getTypeAtLocation(span.expression);
    const values = (type.isUnion() ? type.types : [type]).flatMap(member =>
      member.isStringLiteral() || member.isNumberLiteral()
        ? [member.value]
        : [],
    );
    keys = keys.flatMap(key =>
      values.map(value => `${key}${value}${span.literal.text}`),
    );
  }
  return keys;
}

function listUsedKeys(node: ts.Node, checker: ts.TypeChecker): string[] {
  if (ts.isStringLiteralLike(node) && KEY_PREFIX.test(node.text)) {
    return [node.text];
  }
  if (ts.isTemplateExpression(node) && KEY_PREFIX.test(node.head.text)) {
    return expandTemplate(node, checker);
  }
  return node.getChildren().flatMap(child => listUsedKeys(child, checker));
}

function collectUsedKeys(): Set<string> {
  const { config } = ts.readConfigFile(
    path.join(ROOT_DIRECTORY, 'tsconfig.json'),
    ts.sys.readFile,
  );
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    { ...config, include: ['src'], exclude: ['**/*.test.*'] },
    ts.sys,
    ROOT_DIRECTORY,
  );
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  return new Set(
    program
      .getSourceFiles()
      .filter(file => fileNames.includes(file.fileName))
      .flatMap(file => listUsedKeys(file, checker)),
  );
}

const problems = findTranslationProblems(
  { en, 'zh-Hant': zhHant, 'zh-Hans': zhHans },
  collectUsedKeys(),
);
problems.forEach(problem => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
