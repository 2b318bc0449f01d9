import { createMemoryPresetStore } from '../../../test/fakeServices';
import { createStoreWithPreset, defaultContent } from './storeWithPreset';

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
      [...expectedNames]
        .reverse()
        .map((name) => store.save(name, defaultContent))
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

  it('counts a file that was truncated without a new modification time', async () => {
    const { fileSystem, store, preset } = await createStoreWithPreset();
    await store.list();

    fileSystem.files.set(`/group/Presets/${preset.id}.json`, '{"id":');

    expect((await store.list()).unreadableFileCount).toBe(1);
  });

  it('does not count the temporary file of an atomic write', async () => {
    const { fileSystem, store } = await createStoreWithPreset();
    fileSystem.files.set('/group/Presets/preset.json.1234', '{"id":');

    expect((await store.list()).unreadableFileCount).toBe(0);
  });

  it('skips a file whose name is not its id', async () => {
    const { fileSystem, store, preset } = await createStoreWithPreset();
    fileSystem.files.set('/group/Presets/copy.json', JSON.stringify(preset));

    expect((await store.list()).userPresets).toEqual([preset]);
  });
});
