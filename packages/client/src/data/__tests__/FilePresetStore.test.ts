import { convertValuesToPresetContent } from '@braidlight/logic';

import { createMemoryPresetStore } from '../../../test/fakeServices';
import { MemoryFileSystem } from '../../../test/MemoryFileSystem';
import { FACTORY_PRESETS } from '../factoryPresets';

const content = convertValuesToPresetContent([], 'calm');
const otherContent = convertValuesToPresetContent([1], 'still');
const factoryPreset = FACTORY_PRESETS[0]!;

async function createStoreWithPreset() {
  const fileSystem = new MemoryFileSystem();
  const store = createMemoryPresetStore(fileSystem);
  return { fileSystem, store, preset: await store.save('Pad', content) };
}

describe('list', () => {
  it('shows what another store saved in the same directory', async () => {
    const { fileSystem, preset } = await createStoreWithPreset();

    const { userPresets } = await createMemoryPresetStore(fileSystem).list();

    expect(userPresets).toEqual([preset]);
  });

  it('shows a rename by another store that keeps the file size', async () => {
    const { fileSystem, store, preset } = await createStoreWithPreset();
    await store.list();

    await createMemoryPresetStore(fileSystem).rename(preset.id, 'Air');

    expect((await store.list()).userPresets).toMatchObject([{ name: 'Air' }]);
  });

  it('omits a preset that another store deleted', async () => {
    const { fileSystem, store, preset } = await createStoreWithPreset();
    await store.list();

    await createMemoryPresetStore(fileSystem).delete(preset.id);

    expect((await store.list()).userPresets).toEqual([]);
  });

  it('shows its own rename when the modification time stays the same', async () => {
    const { fileSystem, store, preset } = await createStoreWithPreset();
    const files = await fileSystem.listFiles('/group/Presets');
    jest.spyOn(fileSystem, 'listFiles').mockResolvedValue(files);

    await store.rename(preset.id, 'Air');

    expect((await store.list()).userPresets).toMatchObject([{ name: 'Air' }]);
  });

  it('reads an unchanged file once', async () => {
    const { fileSystem, store } = await createStoreWithPreset();
    const readTextFile = jest.spyOn(fileSystem, 'readTextFile');

    await Promise.all([store.list(), store.list()]);

    expect(readTextFile).toHaveBeenCalledTimes(1);
  });

  it('reads a file again after a failed read', async () => {
    const { fileSystem, store, preset } = await createStoreWithPreset();
    jest
      .spyOn(fileSystem, 'readTextFile')
      .mockRejectedValueOnce(new Error('EIO'));
    await store.list();

    expect((await store.list()).userPresets).toEqual([preset]);
  });

  it('sorts 70 user presets by name', async () => {
    const store = createMemoryPresetStore();
    const expectedNames = Array.from(
      { length: 70 },
      (_, index) => `Pad ${index}`
    );
    await Promise.all(
      [...expectedNames].reverse().map((name) => store.save(name, content))
    );

    const { userPresets } = await store.list();

    expect(userPresets.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('skips and counts a corrupt file', async () => {
    const { fileSystem, store, preset } = await createStoreWithPreset();
    fileSystem.files.set('/group/Presets/corrupt.json', '{"id":');

    expect(await store.list()).toMatchObject({
      userPresets: [preset],
      unreadableFileCount: 1
    });
  });

  it('keeps a corrupt file on disk', async () => {
    const { fileSystem, store } = await createStoreWithPreset();
    fileSystem.files.set('/group/Presets/corrupt.json', '{"id":');

    await store.list();

    expect(fileSystem.files.get('/group/Presets/corrupt.json')).toBe('{"id":');
  });

  it('skips a file whose name is not its id', async () => {
    const { fileSystem, store, preset } = await createStoreWithPreset();
    fileSystem.files.set('/group/Presets/copy.json', JSON.stringify(preset));

    expect((await store.list()).userPresets).toEqual([preset]);
  });
});

describe('save', () => {
  it('writes one file, named by id', async () => {
    const { fileSystem, preset } = await createStoreWithPreset();

    expect([...fileSystem.files.keys()]).toEqual([
      `/group/Presets/${preset.id}.json`
    ]);
  });

  it('gives concurrent saves different names', async () => {
    const { store } = await createStoreWithPreset();

    const presets = await Promise.all([
      store.save('Pad', content),
      store.save('Pad', content)
    ]);

    expect(presets).toMatchObject([{ name: 'Pad 2' }, { name: 'Pad 3' }]);
  });

  it('succeeds after a failed save', async () => {
    const store = createMemoryPresetStore();

    const results = await Promise.allSettled([
      store.save('', content),
      store.save('Pad', content)
    ]);

    expect(results).toMatchObject([
      { status: 'rejected' },
      { status: 'fulfilled' }
    ]);
  });
});

describe('rename', () => {
  it('appends nothing to the name that the preset already has', async () => {
    const { store, preset } = await createStoreWithPreset();

    expect((await store.rename(preset.id, 'PAD')).name).toBe('PAD');
  });

  it('appends " 2" to the name of another preset', async () => {
    const { store } = await createStoreWithPreset();
    const { id } = await store.save('Lead', content);

    expect((await store.rename(id, 'Pad')).name).toBe('Pad 2');
  });
});

describe('overwrite', () => {
  it('replaces the content and keeps the name', async () => {
    const { store, preset } = await createStoreWithPreset();

    await store.overwrite(preset.id, otherContent);

    expect(await store.load(preset.id)).toMatchObject({
      name: 'Pad',
      ...otherContent
    });
  });

  it('leaves the old file when the write fails', async () => {
    const { fileSystem, store, preset } = await createStoreWithPreset();
    fileSystem.isReadOnly = true;

    await expect(store.overwrite(preset.id, otherContent)).rejects.toThrow(
      'EROFS'
    );

    expect(await store.load(preset.id)).toEqual(preset);
  });
});

it('deletes the file of a preset', async () => {
  const { fileSystem, store, preset } = await createStoreWithPreset();

  await store.delete(preset.id);

  expect(fileSystem.files.size).toBe(0);
});

describe('a factory preset', () => {
  const store = createMemoryPresetStore();

  it('duplicates to a user preset', async () => {
    expect(await store.duplicate(factoryPreset.id)).toMatchObject({
      name: `${factoryPreset.name} 2`,
      source: 'user',
      params: factoryPreset.params
    });
  });

  it.each([
    ['rename', () => store.rename(factoryPreset.id, 'Pad')],
    ['overwrite', () => store.overwrite(factoryPreset.id, content)],
    ['delete', () => store.delete(factoryPreset.id)]
  ])('rejects %s', async (_name, editPreset) => {
    await expect(editPreset()).rejects.toThrow('read-only');
  });
});
