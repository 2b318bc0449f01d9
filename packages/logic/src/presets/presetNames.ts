/** In code points, so an emoji counts once. */
export const MAX_NAME_LENGTH = 40;

const EXPORT_FILE_SUFFIX = '.preset.json';
/** Characters that some file system forbids, and a leading dot, which hides a file. */
const UNSAFE_FILE_NAME_PATTERN = /^\.|[/\\:*?"<>|\p{Cc}\p{Cs}]/gu;

const nameCollator = new Intl.Collator('en', { numeric: true });

type NameError = 'empty' | 'tooLong';

export function findNameError(name: string): NameError | null {
  const codePointCount = Array.from(name.trim()).length;
  if (codePointCount === 0) {
    return 'empty';
  }
  return codePointCount > MAX_NAME_LENGTH ? 'tooLong' : null;
}

/** Returns a key that is equal for names that differ only in case or Unicode form. */
export function normalizeName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Orders names alphabetically, with numbers in numeric order. */
export function compareNames(firstName: string, secondName: string): number {
  return nameCollator.compare(firstName, secondName);
}

function appendCopyNumber(name: string, copyNumber: number): string {
  const suffix = ` ${copyNumber}`;
  const stem = Array.from(name)
    .slice(0, MAX_NAME_LENGTH - suffix.length)
    .join('');
  return stem.trimEnd() + suffix;
}

/** A set of names in use, which resolves a duplicate by appending " 2", " 3" and so on. */
export class NameRegistry {
  private readonly normalizedNames: Set<string>;

  constructor(existingNames: readonly string[]) {
    this.normalizedNames = new Set(existingNames.map(normalizeName));
  }

  /** Returns `baseName`, trimmed and made unique, and records the result as in use. */
  reserveUniqueName(baseName: string): string {
    const trimmedName = baseName.trim();
    let name = trimmedName;
    for (
      let copyNumber = 2;
      this.normalizedNames.has(normalizeName(name));
      copyNumber++
    ) {
      name = appendCopyNumber(trimmedName, copyNumber);
    }
    this.normalizedNames.add(normalizeName(name));
    return name;
  }
}

/** Returns `<name>.preset.json`, safe on any file system and unique among `fileStems`. */
export function reserveExportFileName(
  presetName: string,
  fileStems: NameRegistry
): string {
  const stem = presetName.replace(UNSAFE_FILE_NAME_PATTERN, '_');
  return fileStems.reserveUniqueName(stem) + EXPORT_FILE_SUFFIX;
}
