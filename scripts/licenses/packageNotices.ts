import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const COPYRIGHT_LINE_PATTERN = /^ *Copyright +(\(c\)|©|\d).*/gim;

interface PackageNotice {
  name: string;
  /** An SPDX identifier. */
  license: string;
  copyright: string;
}

/** Returns the directories of the npm packages that `modulePaths` belong to. */
export function findPackageDirectories(
  modulePaths: readonly string[]
): string[] {
  const directories = modulePaths.flatMap(
    (modulePath) => PACKAGE_DIRECTORY_PATTERN.exec(modulePath)?.[0] ?? []
  );
  return [...new Set(directories)];
}

/** `copyright` is empty if the package has no license file with a copyright line. */
export function readPackageNotice(directory: string): PackageNotice {
  const { name, license } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8')
  ) as PackageNotice;
  const copyright = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .flatMap(
      (fileName) =>
        readFileSync(path.join(directory, fileName), 'utf8').match(
          COPYRIGHT_LINE_PATTERN
        ) ?? []
    )
    .map((line) => line.trim())
    .join('\n');
  return { name, license, copyright };
}
