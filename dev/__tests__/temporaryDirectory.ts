import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Gives each test an empty directory. Returns a function that resolves a path inside it. */
export function setUpTemporaryDirectory() {
  let directory: string;
  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'braidlight-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));
  return (relativePath = '') => path.join(directory, relativePath);
}
