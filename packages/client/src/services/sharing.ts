import Share from 'react-native-share';

import { convertPathToFileUrl } from './fileUrls';

export async function shareFiles(paths: readonly string[]): Promise<void> {
  await Share.open({
    urls: paths.map(convertPathToFileUrl),
    failOnCancel: false
  });
}
