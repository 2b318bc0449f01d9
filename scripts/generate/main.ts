import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { GENERATED_HEADERS, OUTPUT_DIRECTORY } from './generatedHeaders';

for (const [fileName, text] of Object.entries(GENERATED_HEADERS)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), text);
}
