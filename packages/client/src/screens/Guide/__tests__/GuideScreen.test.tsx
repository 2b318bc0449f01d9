import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/fakeServices';
import { pressControls } from '../../../../test/interactions';
import { renderContainer } from '../../../../test/renderContainer';

beforeEach(() => jest.useFakeTimers());

describe('the Guide tab', () => {
  it('opens with the steps for adding the effect', async () => {
    await renderContainer(createFakeServices());

    expect(screen.getByText('Add Braidlight to a track')).toBeOnTheScreen();
  });

  it.each([
    ['Loading the effect', 'Pick Braidlight'],
    ['The controls', 'Pre-delay'],
    ['Moving sound with Orbits', 'Set Rate and Depth'],
    ['Using a MIDI controller', 'Route MIDI to Braidlight'],
    ['Saving and sharing presets', 'Back up'],
    ['Using it on a send', 'Switch on Mix lock'],
    ["If something isn't working", "Braidlight isn't listed"]
  ])(
    'acceptance check 11: "%s" is readable in airplane mode',
    async (topicTitle, expectedText) => {
      const services = createFakeServices();
      services.isOnline.mockResolvedValue(false);
      await renderContainer(services);

      await pressControls(topicTitle);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
  );

  it("gives a control's range with its unit", async () => {
    await renderContainer(createFakeServices());

    await pressControls('The controls');

    expect(screen.getByText('5 ms to 500 ms')).toBeOnTheScreen();
  });
});
