import { getBuildNumber, getVersion } from 'react-native-device-info';

import type { ContainerServices } from '../app/services';

export const appVersion: ContainerServices['appVersion'] = {
  version: getVersion(),
  buildNumber: getBuildNumber()
};
