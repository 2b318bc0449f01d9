import { convertFileUrlToPath, convertPathToFileUrl } from '../fileUrls';

const PATHS_AND_URLS = [
  ['/exports/Hall Drift.json', 'file:///exports/Hall%20Drift.json'],
  ['/exports/100% wet.json', 'file:///exports/100%25%20wet.json'],
  ['/exports/C#?.json', 'file:///exports/C%23%3F.json'],
  ['/exports/é🎹.json', 'file:///exports/%C3%A9%F0%9F%8E%B9.json']
];

describe('convertPathToFileUrl', () => {
  it.each(PATHS_AND_URLS)('percent-encodes %s', (path, expectedUrl) => {
    expect(convertPathToFileUrl(path)).toBe(expectedUrl);
  });
});

describe('convertFileUrlToPath', () => {
  it.each(PATHS_AND_URLS)('decodes the URL of %s', (expectedPath, url) => {
    expect(convertFileUrlToPath(url)).toBe(expectedPath);
  });
});
