import { findNetworkCalls } from './findNetworkCalls';

test.each([
  ['fetch', 'fetch(url)'],
  ['fetch', 'globalThis.fetch(url)'],
  ['fetch', "ReactNativeBlobUtil.config({}).fetch('GET', url)"],
  ['XMLHttpRequest', 'new XMLHttpRequest()'],
  ['WebSocket', 'new WebSocket(url)'],
  ['downloadFile', "import { downloadFile as save } from '@dr.pogodin/react-native-fs'"],
  ['https://example.com/a.png', "<Image source={{ uri: 'https://example.com/a.png' }} />"],
  ['https://example.com/a.css', 'html = `<link href="https://example.com/a.css">`'],
])('reports %s in %s', (name, code) => {
  expect(findNetworkCalls('src/a.js', code)).toEqual([
    `src/a.js:1 reaches the network through ${name}`,
  ]);
});

test('accepts the SVG namespace', () => {
  expect(findNetworkCalls('src/a.js', "xmlns = 'http://www.w3.org/2000/svg'")).toEqual([]);
});

test('accepts the refetch of a local query', () => {
  expect(findNetworkCalls('src/a.js', 'query.refetch()')).toEqual([]);
});
