import {
  compareNames,
  findNameError,
  NameRegistry,
  reserveExportFileName
} from '../presetNames';

describe('findNameError', () => {
  it('rejects a name of only whitespace', () => {
    expect(findNameError(' \t')).toBe('empty');
  });

  it('rejects 41 code points', () => {
    expect(findNameError('a'.repeat(41))).toBe('tooLong');
  });

  it('accepts 40 emoji', () => {
    expect(findNameError('🎹'.repeat(40))).toBeNull();
  });
});

describe('reserveUniqueName', () => {
  it.each([
    ['trims the name', [], '  Pad ', 'Pad'],
    ['appends " 2" to a duplicate', ['Pad'], 'Pad', 'Pad 2'],
    ['appends " 3" when " 2" exists', ['Pad', 'Pad 2'], 'Pad', 'Pad 3'],
    ['ignores case', ['PAD'], 'pad', 'pad 2'],
    ['ignores Unicode form', ['Cafe\u0301'], 'Caf\u00e9', 'Caf\u00e9 2'],
    [
      'shortens the stem to fit the number',
      ['🎹'.repeat(40)],
      '🎹'.repeat(40),
      `${'🎹'.repeat(38)} 2`
    ]
  ])('%s', (_title, existingNames, baseName, expectedName) => {
    expect(new NameRegistry(existingNames).reserveUniqueName(baseName)).toBe(
      expectedName
    );
  });
});

describe('reserveExportFileName', () => {
  it.each([
    ['Hall Drift', 'Hall Drift.preset.json'],
    ['Pad 1/4', 'Pad 1_4.preset.json'],
    ['..', '_..preset.json'],
    ['🎹', '🎹.preset.json']
  ])('names the file of "%s" "%s"', (presetName, expectedFileName) => {
    expect(reserveExportFileName(presetName, new NameRegistry([]))).toBe(
      expectedFileName
    );
  });

  it('separates two names that sanitize alike', () => {
    const fileStems = new NameRegistry([]);
    reserveExportFileName('Pad 1/4', fileStems);

    expect(reserveExportFileName('Pad 1:4', fileStems)).toBe(
      'Pad 1_4 2.preset.json'
    );
  });
});

it('sorts numbers in names numerically', () => {
  expect(['Pad 10', 'pad 9', 'Air'].sort(compareNames)).toEqual([
    'Air',
    'pad 9',
    'Pad 10'
  ]);
});
