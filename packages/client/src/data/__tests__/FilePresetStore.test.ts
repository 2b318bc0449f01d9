import { createMemoryPresetStore } from '../../../test/fakeServices';
import { FACTORY_PRESETS } from '../factoryPresets';
import {
  createStoreWithPreset,
  defaultContent,
  otherContent
} from './storeWithPreset';

const factoryPreset = FACTORY_PRESETS[0]!;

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
      store.save('Pad', defaultContent),
      store.save('Pad', defaultContent)
    ]);

    expect(presets).toMatchObject([{ name: 'Pad 2' }, { name: 'Pad 3' }]);
  });

  it('succeeds after a failed save', async () => {
    const store = createMemoryPresetStore();

    const results = await Promise.allSettled([
      store.save('', defaultContent),
      store.save('Pad', defaultContent)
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
    const { id } = await store.save('Lead', defaultContent);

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

  it('sets updatedAt and keeps createdAt', async () => {
    const { store, preset } = await createStoreWithPreset();
    const updatedAt = '2099-01-01T00:00:00.000Z';
    jest.spyOn(Date.prototype, 'toISOString').mockReturnValueOnce(updatedAt);

    expect(await store.overwrite(preset.id, otherContent)).toMatchObject({
      createdAt: preset.createdAt,
      updatedAt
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
    ['overwrite', () => store.overwrite(factoryPreset.id, defaultContent)],
    ['delete', () => store.delete(factoryPreset.id)]
  ])('rejects %s', async (_name, editPreset) => {
    await expect(editPreset()).rejects.toThrow('read-only');
  });
});
