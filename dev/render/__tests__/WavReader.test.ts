import { writeFileSync } from 'node:fs';

import { setUpTemporaryDirectory } from '../../__tests__/temporaryDirectory';
import { WavReader } from '../WavReader';
import {
  createChunk,
  createDataChunk,
  createFormatChunk,
  createWav
} from './wavFixtures';

const resolvePath = setUpTemporaryDirectory();

/** 0.5 and -1 as 16-bit PCM. */
const SAMPLES_HEX = '00400080';
const FORMAT = createFormatChunk();
const DATA = createDataChunk(SAMPLES_HEX);
const LIST = createChunk('LIST', Buffer.from('INFO'));

async function readChannels(wav: Buffer) {
  writeFileSync(resolvePath('input.wav'), wav);
  const reader = await WavReader.openFile(resolvePath('input.wav'));
  const channels = await reader.readFrames(0, reader.layout.frameCount);
  await reader.close();
  return channels.map((samples) => [...samples]);
}

describe.each([false, true])('with isExtensible %s', (isExtensible) => {
  it.each([
    ['8-bit PCM', 1, 8, 'c000'],
    ['16-bit PCM', 1, 16, SAMPLES_HEX],
    ['24-bit PCM', 1, 24, '000040000080'],
    ['32-bit PCM', 1, 32, '0000004000000080'],
    ['32-bit float', 3, 32, '0000003f000080bf'],
    ['64-bit float', 3, 64, '000000000000e03f000000000000f0bf']
  ])('decodes %s', async (_name, formatTag, bitsPerSample, hex) => {
    const wav = createWav([
      createFormatChunk({ formatTag, bitsPerSample, isExtensible }),
      createDataChunk(hex)
    ]);

    expect(await readChannels(wav)).toEqual([[0.5, -1]]);
  });
});

it('keeps the lowest byte of a negative 24-bit sample', async () => {
  const wav = createWav([
    createFormatChunk({ bitsPerSample: 24 }),
    createDataChunk('ffffff')
  ]);

  expect(await readChannels(wav)).toEqual([[-1 / 8_388_608]]);
});

it('separates the channels of a stereo file', async () => {
  const wav = createWav([
    createFormatChunk({ channelCount: 2 }),
    createDataChunk('0040008000200000')
  ]);

  expect(await readChannels(wav)).toEqual([
    [0.5, 0.25],
    [-1, 0]
  ]);
});

it.each([
  [
    'JUNK and bext chunks first',
    createWav([
      createChunk('JUNK', Buffer.alloc(28)),
      createChunk('bext', Buffer.alloc(602)),
      FORMAT,
      DATA
    ])
  ],
  [
    'a chunk of odd size',
    createWav([FORMAT, createChunk('iXML', Buffer.from('<a/> ')), DATA])
  ],
  ['a LIST chunk after the audio', createWav([FORMAT, DATA, LIST])],
  ['the format after the audio', createWav([DATA, FORMAT])],
  [
    'the streamed header of FFmpeg',
    createWav([FORMAT, createDataChunk(SAMPLES_HEX, 0xffffffff)], 0xffffffff)
  ],
  [
    'the streamed header of SoX',
    createWav([FORMAT, createDataChunk(SAMPLES_HEX, 0x7ffff000)], 0x7ffff024)
  ],
  [
    'sizes that a recorder left at zero',
    createWav([FORMAT, createDataChunk(SAMPLES_HEX, 0)], 0)
  ],
  [
    'an RF64 header',
    createWav(
      [
        createChunk('ds64', Buffer.from(BigUint64Array.of(84n, 4n, 2n).buffer)),
        FORMAT,
        createDataChunk(SAMPLES_HEX, 0xffffffff),
        LIST
      ],
      0xffffffff,
      'RF64'
    )
  ]
])('reads a file with %s', async (_name, wav) => {
  expect(await readChannels(wav)).toEqual([[0.5, -1]]);
});

it.each([
  ['not a WAV file', Buffer.from('ID3')],
  ['no "data" chunk', createWav([FORMAT])],
  ['no "fmt " chunk', createWav([DATA])],
  ['no audio frames', createWav([FORMAT, createDataChunk(''), LIST])],
  [
    'truncated: it has 2 of 4 audio bytes',
    createWav([FORMAT, DATA]).subarray(0, -2)
  ],
  [
    'must be PCM or float, got format tag 7',
    createWav([createFormatChunk({ formatTag: 7, bitsPerSample: 8 }), DATA])
  ],
  [
    'must be mono or stereo, got 6 channels',
    createWav([createFormatChunk({ channelCount: 6 }), DATA])
  ],
  [
    'must be 8000 to 384000, got 0',
    createWav([createFormatChunk({ sampleRate: 0 }), DATA])
  ]
])('rejects a file with the message: %s', async (message, wav) => {
  await expect(readChannels(wav)).rejects.toThrow(message);
});
