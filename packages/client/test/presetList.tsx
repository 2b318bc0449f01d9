import type { Preset } from '@braidlight/logic';
import { render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import type { ComponentProps } from 'react';

import { AppProviders } from '../src/app/AppProviders';
import { DialogProvider } from '../src/components/Dialog/DialogProvider';
import { PresetList } from '../src/components/PresetList/PresetList';
import { FACTORY_PRESETS } from '../src/data/factoryPresets';
import {
  createFakeServices,
  createMemoryPresetStore,
  type FakeServices
} from './fakeServices';
import { flushPromises, renderContainer } from './renderContainer';

const MORE_BUTTON_PREFIX = /^More for /;

export function createUserPreset(name: string): Preset {
  const template = FACTORY_PRESETS[0]!;
  return {
    ...template,
    id: randomUUID(),
    name,
    source: 'user',
    params: {
      ...template.params,
      decaySec: 6,
      grainAmount: 0.5,
      ghostAmount: 0.25,
      ghostSemitones: -5
    }
  };
}

export function storePreset({ fileSystem }: FakeServices, preset: Preset) {
  fileSystem.files.set(
    `/group/Presets/${preset.id}.json`,
    JSON.stringify(preset)
  );
}

export function createServicesWithPresets(presets: Preset[]) {
  const services = createFakeServices();
  presets.forEach((preset) => storePreset(services, preset));
  return services;
}

export async function readUserPresets({ fileSystem }: FakeServices) {
  return (await createMemoryPresetStore(fileSystem).list()).userPresets;
}

export async function openPresetsTab(presets: Preset[] = []) {
  const services = createServicesWithPresets(presets);
  const { openTab } = await renderContainer(services);
  await openTab('Presets');
  return { services, openTab };
}

/** Renders the list alone, with the plugin view's theme. */
export async function renderPresetList(
  services: FakeServices,
  props?: Partial<ComponentProps<typeof PresetList>>
) {
  render(
    <AppProviders
      services={services}
      colorScheme='dark'
      allowFontScaling={false}
      isForeground>
      <DialogProvider>
        <PresetList onSelectPreset={jest.fn()} {...props} />
      </DialogProvider>
    </AppProviders>
  );
  await flushPromises();
}

/** Returns the names of the mounted rows, in order. */
export function getListedNames() {
  return screen
    .queryAllByLabelText(MORE_BUTTON_PREFIX)
    .map(({ props }) =>
      String(props.accessibilityLabel).replace(MORE_BUTTON_PREFIX, '')
    );
}
