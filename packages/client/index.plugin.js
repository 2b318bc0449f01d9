import { createElement, useState } from 'react';
import { AppRegistry } from 'react-native';

import { PluginRoot } from './src/app/PluginRoot';
import { createPluginServices } from './src/services/pluginServices';

/**
 * BRLAudioUnitViewController sets the props. A root view keeps its `instanceId` for life.
 *
 * @param {{ instanceId: number, isVisible: boolean }} props
 * @returns {import('react').ReactElement}
 */
function PluginEntry({ instanceId, isVisible }) {
  const [services] = useState(() => createPluginServices(instanceId));
  return createElement(PluginRoot, { services, isVisible });
}

AppRegistry.registerComponent('BraidlightPlugin', () => PluginEntry);
