import { formatParameterValue, PARAMETERS_BY_KEY } from '@braidlight/logic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { useLiveValues } from '../../../audio/useLiveValues';
import { AnimatedText } from '../../../components/AnimatedText';
import { AppText } from '../../../components/AppText';
import { RADII, SPACING } from '../../../configs/theme';
import { PANEL_COLORS } from '../panelColors';

const { touchX: SIZE_PARAMETER, touchY: COLOR_PARAMETER } = PARAMETERS_BY_KEY;
/** A smaller field has room for the readout and the hint, but not for the axis labels. */
const MIN_LABELED_SIDE_LENGTH = 200;
const LARGE_SIDE_LENGTH = 480;

interface FieldLabelsProps {
  sideLength: number;
  /** The field's transform. The text compensates for it, and so keeps its size on the screen. */
  scale: number;
  isGrainOff: boolean;
}

export function FieldLabels({
  sideLength,
  scale,
  isGrainOff
}: FieldLabelsProps): ReactElement {
  const { t } = useTranslation();
  const { touchX, touchY } = useLiveValues().basePositions;
  const readout = useDerivedValue(() => {
    const sizeText = formatParameterValue(SIZE_PARAMETER, touchX.get());
    return `${sizeText} · ${formatParameterValue(COLOR_PARAMETER, touchY.get())}`;
  });
  const hasAxisLabels = sideLength * scale >= MIN_LABELED_SIDE_LENGTH;
  const fontSize = (sideLength < LARGE_SIDE_LENGTH ? 12 : 15) / scale;

  function renderAxisLabel(text: string): ReactElement | null {
    return hasAxisLabels ? (
      <AppText color='secondaryText' style={{ fontSize }}>
        {text}
      </AppText>
    ) : null;
  }

  return (
    <View
      style={[
        styles.overlay,
        { paddingHorizontal: fontSize, paddingVertical: 0.7 * fontSize }
      ]}>
      <View aria-hidden style={styles.row}>
        {renderAxisLabel(t('field.bright'))}
        <AnimatedText
          testID='readout-field'
          text={readout}
          style={[styles.readout, { fontSize }]}
        />
      </View>
      <View>
        {isGrainOff && (
          <AppText
            style={[
              styles.hint,
              hasAxisLabels && styles.raisedHint,
              { fontSize }
            ]}>
            {t('field.grainOffHint')}
          </AppText>
        )}
        <View aria-hidden style={styles.row}>
          {renderAxisLabel(
            t('field.darkAndShortest', {
              size: formatParameterValue(SIZE_PARAMETER, 0)
            })
          )}
          {renderAxisLabel(formatParameterValue(SIZE_PARAMETER, 1))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: PANEL_COLORS.outline,
    pointerEvents: 'none'
  },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  readout: { flex: 1, minWidth: 0, textAlign: 'right' },
  hint: { textAlign: 'center' },
  raisedHint: { marginBottom: SPACING.lg }
});
