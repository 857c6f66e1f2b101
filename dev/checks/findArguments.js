const getKeyName = property => property.node.key?.name;

function collectNodes(programs, nodeType) {
  const nodePaths = [];
  for (const program of programs.values()) {
    program.traverse({
      [nodeType](nodePath) {
        nodePaths.push(nodePath);
      },
    });
  }
  return nodePaths;
}

function getPropertyValues(object, propertyName) {
  return object
    .get('properties')
    .filter(property => getKeyName(property) === propertyName)
    .map(property => (property.isObjectMethod() ? property : property.get('value')));
}

/**
 * Returns `findArguments(parameter)`, which lists the values that the calls in `programs` pass for
 * a plain or destructured parameter. It returns null if there is no such call, as for a prop.
 */
export function createArgumentFinder(programs, resolveValue) {
  const calls = collectNodes(programs, 'CallExpression');
  const objects = collectNodes(programs, 'ObjectExpression');

  /** An argument known only at run time may be any literal that has no key outside `pattern`. */
  function findObjects(argument, pattern) {
    const { value } = resolveValue(argument);
    if (value?.isObjectExpression()) {
      return [value];
    }
    const keyNames = pattern.get('properties').map(getKeyName);
    return objects.filter(object =>
      object
        .get('properties')
        .every(property => property.isSpreadElement() || keyNames.includes(getKeyName(property))),
    );
  }

  return function findArguments(parameter) {
    const declaration = parameter.find(ancestor => ancestor.listKey === 'params');
    const callers = calls.filter(
      call => resolveValue(call.get('callee')).value?.node === declaration.parent,
    );
    if (callers.length === 0) {
      return null;
    }
    const values = callers.flatMap(call => call.get('arguments')[declaration.key] ?? []);
    const property = parameter.parentPath;
    if (!property.isObjectProperty()) {
      return values;
    }
    return values
      .flatMap(value => findObjects(value, property.parentPath))
      .flatMap(object => getPropertyValues(object, getKeyName(property)));
  };
}
