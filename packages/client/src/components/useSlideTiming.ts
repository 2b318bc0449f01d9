import {
  Easing,
  ReduceMotion,
  type WithTimingConfig
} from 'react-native-reanimated';

import { useIsMotionReduced } from './useIsMotionReduced';

const SLIDE_TIMING: WithTimingConfig = {
  duration: 220,
  easing: Easing.out(Easing.cubic)
};
const REDUCED_MOTION_TIMING: WithTimingConfig = {
  reduceMotion: ReduceMotion.Always
};

/** The timing of a sheet's slide, and of any view that moves with it. */
export function useSlideTiming(): WithTimingConfig {
  return useIsMotionReduced() ? REDUCED_MOTION_TIMING : SLIDE_TIMING;
}
