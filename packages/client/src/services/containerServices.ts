import { Linking } from 'react-native';

import type { ContainerServices } from '../app/services';
import { appVersion } from './appVersion';
import { commonServices } from './commonServices';
import { isOnline } from './connectivity';
import { pickFiles } from './filePicker';
import { incomingFiles } from './incomingFiles';
import { shareFiles } from './sharing';

export const containerServices: ContainerServices = {
  ...commonServices,
  appVersion,
  incomingFiles,
  isOnline,
  openUrl: (url) => Linking.openURL(url),
  pickFiles,
  shareFiles
};
