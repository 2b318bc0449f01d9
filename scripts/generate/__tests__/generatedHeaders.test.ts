import { readFileSync } from 'node:fs';
import path from 'node:path';

import { GENERATED_HEADERS, OUTPUT_DIRECTORY } from '../generatedHeaders';

it.each(Object.keys(GENERATED_HEADERS))(
  'the committed %s equals the output of `npm run generate`',
  (fileName) => {
    const committedText = readFileSync(
      path.join(OUTPUT_DIRECTORY, fileName),
      'utf8'
    );

    expect(committedText).toBe(GENERATED_HEADERS[fileName]);
  }
);
