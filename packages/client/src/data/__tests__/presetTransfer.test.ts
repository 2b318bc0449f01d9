import {
  convertPositionToValue,
  convertValuesToPresetContent,
  findNameError,
  PARAMETERS,
  VISUAL_MODES
} from '@braidlight/logic';
import fc from 'fast-check';

import { createMemoryPresetStore } from '../../../test/fakeServices';
import { MemoryFileSystem } from '../../../test/MemoryFileSystem';
import { FACTORY_PRESETS } from '../factoryPresets';

const validText = JSON.stringify({ ...FACTORY_PRESETS[0], name: 'Pad' });

function createStoreWithFiles(files: Record<string, string>) {
  const fileSystem = new MemoryFileSystem();
  for (const [path, text] of Object.entries(files)) {
    fileSystem.files.set(path, text);
  }
  return { fileSystem, store: createMemoryPresetStore(fileSystem) };
}

const nameArbitrary = fc
  .oneof(
    fc.constantFrom('Pad 1/4', 'Pad 1:4', '..', '\ufffd', '🎹'.repeat(40)),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 40, size: 'max' })
  )
  .filter((name) => findNameError(name) === null);

const positionArbitrary = fc.oneof(
  fc.constantFrom(0, 1),
  fc.integer({ min: 0, max: 1e6 }).map((step) => step / 1e6)
);

/** Values as the engine returns them: 32-bit floats, often at a range limit. */
const valuesArbitrary = fc.tuple(
  ...PARAMETERS.map((parameter) =>
    positionArbitrary.map((position) =>
      Math.fround(convertPositionToValue(parameter, position))
    )
  )
);

const libraryArbitrary = fc.array(
  fc.tuple(nameArbitrary, valuesArbitrary, fc.constantFrom(...VISUAL_MODES)),
  { minLength: 1 }
);

it('restores any exported library on another device, with equal values and new ids', async () => {
  const property = fc.asyncProperty(libraryArbitrary, async (library) => {
    const sender = createStoreWithFiles({});
    const presets = await Promise.all(
      library.map(([name, values, visualMode]) =>
        sender.store.save(
          name,
          convertValuesToPresetContent(values, visualMode)
        )
      )
    );
    const paths = await sender.store.export(presets.map(({ id }) => id));
    const receiver = createStoreWithFiles(
      Object.fromEntries(
        paths.map((path) => [path, sender.fileSystem.files.get(path)!])
      )
    );

    const { importedPresets } = await receiver.store.import(paths);

    expect(importedPresets).toMatchObject(
      presets.map(({ id, name, params, orbits, visualMode }) => ({
        id: expect.not.stringContaining(id) as unknown,
        source: 'imported',
        name,
        params,
        orbits,
        visualMode
      }))
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

it('rejects the export of a deleted preset', async () => {
  const { store } = createStoreWithFiles({});
  const { id } = await store.duplicate(FACTORY_PRESETS[0]!.id);
  await store.delete(id);

  await expect(store.export([id])).rejects.toThrow('missing');
});

describe('import', () => {
  it('numbers duplicate names within one batch', async () => {
    const { store } = createStoreWithFiles({
      '/a.json': validText,
      '/b.txt': validText
    });

    const { importedPresets } = await store.import(['/a.json', '/b.txt']);

    expect(importedPresets).toMatchObject([{ name: 'Pad' }, { name: 'Pad 2' }]);
  });

  it('continues after files that fail', async () => {
    const { store } = createStoreWithFiles({
      '/corrupt.json': '{',
      '/valid.json': validText
    });

    expect(
      await store.import(['/corrupt.json', '/missing.json', '/valid.json'])
    ).toMatchObject({
      importedPresets: [{ name: 'Pad' }],
      failures: [
        { fileName: 'corrupt.json', cause: { kind: 'invalidJson' } },
        { fileName: 'missing.json', cause: { kind: 'unreadable' } }
      ]
    });
  });

  it('rejects a file over 1 MB without reading it', async () => {
    const { fileSystem, store } = createStoreWithFiles({
      '/large.json': validText.padEnd(1_000_001)
    });
    jest
      .spyOn(fileSystem, 'readTextFile')
      .mockRejectedValue(new Error('unexpected read'));

    const { failures } = await store.import(['/large.json']);

    expect(failures).toMatchObject([{ cause: { kind: 'tooLarge' } }]);
  });

  it('reports a store that cannot be listed as a failed write', async () => {
    const { fileSystem, store } = createStoreWithFiles({
      '/valid.json': validText
    });
    jest.spyOn(fileSystem, 'listFiles').mockRejectedValue(new Error('EIO'));

    const { failures } = await store.import(['/valid.json']);

    expect(failures).toMatchObject([{ cause: { kind: 'writeFailed' } }]);
  });

  it('reports a failed write apart from an invalid file', async () => {
    const { fileSystem, store } = createStoreWithFiles({
      '/valid.json': validText
    });
    fileSystem.isReadOnly = true;

    const { failures } = await store.import(['/valid.json']);

    expect(failures).toMatchObject([{ cause: { kind: 'writeFailed' } }]);
  });
});
