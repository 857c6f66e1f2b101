// The compiler checks none of the names that JavaScript, Objective-C and Swift share.
import strings from '../../src/i18n/en.json';
import { findAll, listProjectFiles, readProjectFile } from './nativeFiles';

const MODULE_DIRECTORY = 'ios/Witherline/UsdzViewer';

const readModuleFile = fileName => readProjectFile(`${MODULE_DIRECTORY}/${fileName}`);

const adapter = readProjectFile('src/platform/usdzViewer.js');
const bridge = readModuleFile('UsdzViewerBridge.m');
const swift = listProjectFiles(MODULE_DIRECTORY, /\.swift$/)
  .map(readProjectFile)
  .join('\n');

const bridgeMethods = findAll(bridge, /RCT_EXTERN_METHOD\(([^]*?)\)\n\n/g).map(declaration => ({
  name: /^\w+/.exec(declaration)[0],
  selector: findAll(declaration, /(\w+:)/g).join('') || declaration,
  argumentCount: findAll(declaration, /:\((?!RCTPromise)(\w+)/g).length,
}));

function getEnumCases(enumName) {
  const [body] = findAll(swift, new RegExp(`enum ${enumName}\\b[^{]*\\{([^}]*)`, 'g'));
  return findAll(body, /case (\w+)/g);
}

test('each class that the bridge declares is a Swift class with that superclass', () => {
  const bridgeClasses = [...bridge.matchAll(/RCT_EXTERN_MODULE\((\w+), (\w+)\)/g)];
  const swiftClasses = [...swift.matchAll(/@objc\((\w+)\)\nfinal class \w+: (\w+)/g)];
  const toSet = matches => new Set(matches.map(([, name, superclass]) => `${name}: ${superclass}`));
  expect(toSet(swiftClasses)).toEqual(toSet(bridgeClasses));
});

test('each selector that the bridge declares is a Swift method', () => {
  expect(findAll(swift, /@objc\(([\w:]+)\)\s+func/g)).toEqual(
    bridgeMethods.map(({ selector }) => selector),
  );
});

test('the adapter calls each exported method with its number of arguments', () => {
  const calls = [...adapter.matchAll(/UsdzViewer\.(\w+)\(((?:[^()]|\([^()]*\))*)\)/g)].map(
    ([, name, argumentText]) => `${name}/${argumentText.split(',').filter(Boolean).length}`,
  );
  expect(new Set(calls)).toEqual(
    new Set(bridgeMethods.map(({ name, argumentCount }) => `${name}/${argumentCount}`)),
  );
});

test('the adapter requires the view of each view manager', () => {
  expect(findAll(adapter, /requireNativeComponent\('(\w+)'\)/g)).toEqual(
    findAll(bridge, /RCT_EXTERN_MODULE\((\w+)Manager, RCTViewManager/g),
  );
});

describe('view properties', () => {
  const bridgeProperties = new Set(findAll(bridge, /RCT_EXPORT_VIEW_PROPERTY\((\w+)/g));

  test('each is a Swift property', () => {
    expect(new Set(findAll(swift, /@objc var (\w+)/g))).toEqual(bridgeProperties);
  });

  test('the adapter sets each', () => {
    const [element] = findAll(adapter, /<NativeModelView([^]*?)\/>/g);
    // Every native view inherits `accessibilityLabel`, so the bridge does not declare it.
    const expectedProperties = new Set([...bridgeProperties, 'accessibilityLabel']);
    expect(new Set(findAll(element, /(\w+)=/g))).toEqual(expectedProperties);
  });
});

test('the adapter listens to the event that Swift sends', () => {
  expect(findAll(adapter, /addListener\(\s*'(\w+)'/g)).toEqual(
    findAll(swift, /static let \w+Event = "(\w+)"/g),
  );
});

test('Swift reports the capabilities that the adapter denies on Android', () => {
  expect(findAll(swift, /"(has\w+)":/g)).toEqual(findAll(adapter, /(has\w+): false/g));
});

test('the capture screen reads the fields of the status event', () => {
  const screenText = listProjectFiles('src/screens', /^SaddleCapture.*\.js$/)
    .map(readProjectFile)
    .join('\n');
  const readFields = [
    ...findAll(screenText, /status\??\.(\w+)/g),
    ...findAll(screenText, /const \{ (.+) \} = status;/g).flatMap(names => names.split(', ')),
  ];
  expect(new Set(findAll(readModuleFile('CaptureStatus.swift'), /"(\w+)"/g))).toEqual(
    new Set(readFields),
  );
});

describe('the string catalogue', () => {
  const { steps, feedback } = strings.saddleCapture;

  test.each(getEnumCases('UsdzViewerError'))('has a message for the error %s', code => {
    expect(strings.errors).toHaveProperty(code);
  });

  test.each(getEnumCases('CaptureFeedback'))('has a message for the feedback %s', name => {
    expect(feedback).toHaveProperty(name);
  });

  test.each(getEnumCases('CaptureStage').filter(stage => stage !== 'reconstructing'))(
    'has an instruction for the stage %s',
    stage => {
      expect(steps).toHaveProperty(stage);
    },
  );
});
