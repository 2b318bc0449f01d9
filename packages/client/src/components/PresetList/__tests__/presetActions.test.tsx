import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressControls } from '../../../../test/interactions';
import {
  createServicesWithPresets,
  createUserPreset,
  getListedNames,
  readUserPresets,
  renderPresetList
} from '../../../../test/presetList';
import { flushPromises } from '../../../../test/renderContainer';

const hallDrift = createUserPreset('Hall Drift');

async function openMenu(presetName = 'Hall Drift') {
  const services = createServicesWithPresets([hallDrift]);
  const onOverwritePreset = jest.fn();
  await renderPresetList(services, { onOverwritePreset });
  await pressControls(`More for ${presetName}`);
  return { services, onOverwritePreset };
}

async function submitNewName(name: string) {
  await pressControls('Rename');
  fireEvent.changeText(screen.getByLabelText('Preset name'), name);
  await pressControls('Save');
}

beforeEach(() => jest.useFakeTimers());

it('moves the accessibility focus into the menu', async () => {
  const sendAccessibilityEvent = jest
    .spyOn(AccessibilityInfo, 'sendAccessibilityEvent')
    .mockClear();

  await openMenu();

  expect(sendAccessibilityEvent).toHaveBeenCalledWith(
    expect.anything(),
    'focus'
  );
});

describe('Rename', () => {
  it('prefills the current name', async () => {
    await openMenu();

    await pressControls('Rename');

    expect(screen.getByLabelText('Preset name')).toHaveDisplayValue(
      'Hall Drift'
    );
  });

  it('stays open after a tap outside the prompt', async () => {
    await openMenu();
    await pressControls('Rename');

    fireEvent.press(screen.getByTestId('dialog-backdrop'));

    expect(screen.getByLabelText('Preset name')).toBeOnTheScreen();
  });

  it('lists the preset under its new name', async () => {
    await openMenu();

    await submitNewName('  Vocal Air ');

    expect(getListedNames()[0]).toBe('Vocal Air');
  });

  it.each([
    ['   ', 'Enter a name.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.']
  ])('rejects the name "%s"', async (name, expectedMessage) => {
    await openMenu();

    await submitNewName(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('shows an error and keeps the typed text when the write fails', async () => {
    const { services } = await openMenu();
    services.fileSystem.isReadOnly = true;

    await submitNewName('Vocal Air');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^The preset couldn't be saved/
    );
    expect(screen.getByLabelText('Preset name')).toHaveDisplayValue(
      'Vocal Air'
    );
  });

  it('succeeds on a retry after a failed write', async () => {
    const { services } = await openMenu();
    services.fileSystem.isReadOnly = true;
    await submitNewName('Vocal Air');

    services.fileSystem.isReadOnly = false;
    await pressControls('Save');

    expect(getListedNames()[0]).toBe('Vocal Air');
  });
});

describe('Overwrite', () => {
  it('calls onOverwritePreset after the confirmation', async () => {
    const { onOverwritePreset } = await openMenu();

    await pressControls('Overwrite', 'Overwrite');

    expect(onOverwritePreset).toHaveBeenCalledWith(hallDrift);
  });

  it('does nothing when the confirmation is cancelled', async () => {
    const { onOverwritePreset } = await openMenu();

    await pressControls('Overwrite', 'Cancel');

    expect(onOverwritePreset).not.toHaveBeenCalled();
  });
});

describe('Duplicate', () => {
  it('lists the copy of a factory preset under User', async () => {
    await openMenu('Close Room');

    await pressControls('Duplicate');

    expect(getListedNames().slice(0, 2)).toEqual([
      'Close Room 2',
      'Hall Drift'
    ]);
  });

  it('names the copy in a toast', async () => {
    await openMenu();

    await pressControls('Duplicate');

    expect(screen.getByText('Added “Hall Drift 2” to User')).toBeOnTheScreen();
  });

  it('removes the toast when a dialog opens', async () => {
    await openMenu();

    await pressControls('Duplicate', 'More for Hall Drift 2');

    expect(
      screen.queryByText(/^Added/, { includeHiddenElements: true })
    ).toBeNull();
  });

  it('removes the toast after 4 seconds', async () => {
    await openMenu();
    await pressControls('Duplicate');

    await act(() => jest.advanceTimersByTimeAsync(4000));

    expect(screen.queryByText(/^Added/)).toBeNull();
  });
});

describe('Delete', () => {
  it('keeps the preset after a tap outside the confirmation', async () => {
    await openMenu();
    await pressControls('Delete');

    fireEvent.press(screen.getByTestId('dialog-backdrop'));
    await flushPromises();

    expect(getListedNames()).toContain('Hall Drift');
  });

  it('shows an error and leaves the file when the write fails', async () => {
    const { services } = await openMenu();
    services.fileSystem.isReadOnly = true;

    await pressControls('Delete', 'Delete');

    expect(
      screen.getByText("The preset couldn't be deleted")
    ).toBeOnTheScreen();
    expect(await readUserPresets(services)).toEqual([hallDrift]);
  });
});
