import { dirname, relative, resolve, sep } from 'node:path';
import { FOLDERS } from './backend/folders.js';

const SOURCE = resolve(import.meta.dirname, 'backend/src');
const LIST = 'backend/folders.js';
const ORDER = Object.keys(FOLDERS);
/** It holds the migrations and the query builders, which serve every table. */
const DATABASE = '1-base/database';

const READS = /^(selectFrom|using|\w+Join)$/;
const WRITES = /^(insertInto|replaceInto|mergeInto|updateTable|deleteFrom)$/;

const folderOf = file => relative(SOURCE, file).split(sep).slice(0, 2).join('/');
const ownerOf = table => ORDER.find(folder => FOLDERS[folder].includes(table));
const isHigher = (other, folder) => ORDER.indexOf(other) > ORDER.indexOf(folder);

/** A folder imports only those that come before it in the list. Imports of types count too. */
const importsGoDown = {
  create(context) {
    const folder = folderOf(context.filename);
    if (!ORDER.includes(folder)) {
      return { Program: node => context.report({ node, message: `Add ${folder} to ${LIST}.` }) };
    }
    function check({ source }) {
      if (!source?.value?.startsWith('.')) return;
      const other = folderOf(resolve(dirname(context.filename), source.value));
      if (ORDER.includes(other) && !isHigher(other, folder)) return;
      const message = `${folder} may not import ${other}, which is not before it in ${LIST}.`;
      context.report({ node: source, message });
    }
    return {
      ImportDeclaration: check,
      ImportExpression: check,
      ExportNamedDeclaration: check,
      ExportAllDeclaration: check,
      TSImportType: check,
    };
  },
};

/** The tables that a query's argument can name. One that is not written out is known by its type. */
function tablesIn(node, { parserServices }) {
  if (node.type === 'ArrayExpression') {
    return node.elements.flatMap(element => tablesIn(element, { parserServices }));
  }
  const type = node.type === 'Literal' ? node : parserServices.getTypeAtLocation(node);
  const names = (type.types ?? [type]).map(({ value }) => value);
  return names.filter(name => typeof name === 'string').map(name => name.split(' as ')[0]);
}

/** Only a table's owner writes to it, and no folder below its owner reads it. */
const tablesHaveOwners = {
  create(context) {
    const folder = folderOf(context.filename);
    if (folder === DATABASE) return {};
    function faultOf(table, isWrite) {
      const owner = ownerOf(table);
      if (!owner) return `Give the table ${table} an owner in ${LIST}.`;
      if (isWrite && owner !== folder) return `Only ${owner} may write to ${table}.`;
      if (isHigher(owner, folder)) return `${folder} may not read ${table}, which ${owner} owns.`;
      return null;
    }
    return {
      'CallExpression[callee.type="MemberExpression"]'({ callee, arguments: [node] }) {
        const method = callee.property.name ?? '';
        const isPrepared = callee.object.name === 'PreparedQuery' && method !== 'of';
        const isWrite = isPrepared || WRITES.test(method);
        if (!node || !(isWrite || READS.test(method))) return;
        for (const table of tablesIn(node, context.sourceCode)) {
          const message = faultOf(table, isWrite);
          if (message) context.report({ node, message });
        }
      },
    };
  },
};

export const backendLayers = {
  files: ['backend/src/*/**/*.ts'],
  plugins: {
    layers: { rules: { 'imports-go-down': importsGoDown, 'tables-have-owners': tablesHaveOwners } },
  },
  rules: { 'layers/imports-go-down': 'error', 'layers/tables-have-owners': 'error' },
};
