import {
  convertValueToPosition,
  PARAMETERS_BY_KEY,
  type ParamSet
} from '@braidlight/logic';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../../configs/theme';
import { useTheme } from '../../theme/ThemeProvider';

const BAR_WIDTH = 3;
/** The envelope's time constant at the shortest and the longest Decay, as a fraction of the width. Tuned from renderings. */
const MIN_TIME_CONSTANT = 0.1;
const MAX_TIME_CONSTANT = 3;

interface DecayGraphProps {
  params: ParamSet;
  barCount: number;
  style: StyleProp<ViewStyle>;
}

/** A decorative envelope of the tail. Grain and Ghost each add a color. */
export function DecayGraph({
  params,
  barCount,
  style
}: DecayGraphProps): ReactElement {
  const { colors } = useTheme();
  const decayPosition = convertValueToPosition(
    PARAMETERS_BY_KEY.decaySec,
    params.decaySec
  );
  const timeConstant =
    MIN_TIME_CONSTANT *
    (MAX_TIME_CONSTANT / MIN_TIME_CONSTANT) ** decayPosition;

  function getBarColor(barIndex: number): ColorName {
    if (barIndex % 3 === 1 && params.grainAmount > 0) {
      return 'grain';
    }
    return barIndex % 3 === 2 && params.ghostAmount > 0 ? 'ghost' : 'accent';
  }

  return (
    <View style={[styles.graph, style]}>
      {Array.from({ length: barCount }, (_, barIndex) => (
        <View
          key={barIndex}
          style={[
            styles.bar,
            {
              height: `${100 * Math.exp(-barIndex / barCount / timeConstant)}%`,
              backgroundColor: colors[getBarColor(barIndex)]
            }
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  graph: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between'
  },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 }
});
