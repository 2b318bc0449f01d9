// Writes the notices of the npm packages in the bundles that `npm run bundle:ios` built.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import licenses from '../../packages/client/assets/licenses.json';
import { findPackageDirectories, readPackageNotice } from './packageNotices';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_PATH = path.join(
  ROOT_DIRECTORY,
  'packages/client/assets/packageNotices.json'
);

function readModulePaths(bundleName: string): string[] {
  const sourceMapPath = path.join(
    ROOT_DIRECTORY,
    `build/bundles/${bundleName}.js.map`
  );
  return (
    JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }
  ).sources;
}

const notices = findPackageDirectories(
  ['index', 'index.plugin'].flatMap(readModulePaths)
)
  .map(readPackageNotice)
  .sort((first, second) => first.name.localeCompare(second.name, 'en'));
for (const { name, license } of notices) {
  if (!(license in licenses)) {
    throw new Error(
      `assets/licenses.json lacks the text of ${license}, the license of ${name}`
    );
  }
}
// Two versions of a package usually have the same notice.
const distinctNotices = new Map(
  notices.map((notice) => [JSON.stringify(notice), notice])
);
writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify([...distinctNotices.values()], null, 2)}\n`
);
