import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createFakeServices,
  type FakeServices
} from '../../../../test/fakeServices';
import { pressControls } from '../../../../test/interactions';
import {
  createUserPreset,
  getListedNames,
  openPresetsTab,
  readUserPresets
} from '../../../../test/presetList';
import { renderContainer } from '../../../../test/renderContainer';

const hallDrift = createUserPreset('Hall Drift');
const vocalAir = createUserPreset('Vocal Air');
const VALID_FILE = JSON.stringify(hallDrift);
const TRUNCATED_FILE = VALID_FILE.slice(0, 100);

/** Returns the paths of the files. */
function writeInboxFiles(
  { fileSystem }: FakeServices,
  textsByFileName: Record<string, string>
) {
  return Object.entries(textsByFileName).map(([fileName, text]) => {
    fileSystem.files.set(`/inbox/${fileName}`, text);
    return `/inbox/${fileName}`;
  });
}

async function importFromPicker(
  services: FakeServices,
  paths: readonly string[]
) {
  services.pickFiles.mockResolvedValueOnce([...paths]);
  await pressControls('Import');
}

async function deliverValidFile(services: FakeServices) {
  const paths = writeInboxFiles(services, { 'sent.json': VALID_FILE });
  await act(async () => services.incomingFiles.deliverFiles(paths));
}

function getSharedPaths({ shareFiles }: FakeServices) {
  return shareFiles.mock.lastCall![0];
}

beforeEach(() => jest.useFakeTimers());

describe('sharing', () => {
  it('shares a preset as <name>.preset.json', async () => {
    const { services } = await openPresetsTab([hallDrift]);

    await pressControls('Hall Drift', 'Share');

    expect(getSharedPaths(services)).toEqual([
      expect.stringMatching(/\/Hall Drift\.preset\.json$/)
    ]);
  });

  it('restores every user preset from the files of Share all', async () => {
    const { services } = await openPresetsTab([hallDrift, vocalAir]);
    await pressControls('Share all');
    services.fileSystem.files.delete(`/group/Presets/${hallDrift.id}.json`);
    services.fileSystem.files.delete(`/group/Presets/${vocalAir.id}.json`);

    await importFromPicker(services, getSharedPaths(services));

    expect(await readUserPresets(services)).toMatchObject([
      { name: 'Hall Drift', params: hallDrift.params },
      { name: 'Vocal Air', params: vocalAir.params }
    ]);
  });

  it('changes nothing when the share sheet is cancelled', async () => {
    const { services } = await openPresetsTab([hallDrift]);

    await pressControls('More for Hall Drift', 'Share');

    expect(screen.queryByLabelText('OK')).toBeNull();
    expect(await readUserPresets(services)).toEqual([hallDrift]);
  });

  it('reports an export that cannot be written', async () => {
    const { services } = await openPresetsTab([hallDrift, vocalAir]);
    services.fileSystem.isReadOnly = true;

    await pressControls('Share all');

    expect(
      screen.getByText("The presets couldn't be shared")
    ).toBeOnTheScreen();
  });
});

describe('import from the picker', () => {
  it('acceptance check 9: re-imports an exported preset with the same values and a new id', async () => {
    const { services } = await openPresetsTab([hallDrift]);
    await pressControls('More for Hall Drift', 'Share');

    await importFromPicker(services, getSharedPaths(services));
    await pressControls('OK');

    const [, importedPreset] = await readUserPresets(services);
    const { params, orbits, visualMode } = hallDrift;
    expect(getListedNames()).toContain('Hall Drift 2');
    expect(importedPreset).toMatchObject({
      params,
      orbits,
      visualMode,
      source: 'imported'
    });
    expect(importedPreset?.id).not.toBe(hallDrift.id);
  });

  it('acceptance check 9: shows the error message for a corrupted file', async () => {
    const { services } = await openPresetsTab();

    await importFromPicker(
      services,
      writeInboxFiles(services, { 'bad.json': TRUNCATED_FILE })
    );

    expect(
      screen.getByText("This preset file can't be read")
    ).toBeOnTheScreen();
    expect(screen.getByText(/^The file is damaged/)).toBeOnTheScreen();
  });

  it('imports the files that follow a rejected one, and counts both', async () => {
    const { services } = await openPresetsTab();

    await importFromPicker(
      services,
      writeInboxFiles(services, {
        'a.json': '',
        'b.json': '{}',
        'c.json': VALID_FILE
      })
    );

    expect(screen.getByText('1 imported, 2 not imported')).toBeOnTheScreen();
  });

  it('lists each rejected file with the error message and its cause', async () => {
    const { services } = await openPresetsTab();

    await importFromPicker(
      services,
      writeInboxFiles(services, { 'a.json': '', 'b.json': '{}' })
    );

    expect(screen.root).toHaveTextContent(
      /a\.jsonThis preset file can't be readThe file is empty\.b\.jsonThis preset file can't be readIt isn't a Braidlight preset\./
    );
  });

  it('reports a failed write as a save error, not as an invalid file', async () => {
    const { services } = await openPresetsTab();
    services.fileSystem.isReadOnly = true;

    await importFromPicker(
      services,
      writeInboxFiles(services, { 'a.json': VALID_FILE })
    );

    expect(screen.getByText("This preset couldn't be saved")).toBeOnTheScreen();
  });

  it('changes nothing when the picker is cancelled', async () => {
    const { services } = await openPresetsTab();

    await importFromPicker(services, []);

    expect(screen.queryByLabelText('OK')).toBeNull();
    expect(services.fileSystem.files.size).toBe(0);
  });

  it('reports a picker that fails', async () => {
    const { services } = await openPresetsTab();
    services.pickFiles.mockRejectedValue(new Error('UNABLE_TO_OPEN_FILE_TYPE'));

    await pressControls('Import');

    expect(screen.getByText('Nothing was imported')).toBeOnTheScreen();
  });

  it('opens one picker for two presses', async () => {
    const { services } = await openPresetsTab();
    services.pickFiles.mockReturnValue(new Promise(() => {}));

    await pressControls('Import', 'Import');

    expect(services.pickFiles).toHaveBeenCalledTimes(1);
  });
});

describe('import from another app', () => {
  it('imports the file that launched the app', async () => {
    const services = createFakeServices();
    await deliverValidFile(services);

    await renderContainer(services);
    await pressControls('OK');

    expect(getListedNames()).toContain('Hall Drift');
  });

  it('shows the preset list when a file arrives on another tab', async () => {
    const { services, openTab } = await openPresetsTab();
    await pressControls('Close Room');
    await openTab('Guide');

    await deliverValidFile(services);
    await pressControls('OK');

    expect(getListedNames()).toContain('Hall Drift');
  });

  it('keeps the text in an open name prompt', async () => {
    const { services } = await openPresetsTab([vocalAir]);
    await pressControls('More for Vocal Air', 'Rename');
    fireEvent.changeText(screen.getByLabelText('Preset name'), 'Vocal Mist');

    await deliverValidFile(services);

    expect(screen.getByLabelText('Preset name')).toHaveDisplayValue(
      'Vocal Mist'
    );
  });
});
