import {SourceMap} from 'node:module';
import {parseSync, traverse} from '@babel/core';

/**
 * Lists the unbound identifiers of a Metro bundle as `{name, sourcePath}`,
 * except those that their own module tests with `typeof`.
 */
export const findUnguardedGlobals = (code, sourceMapPayload) => {
  const sourceMap = new SourceMap(sourceMapPayload);
  const references = new Map();
  const guardedKeys = [];

  traverse(parseSync(code, {configFile: false, sourceType: 'script'}), {
    ReferencedIdentifier({node, parent, scope}) {
      const {name} = node;
      if (name === 'arguments' || scope.getBinding(name)) {
        return;
      }
      const {line, column} = node.loc.start;
      const sourcePath = sourceMap.findEntry(line - 1, column).originalSource;
      const key = `${name} ${sourcePath}`;
      references.set(key, {name, sourcePath});
      if (parent.operator === 'typeof') {
        guardedKeys.push(key);
      }
    },
  });

  guardedKeys.forEach(key => references.delete(key));
  return [...references.values()];
};
