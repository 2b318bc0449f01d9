import {
  errorCodes,
  isErrorWithCode,
  pick
} from '@react-native-documents/picker';

import { convertFileUrlToPath } from './fileUrls';

/** Offers every file type, because a preset's file name makes no difference to an import. */
export async function pickFiles(): Promise<string[]> {
  try {
    const files = await pick({ mode: 'import', allowMultiSelection: true });
    return files.map(({ uri }) => convertFileUrlToPath(uri));
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw error;
  }
}
