import type { VisualMode } from '@braidlight/logic';
import { useMemo } from 'react';

import { useVisualMode } from '../../../audio/useVisualMode';
import { useIsMotionReduced } from '../../../components/useIsMotionReduced';

export interface VisualStyle {
  /** 0 if nothing animates. */
  frameRateHz: number;
  /** The speed of the shader's `phase`, in radians per second. */
  phaseRate: number;
  /** Scales the braid's response to the wet level and to the Orbits, from 0 to 1. */
  motionDepth: number;
  /** Scales the width of a ribbon and its number of strands. */
  ribbonScale: number;
  hasTrails: boolean;
}

const NO_MOTION = {
  frameRateHz: 0,
  phaseRate: 0,
  motionDepth: 0,
  hasTrails: false
};

const VISUAL_STYLES: Record<VisualMode, VisualStyle> = {
  expressive: {
    frameRateHz: 60,
    phaseRate: 0.36,
    motionDepth: 1,
    ribbonScale: 1,
    hasTrails: true
  },
  calm: {
    frameRateHz: 30,
    phaseRate: 0.11,
    motionDepth: 0.5,
    ribbonScale: 0.6,
    hasTrails: false
  },
  still: { ...NO_MOTION, ribbonScale: 1 }
};

/** Reduced motion stops the animation of any mode. */
export function useVisualStyle(): VisualStyle {
  const visualStyle = VISUAL_STYLES[useVisualMode().visualMode];
  const isMotionReduced = useIsMotionReduced();
  return useMemo(
    () => (isMotionReduced ? { ...visualStyle, ...NO_MOTION } : visualStyle),
    [isMotionReduced, visualStyle]
  );
}
