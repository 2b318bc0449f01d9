import { applyOctaveFilter } from './filters';
import { convertPowerToDb } from './levels';
import { computeDotProduct, type StereoSignal } from './signals';
import { computeSlope } from './statistics';

/** The decay curve is smooth, so the line fit needs only one point per this many frames. */
const CURVE_STEP_FRAME_COUNT = 16;

/** Returns the time to fall 60 dB: a line fitted to the Schroeder integral from -5 to -35 dB. */
export function measureT30Sec({
  left,
  right,
  sampleRate
}: StereoSignal): number {
  const totalEnergy =
    computeDotProduct(left, left) + computeDotProduct(right, right);
  const levelsDb: number[] = [];
  let remainingEnergy = totalEnergy;
  for (let index = 0; index < left.length; index++) {
    if (index % CURVE_STEP_FRAME_COUNT === 0) {
      levelsDb.push(convertPowerToDb(remainingEnergy / totalEnergy));
    }
    remainingEnergy -=
      left[index]! * left[index]! + right[index]! * right[index]!;
  }
  const slopeDb = computeSlope(
    levelsDb.filter((levelDb) => levelDb <= -5 && levelDb >= -35)
  );
  return ((-60 / slopeDb) * CURVE_STEP_FRAME_COUNT) / sampleRate;
}

export function measureOctaveT30Sec(
  response: StereoSignal,
  centerHz: number
): number {
  return measureT30Sec(applyOctaveFilter(response, centerHz));
}

/** Returns the mean T30 of the 500 Hz and 1 kHz octaves. */
export function measureMidT30Sec(response: StereoSignal): number {
  return (
    (measureOctaveT30Sec(response, 500) + measureOctaveT30Sec(response, 1000)) /
    2
  );
}
