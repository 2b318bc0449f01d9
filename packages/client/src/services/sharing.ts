import Share from 'react-native-share';

import { convertPathToFileUrl } from './fileUrls';
import { ignoreActivityError } from './shareErrors';

export async function shareFiles(paths: readonly string[]): Promise<void> {
  await Share.open({
    urls: paths.map(convertPathToFileUrl),
    failOnCancel: false
  }).catch(ignoreActivityError);
}
