import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { pressControls } from '../../../../test/interactions';
import {
  createUserPreset,
  getListedNames,
  openPresetsTab,
  readUserPresets,
  storePreset
} from '../../../../test/presetList';

const hallDrift = createUserPreset('Hall Drift');

function getButtonLabels() {
  return screen
    .getAllByRole('button')
    .map(({ props }) => String(props.accessibilityLabel));
}

async function setAppState(state: AppStateStatus) {
  await act(async () => {
    AppState.currentState = state;
    for (const [, listener] of jest.mocked(AppState).addEventListener.mock
      .calls) {
      listener(state);
    }
  });
}

afterEach(() => jest.clearAllMocks());

beforeEach(() => jest.useFakeTimers());

describe('the Presets tab', () => {
  it('acceptance check 1: lists 17 factory presets and the empty message on a fresh install', async () => {
    await openPresetsTab();

    expect(getListedNames()).toHaveLength(17);
    expect(
      screen.getByText('Save a sound in the effect to see it here.')
    ).toBeOnTheScreen();
  });

  it('acceptance check 3: deletes a user preset after a long press and a confirmation', async () => {
    const { services } = await openPresetsTab([hallDrift]);

    fireEvent(screen.getByLabelText('Hall Drift'), 'longPress');
    await pressControls('Delete', 'Delete');

    expect(getListedNames()).toHaveLength(17);
    expect(await readUserPresets(services)).toEqual([]);
  });

  it('acceptance check 3: offers no Delete for a factory preset', async () => {
    await openPresetsTab();

    fireEvent(screen.getByLabelText('Close Room'), 'longPress');

    expect(getButtonLabels()).toEqual(['Cancel', 'Duplicate', 'Share']);
  });

  it('offers every action but Overwrite for a user preset', async () => {
    await openPresetsTab([hallDrift]);

    await pressControls('More for Hall Drift');

    expect(getButtonLabels()).toEqual([
      'Cancel',
      'Rename',
      'Duplicate',
      'Share',
      'Delete'
    ]);
  });

  it('reloads when the tab is opened again', async () => {
    const { services, openTab } = await openPresetsTab();
    await openTab('Guide');

    storePreset(services, hallDrift);
    await openTab('Presets');

    expect(getListedNames()).toContain('Hall Drift');
  });

  it('reloads when the app returns to the foreground', async () => {
    const { services } = await openPresetsTab();
    await setAppState('background');

    storePreset(services, hallDrift);
    await setAppState('active');

    expect(getListedNames()).toContain('Hall Drift');
  });
});

describe('the preset details', () => {
  it('shows a value with its unit', async () => {
    await openPresetsTab([hallDrift]);

    await pressControls('Hall Drift');

    expect(screen.getByText('−5 st')).toBeOnTheScreen();
  });

  it('shows the division of an Orbit in Sync mode', async () => {
    const [firstOrbit, secondOrbit] = hallDrift.orbits;
    await openPresetsTab([
      {
        ...hallDrift,
        orbits: [
          {
            ...firstOrbit,
            enabled: true,
            mode: 'sync',
            syncDivision: '2',
            depth: 0.4
          },
          secondOrbit
        ]
      }
    ]);

    await pressControls('Hall Drift');

    expect(screen.getByText('Sync · 2 bars · Depth 40 %')).toBeOnTheScreen();
  });

  it('returns to the list when the preset is deleted', async () => {
    await openPresetsTab([hallDrift]);

    await pressControls('Hall Drift', 'More', 'Delete', 'Delete');

    expect(getListedNames()).toHaveLength(17);
  });
});
