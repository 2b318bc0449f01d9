// The container app and the extension are separate processes, so their stores share only the files.
import { createMemoryPresetStore } from '../../../test/fakeServices';
import {
  createStoreWithPreset,
  defaultContent,
  otherContent
} from './storeWithPreset';

async function createTwoStores() {
  const { fileSystem, store, preset } = await createStoreWithPreset();
  return {
    pluginStore: store,
    appStore: createMemoryPresetStore(fileSystem),
    preset
  };
}

describe('both surfaces writing at once', () => {
  it('keep all of 50 saves and 50 imports', async () => {
    const { pluginStore, appStore, preset } = await createTwoStores();
    const paths = await appStore.export(Array<string>(50).fill(preset.id));

    await Promise.all([
      appStore.import(paths),
      ...Array.from({ length: 50 }, () =>
        pluginStore.save('Pad', defaultContent)
      )
    ]);

    expect((await pluginStore.list()).userPresets).toHaveLength(101);
  });

  it('export two presets that got the same name as two files', async () => {
    const { pluginStore, appStore } = await createTwoStores();
    const presets = await Promise.all([
      pluginStore.save('Lead', defaultContent),
      appStore.save('Lead', defaultContent)
    ]);

    const paths = await appStore.export(presets.map(({ id }) => id));

    expect(new Set(paths).size).toBe(2);
  });

  it('list the same complete preset after both change it', async () => {
    const { pluginStore, appStore, preset } = await createTwoStores();

    const writtenPresets = await Promise.all([
      pluginStore.overwrite(preset.id, otherContent),
      appStore.rename(preset.id, 'Air')
    ]);

    const { userPresets } = await pluginStore.list();
    expect(writtenPresets).toContainEqual(userPresets[0]);
    expect((await appStore.list()).userPresets).toEqual(userPresets);
  });
});

it('keeps the values that another process saved when it renames a preset from an older listing', async () => {
  const { pluginStore, appStore, preset } = await createTwoStores();
  await appStore.list();
  await pluginStore.overwrite(preset.id, otherContent);

  await appStore.rename(preset.id, 'Air');

  expect(await pluginStore.load(preset.id)).toMatchObject({
    name: 'Air',
    params: { mix: 1 }
  });
});
