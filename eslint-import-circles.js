import { existsSync, readFileSync, statSync } from 'node:fs';
import { dirname, relative, resolve } from 'node:path';
import ts from 'typescript';

const known = new Map();

/** The source files that this one imports by a relative path. */
function importsOf(file) {
  const { mtimeMs } = statSync(file);
  if (known.get(file)?.mtimeMs !== mtimeMs) {
    const files = ts
      .preProcessFile(readFileSync(file, 'utf8'))
      .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
      .map(({ fileName }) => resolve(dirname(file), fileName.replace(/\.js$/, '.ts')));
    known.set(file, { mtimeMs, files: files.filter(existsSync) });
  }
  return known.get(file).files;
}

function wayBack(home, from, seen = new Set()) {
  for (const next of importsOf(from)) {
    if (next === home) return [next];
    const rest = !seen.has(next) && wayBack(home, next, seen.add(next));
    if (rest) return [next, ...rest];
  }
  return undefined;
}

/** Unlike `import/no-cycle`, this counts imports of types too. */
export const noImportCircles = {
  create: context => ({
    Program() {
      const { filename, cwd } = context;
      const way = wayBack(filename, filename)?.map(file => relative(cwd, file));
      if (!way) return;
      const message = `Its imports form a circle: ${way.join(' -> ')}`;
      context.report({ loc: { line: 1, column: 0 }, message });
    },
  }),
};
