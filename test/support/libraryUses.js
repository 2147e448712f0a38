import { parseSync, traverse } from '@babel/core';
import { EventEmitter } from 'node:events';

import { hasNativeCode, NATIVE_MODULES } from './librarySource.js';

// A notification's data, and what a list is mapped to.
const LEADS_TO_OURS = ['data', 'map'];

const isBuiltIn = name =>
  [Array, EventEmitter, Promise, String].some(type => name in type.prototype);

const usesOf = identifier =>
  identifier.scope.getBinding(identifier.node.name)?.referencePaths ?? [];

const callsOf = func =>
  func.parentPath.isVariableDeclarator()
    ? usesOf(func.parentPath.get('id'))
        .filter(use => use.key === 'callee')
        .map(use => use.parentPath)
    : [];

/** The functions of this file that an expression may stand for. */
const functionsBehind = path => {
  if (path?.isFunction()) return [path];
  const declared =
    path?.isIdentifier() && path.scope.getBinding(path.node.name);
  if (!declared) return [];
  if (declared.path.isVariableDeclarator()) {
    return functionsBehind(declared.path.get('init'));
  }
  if (declared.kind !== 'param') return [];
  return callsOf(declared.path.parentPath).flatMap(call =>
    functionsBehind(call.get('arguments')[declared.path.key])
  );
};

const optionsIn = path =>
  (path.isObjectExpression() ? path.get('properties') : [])
    .filter(({ node }) => node.key && !LEADS_TO_OURS.includes(node.key.name))
    .flatMap(option => [
      option.node.key.name,
      ...optionsIn(option.get('value'))
    ]);

/**
 * Follows a library's value through a file: into members, calls, variables,
 * callbacks and local functions. Gives the names and events used on the way.
 */
const follow = (path, seen = new Set()) => {
  if (seen.has(path)) return [];
  seen.add(path);
  const parent = path.parentPath;
  const onward = paths => paths.flatMap(next => follow(next, seen));
  const into = target => {
    if (target?.isIdentifier()) return onward(usesOf(target));
    if (!target?.isObjectPattern()) return [];
    return target
      .get('properties')
      .flatMap(part => [
        { name: part.node.key.name },
        ...into(part.get('value'))
      ]);
  };
  const intoParameter = (callee, index) =>
    functionsBehind(callee).flatMap(func => into(func.get('params')[index]));

  if (path.key === 'object') {
    const { computed, property } = parent.node;
    const isOwn = !computed && !isBuiltIn(property.name);
    if (LEADS_TO_OURS.includes(property.name)) return [];
    return [...(isOwn ? [{ name: property.name }] : []), ...onward([parent])];
  }
  if (path.key === 'callee') {
    const values = parent.get('arguments');
    const listens = /^add(Event)?Listener$/.test(path.node.property?.name);
    const event = listens && values[0].node.value;
    return [
      ...(event ? [{ event }] : []),
      ...values.flatMap(optionsIn).map(name => ({ name })),
      ...values.flatMap(value => intoParameter(value, 0)),
      ...onward([parent])
    ];
  }
  if (
    parent.isNewExpression() &&
    parent.node.callee.name?.endsWith('Emitter')
  ) {
    return onward([parent]);
  }
  if (path.listKey === 'arguments') {
    return intoParameter(parent.get('callee'), path.key);
  }
  if (parent.isAwaitExpression()) return onward([parent]);
  if (parent.isVariableDeclarator()) return into(parent.get('id'));
  if (parent.isAssignmentExpression()) return into(parent.get('left'));
  return parent.isFunction() ? onward(callsOf(parent)) : [];
};

const usesOfModule = ({ parentPath: module }) => {
  const library = NATIVE_MODULES[module.node.property.name];
  const { parentPath: parent } = module;
  const methods = (
    parent.isVariableDeclarator() ? usesOf(parent.get('id')) : [module]
  )
    .filter(use => use.key === 'object')
    .map(use => ({ method: use.parent.property.name }));
  return [...methods, ...follow(module)].map(use => ({ library, ...use }));
};

/**
 * What a file uses of native libraries. Each use has a `library`, and a `name`,
 * an `event`, or the `method` of a native module that it calls directly.
 */
export const findLibraryUses = code => {
  const imports = [];
  const options = { configFile: false, parserOpts: { plugins: ['jsx'] } };
  traverse(parseSync(code, options), {
    ModuleSpecifier: path => {
      if (!path.parentPath.isImportDeclaration()) return;
      imports.push({
        library: path.parent.source.value,
        name: path.node.imported?.name,
        paths: usesOf(path.get('local'))
      });
    }
  });
  const native = imports.filter(({ library }) => hasNativeCode(library));
  const pathsOf = name => imports.find(it => it.name === name)?.paths ?? [];
  const followAll = paths => paths.flatMap(path => follow(path));

  return [
    ...native.flatMap(({ library, name, paths }) =>
      [
        ...(name ? [{ name }] : []),
        ...followAll([...paths, ...pathsOf('DeviceEventEmitter')])
      ].map(use => ({ library, ...use }))
    ),
    ...pathsOf('NativeModules').flatMap(usesOfModule)
  ];
};
