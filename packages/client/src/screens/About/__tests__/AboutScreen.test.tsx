import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/fakeServices';
import { pressControls } from '../../../../test/interactions';
import { renderContainer } from '../../../../test/renderContainer';
import { readSettings } from '../../../data/settingsStorage';

async function openAboutTab() {
  const services = createFakeServices();
  const { openTab } = await renderContainer(services);
  await openTab('About');
  return { services };
}

beforeEach(() => jest.useFakeTimers());

describe('the About tab', () => {
  it.each([
    ['the banner', 'Sound is processed inside a host app.'],
    ['the version', 'Version 1.2.3 (45)'],
    [
      "the hall's attribution",
      /St Paul's Hall.+Hyunkook Lee and Connor Millns.+github\.com\/APL-Huddersfield.+creativecommons\.org\/licenses\/by\/4\.0/
    ]
  ])('shows %s', async (_subject, expectedText) => {
    await openAboutTab();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the privacy statement', async () => {
    await openAboutTab();

    await pressControls('Privacy, No data collected');

    expect(screen.getByText(/^Braidlight collects no data/)).toBeOnTheScreen();
  });

  it('opens the text of a license', async () => {
    await openAboutTab();

    await pressControls(
      'Credits and licences',
      'Read the licence: ISC License'
    );

    expect(screen.getByText(/^Permission to use/)).toBeOnTheScreen();
  });
});

describe('support links', () => {
  it('opens the address in the browser', async () => {
    const { services } = await openAboutTab();

    await pressControls('Get help');

    expect(services.openUrl).toHaveBeenCalledWith(
      'https://braidlight.example/help'
    );
  });

  it('acceptance check 11: shows "No connection" in airplane mode', async () => {
    const { services } = await openAboutTab();
    services.isOnline.mockResolvedValue(false);

    await pressControls('Get help');

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(services.openUrl).not.toHaveBeenCalled();
  });

  it('shows the address when the browser cannot be opened', async () => {
    const { services } = await openAboutTab();
    services.openUrl.mockRejectedValue(new Error('Unable to open URL'));

    await pressControls('Report a problem');

    expect(
      screen.getByText(/https:\/\/braidlight\.example\/report$/)
    ).toBeOnTheScreen();
  });
});

describe('Reduce motion', () => {
  it('stores the setting', async () => {
    const { services } = await openAboutTab();

    await pressControls('Reduce motion');

    expect(readSettings(services.keyValueStorage).reduceMotion).toBe(true);
  });

  it('turns the switch back off when the setting cannot be stored', async () => {
    const { services } = await openAboutTab();
    services.keyValueStorage.isReadOnly = true;

    await pressControls('Reduce motion', 'OK');

    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});

it('credits a transitive package on its license page', async () => {
  await openAboutTab();

  await pressControls(
    'Credits and licences',
    'Read the licence: BSD 3-Clause License'
  );

  expect(
    screen.getByText('Copyright 2008 Fair Oaks Labs, Inc.')
  ).toBeOnTheScreen();
});
