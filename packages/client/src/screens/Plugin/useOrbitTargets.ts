import {
  getOrbitParameterKey,
  PARAM_KEYS,
  type OrbitIndex,
  type ParamKey
} from '@braidlight/logic';

import {
  useIsParameterOn,
  useParameterValue
} from '../../audio/useAudioUnitState';

/** Null while the Orbit is off. */
type OrbitTarget = ParamKey | null;

function useOrbitTarget(orbitIndex: OrbitIndex): OrbitTarget {
  const isEnabled = useIsParameterOn(
    getOrbitParameterKey(orbitIndex, 'Enabled')
  );
  const targetIndex = useParameterValue(
    getOrbitParameterKey(orbitIndex, 'Target')
  );
  return isEnabled ? (PARAM_KEYS[targetIndex] ?? null) : null;
}

/** By Orbit index. */
export function useOrbitTargets(): readonly [OrbitTarget, OrbitTarget] {
  return [useOrbitTarget(0), useOrbitTarget(1)];
}
