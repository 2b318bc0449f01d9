import { presetSchema, type Preset } from '@braidlight/logic';

import wovenHall from '../../assets/presets/spaces/1-woven-hall.preset.json';
import closeRoom from '../../assets/presets/spaces/2-close-room.preset.json';
import drumChamber from '../../assets/presets/spaces/3-drum-chamber.preset.json';
import silverPlate from '../../assets/presets/spaces/4-silver-plate.preset.json';
import concertHall from '../../assets/presets/spaces/5-concert-hall.preset.json';
import stoneChapel from '../../assets/presets/spaces/6-stone-chapel.preset.json';
import velvetVault from '../../assets/presets/spaces/7-velvet-vault.preset.json';
import highCathedral from '../../assets/presets/spaces/8-high-cathedral.preset.json';
import endlessNave from '../../assets/presets/spaces/9-endless-nave.preset.json';
import slowAurora from '../../assets/presets/textures/1-slow-aurora.preset.json';
import glassRain from '../../assets/presets/textures/2-glass-rain.preset.json';
import undertow from '../../assets/presets/textures/3-undertow.preset.json';
import paperMoths from '../../assets/presets/textures/4-paper-moths.preset.json';
import nightTide from '../../assets/presets/textures/5-night-tide.preset.json';
import pulseLoom from '../../assets/presets/textures/6-pulse-loom.preset.json';
import haloChoir from '../../assets/presets/textures/7-halo-choir.preset.json';
import emberDust from '../../assets/presets/textures/8-ember-dust.preset.json';

export type FactoryCollectionName = 'spaces' | 'textures';

/** In the order of the files' paths, which is also the order of the host's preset menu. */
export const FACTORY_COLLECTIONS: Record<
  FactoryCollectionName,
  readonly Preset[]
> = {
  spaces: presetSchema
    .array()
    .parse([
      wovenHall,
      closeRoom,
      drumChamber,
      silverPlate,
      concertHall,
      stoneChapel,
      velvetVault,
      highCathedral,
      endlessNave
    ]),
  textures: presetSchema
    .array()
    .parse([
      slowAurora,
      glassRain,
      undertow,
      paperMoths,
      nightTide,
      pulseLoom,
      haloChoir,
      emberDust
    ])
};

export const FACTORY_PRESETS: readonly Preset[] = [
  ...FACTORY_COLLECTIONS.spaces,
  ...FACTORY_COLLECTIONS.textures
];
