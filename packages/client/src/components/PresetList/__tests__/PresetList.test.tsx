import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { FlatList, ScrollView } from 'react-native';

import { createFakeServices } from '../../../../test/fakeServices';
import { fireLayout, pressControls } from '../../../../test/interactions';
import {
  createServicesWithPresets,
  createUserPreset,
  getListedNames,
  renderPresetList,
  storePreset
} from '../../../../test/presetList';
import { writeSettings } from '../../../data/settingsStorage';
import { publishStoreChange } from '../../../data/storeChanges';

const hallDrift = createUserPreset('Hall Drift');

function createNumberedPresets(presetCount: number) {
  return Array.from({ length: presetCount }, (_, index) =>
    createUserPreset(`Pad ${index + 1}`)
  );
}

function typeQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search'), query);
}

function layOutList(viewportHeight: number) {
  const viewportSize = { width: 390, height: viewportHeight };
  fireLayout(screen.UNSAFE_getByType(ScrollView), viewportSize);
  fireLayout(screen.getByTestId('preset-list-header'), {
    width: 390,
    height: 0
  });
  fireLayout(screen.getByTestId('preset-list-viewport'), viewportSize);
}

beforeEach(() => jest.useFakeTimers());

describe('rows', () => {
  it('summarizes the decay time and the active layers', async () => {
    await renderPresetList(createServicesWithPresets([hallDrift]));

    expect(screen.getByText('6.0 s · Grain · Ghost −5 st')).toBeOnTheScreen();
  });

  it('marks the loaded preset as selected', async () => {
    await renderPresetList(createServicesWithPresets([hallDrift]), {
      loadedPresetId: hallDrift.id
    });

    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(
      'Hall Drift'
    );
  });

  it('marks the last used preset', async () => {
    const services = createServicesWithPresets([hallDrift]);
    writeSettings(services.keyValueStorage, { lastPresetId: hallDrift.id });

    await renderPresetList(services);

    expect(screen.getByLabelText('Hall Drift')).toContainElement(
      screen.getByText('Last used ·')
    );
  });

  it('hides the rows of a collapsed group', async () => {
    await renderPresetList(createFakeServices());

    await pressControls('Factory · Spaces, 9 presets');

    expect(getListedNames()).toHaveLength(8);
  });

  it('mounts only the first rows of 2,000 presets', async () => {
    await renderPresetList(
      createServicesWithPresets(createNumberedPresets(2000))
    );

    expect(screen.getByLabelText('User, 2000 presets')).toBeOnTheScreen();
    expect(getListedNames().length).toBeLessThan(30);
  });

  it('opens with the loaded row in the middle of the viewport', async () => {
    const presets = createNumberedPresets(100);
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
    await renderPresetList(createServicesWithPresets(presets), {
      loadedPresetId: presets[80]!.id
    });

    layOutList(456);

    // A 48 pt group header and 80 rows of 56 pt, less the 200 pt above a centered row.
    expect(scrollTo).toHaveBeenLastCalledWith({ y: 4328, animated: false });
  });

  it('scrolls to a loaded preset that is listed later', async () => {
    const services = createServicesWithPresets(createNumberedPresets(80));
    const savedPreset = createUserPreset('Pad 81');
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
    await renderPresetList(services, { loadedPresetId: savedPreset.id });
    layOutList(456);

    storePreset(services, savedPreset);
    await act(async () => publishStoreChange('presets'));

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 4328, animated: false });
  });

  it('opens below the search bar in a short viewport', async () => {
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
    await renderPresetList(createFakeServices());

    layOutList(116);

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 50, animated: false });
  });
});

describe('search', () => {
  it('matches part of a name, ignoring case and diacritics', async () => {
    await renderPresetList(
      createServicesWithPresets([hallDrift, createUserPreset('Night Café 2')])
    );

    typeQuery('CAFE 2');

    expect(getListedNames()).toEqual(['Night Café 2']);
  });

  it('matches a straight apostrophe with a curly one', async () => {
    await renderPresetList(
      createServicesWithPresets([createUserPreset("Winter's End")])
    );

    typeQuery('winter\u2019s');

    expect(getListedNames()).toEqual(["Winter's End"]);
  });

  it('shows a match in a collapsed group', async () => {
    await renderPresetList(createServicesWithPresets([hallDrift]));
    await pressControls('User, 1 preset');

    typeQuery('drift');

    expect(getListedNames()).toEqual(['Hall Drift']);
  });

  it('says when nothing matches', async () => {
    await renderPresetList(createFakeServices());

    typeQuery('xyz');

    expect(screen.getByText('No presets match “xyz”')).toBeOnTheScreen();
  });

  it('lists every preset again after Clear search', async () => {
    await renderPresetList(createFakeServices());
    typeQuery('xyz');

    await pressControls('Clear search');

    expect(getListedNames()).toHaveLength(17);
  });

  it('scrolls with the rows in a short viewport', async () => {
    await renderPresetList(createFakeServices());

    layOutList(120);

    expect(
      within(screen.UNSAFE_getByType(FlatList)).getByLabelText('Search')
    ).toBeOnTheScreen();
  });
});

describe('listing states', () => {
  it('shows an activity indicator while the user presets load', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.fileSystem, 'listFiles')
      .mockReturnValue(new Promise(() => {}));

    await renderPresetList(services);

    expect(screen.getByLabelText('Loading your presets')).toBeOnTheScreen();
  });

  it('recovers from a failed listing with Try again', async () => {
    const services = createServicesWithPresets([hallDrift]);
    const listFiles = jest
      .spyOn(services.fileSystem, 'listFiles')
      .mockRejectedValue(new Error('EIO'));
    await renderPresetList(services);

    listFiles.mockRestore();
    await pressControls('Try again');

    expect(getListedNames()).toContain('Hall Drift');
  });

  it('counts a corrupt stored file beneath the list', async () => {
    const services = createServicesWithPresets([hallDrift]);
    services.fileSystem.files.set('/group/Presets/corrupt.json', '{"id"');

    await renderPresetList(services);

    expect(screen.getByText(/^1 saved preset can't be read/)).toBeOnTheScreen();
  });
});
