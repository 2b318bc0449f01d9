import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { ContainerRoot } from './src/app/ContainerRoot';
import { containerServices } from './src/services/containerServices';

/** @returns {import('react').ReactElement} */
function ContainerEntry() {
  return createElement(ContainerRoot, { services: containerServices });
}

AppRegistry.registerComponent('Braidlight', () => ContainerEntry);
