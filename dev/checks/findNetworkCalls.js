import { findGlobalReferences, formatFault, parseProgram } from './sourceFiles';

const NETWORK_GLOBALS = ['EventSource', 'fetch', 'WebSocket', 'XMLHttpRequest'];

/** The network functions of `navigator` and of the two file system libraries. */
const NETWORK_FUNCTIONS = ['downloadFile', 'fetch', 'sendBeacon', 'uploadFiles'];

/** Images, PDFs and report HTML load any URL that they are given. W3C namespaces are only names. */
const REMOTE_URL_PATTERN = /\b(?:https?|wss?|ftp):\/\/(?!www\.w3\.org\/)[^\s"'<>]*/;

/** Returns a fault for each way in which an app module could reach the network. */
export function findNetworkCalls(filePath, code) {
  const program = parseProgram(code);
  const faults = new Set();
  const addFault = (nodePath, name) =>
    faults.add(formatFault(filePath, nodePath, `reaches the network through ${name}`));

  for (const { name, reference } of findGlobalReferences(program)) {
    if (NETWORK_GLOBALS.includes(name)) {
      addFault(reference, name);
    }
  }
  program.traverse({
    'ImportSpecifier|MemberExpression|OptionalMemberExpression'(nodePath) {
      const { name } = nodePath.node.imported ?? nodePath.node.property;
      if (NETWORK_FUNCTIONS.includes(name)) {
        addFault(nodePath, name);
      }
    },
    'StringLiteral|TemplateElement'(literal) {
      const { value } = literal.node;
      const url = REMOTE_URL_PATTERN.exec(value.raw ?? value)?.[0];
      if (url) {
        addFault(literal, url);
      }
    },
  });
  return [...faults];
}
