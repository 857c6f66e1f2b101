import path from 'node:path';

/**
 * Follows names to their definitions across the modules of `programs`, a Map from path to Program.
 * A definition is `{value}` with a Babel path, `{packageName}`, `{parameter}` with the path of a
 * parameter's name, or `{}` if it is only known at run time.
 */
export function createValueResolver(programs) {
  const filePaths = new Map([...programs].map(([filePath, program]) => [program.node, filePath]));

  function resolveImport(statement, exportName) {
    const source = statement.node.source.value;
    if (!source.startsWith('.')) {
      return { packageName: source };
    }
    const basePath = path.posix.join(filePaths.get(statement.parent), '..', source);
    const program = programs.get(`${basePath}.js`) ?? programs.get(`${basePath}/index.js`);
    return (program && resolveExport(program, exportName)) ?? {};
  }

  function resolveExport(program, exportName) {
    for (const statement of program.get('body').filter(child => child.isExportDeclaration())) {
      const { source, specifiers = [] } = statement.node;
      const specifier = specifiers.find(({ exported }) => exported.name === exportName);
      if (specifier) {
        return source
          ? resolveImport(statement, specifier.local.name)
          : resolveBinding(program.scope.getBinding(specifier.local.name));
      }
      if (statement.isExportAllDeclaration()) {
        const definition = resolveImport(statement, exportName);
        if (definition.value) {
          return definition;
        }
      } else if (Object.hasOwn(statement.getOuterBindingIdentifiers(), exportName)) {
        return resolveBinding(program.scope.getBinding(exportName));
      }
    }
    return null;
  }

  function resolveBinding({ path: declaration, kind, identifier }) {
    if (kind === 'module') {
      return resolveImport(declaration.parentPath, declaration.node.imported?.name ?? 'default');
    }
    if (declaration.isVariableDeclarator()) {
      const { id, init } = declaration.node;
      return id.type === 'Identifier' && init ? resolveValue(declaration.get('init')) : {};
    }
    return kind === 'param'
      ? { parameter: declaration.getBindingIdentifierPaths()[identifier.name] }
      : { value: declaration };
  }

  function resolveMember(member) {
    const object = resolveValue(member.get('object'));
    if (!object.value?.isObjectExpression() || member.node.computed) {
      return object.packageName ? object : {};
    }
    const property = object.value
      .get('properties')
      .find(({ node }) => node.key?.name === member.node.property.name);
    if (!property) {
      return {};
    }
    return property.isObjectMethod() ? { value: property } : resolveValue(property.get('value'));
  }

  function resolveValue(value) {
    if (value.isIdentifier()) {
      const binding = value.scope.getBinding(value.node.name);
      return binding ? resolveBinding(binding) : {};
    }
    if (value.isMemberExpression()) {
      return resolveMember(value);
    }
    if (value.isCallExpression() && value.node.callee.name === 'useCallback') {
      return resolveValue(value.get('arguments.0'));
    }
    return { value };
  }

  return resolveValue;
}
