import {capture, findFiles, read} from './files.js';

const MODULE_IN_JS = /requireNativeModule\('(\w+)'\)/g;
const EVERY_MODULE_HAS = ['addListener'];

const services = findFiles(/(?<!\.test)\.js$/, ['src']).map(read);
const moduleNames = capture(services.join('\n'), MODULE_IN_JS);

function usedByJavaScript(name) {
  const source = services
    .filter((text) => capture(text, MODULE_IN_JS).includes(name))
    .join('\n');
  return {
    methods: capture(source, /\bnative\s*\.(\w+)\(/g)
      .filter((method) => !EVERY_MODULE_HAS.includes(method))
      .sort(),
    events: capture(source, /\bnative\s*\.addListener\(\s*'(\w+)'/g).sort(),
  };
}

function offeredBy(source) {
  const [events = ''] = capture(source, /\bEvents\(([^)]*)\)/g);
  return {
    methods: capture(source, /\b(?:Async)?Function\("(\w+)"/g).sort(),
    events: capture(events, /"(\w+)"/g).sort(),
  };
}

test.each([
  ['Swift', /\.swift$/],
  ['Kotlin', /\.kt$/],
])(
  '%s has exactly the modules, methods and events that JavaScript uses',
  (_, extension) => {
    const offered = findFiles(extension, ['modules'])
      .map(read)
      .flatMap((source) =>
        capture(source, /^\s*Name\("(\w+)"\)/gm).map((name) => [
          name,
          offeredBy(source),
        ]),
      );
    const used = moduleNames.map((name) => [name, usedByJavaScript(name)]);
    expect(Object.fromEntries(offered)).toEqual(Object.fromEntries(used));
  },
);
