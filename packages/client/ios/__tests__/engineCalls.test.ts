import {
  EXTENSION_TARGET,
  listFilePaths,
  listMatches,
  readTargetSources,
  readText
} from './xcodeProject';

// No compiler on Linux reads the Objective-C++, so these tests catch a rename in cpp/.

const extensionCode = readTargetSources(EXTENSION_TARGET).join('\n');
const headerIdentifiers = new Set(
  listFilePaths(
    [
      EXTENSION_TARGET,
      '../cpp/bridge',
      '../cpp/plugin',
      '../cpp/plugin/generated'
    ],
    /\.h$/
  ).flatMap((headerPath) =>
    // Comments and qualified names are uses, not declarations.
    readText(headerPath)
      .replace(/\/\/.*|braidlight::\w+/g, '')
      .split(/\W+/)
  )
);

it.each([
  ['namespace members', /braidlight::(\w+)/g],
  [
    'methods',
    /(?:instance_?|buffers_|cycle|getShared\(\))(?:->|\.)([a-z]+[A-Z]\w*)\(/g
  ]
])('uses only C++ %s that a header declares', (_, pattern) => {
  const identifiers = listMatches(extensionCode, pattern);

  expect(identifiers).not.toEqual([]);
  expect(identifiers.filter((name) => !headerIdentifiers.has(name))).toEqual(
    []
  );
});
