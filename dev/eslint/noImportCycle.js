const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { preProcessFile } = require('typescript');

const importsByFile = new Map();

function resolveImport(filePath, specifier) {
  if (!specifier.startsWith('.')) return undefined;
  const basePath = path.resolve(path.dirname(filePath), specifier);
  return ['.ts', '.tsx', '/index.ts'].map((suffix) => basePath + suffix).find((candidate) => existsSync(candidate));
}

function getImportedFiles(filePath) {
  if (!importsByFile.has(filePath)) {
    const { importedFiles } = preProcessFile(readFileSync(filePath, 'utf8'));
    importsByFile.set(
      filePath,
      importedFiles.flatMap(({ fileName }) => resolveImport(filePath, fileName) ?? []),
    );
  }
  return importsByFile.get(filePath);
}

/** Returns the chain of imports from `filePath` to `targetPath`, or undefined if there is none. */
function findImportChain(filePath, targetPath, visitedPaths) {
  if (filePath === targetPath) return [filePath];
  if (visitedPaths.has(filePath)) return undefined;
  visitedPaths.add(filePath);
  for (const importedPath of getImportedFiles(filePath)) {
    const chain = findImportChain(importedPath, targetPath, visitedPaths);
    if (chain) return [filePath, ...chain];
  }
  return undefined;
}

/** Unlike import/no-cycle, it follows type imports too. */
module.exports = {
  create(context) {
    const visitedPaths = new Set();
    return {
      'ImportDeclaration, ExportAllDeclaration, ExportNamedDeclaration[source]'(node) {
        const importedPath = resolveImport(context.filename, node.source.value);
        const chain = importedPath && findImportChain(importedPath, context.filename, visitedPaths);
        if (chain)
          context.report({ node, message: `Import cycle: ${chain.map((file) => path.basename(file)).join(' > ')}.` });
      },
    };
  },
};
