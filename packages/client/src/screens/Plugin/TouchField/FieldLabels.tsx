import { formatParameterValue, PARAMETERS_BY_KEY } from '@braidlight/logic';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { RADII, SPACING } from '../../../configs/theme';
import { PANEL_COLORS } from '../panelColors';
import { FieldReadout } from './FieldReadout';

/** A smaller field has room for the readout and a short hint, but not for the axis labels. */
const MIN_LABELED_SIDE_LENGTH = 200;

/** At 10 pt, the longest readout fits the smallest field. */
function getFontSize(sideLength: number): number {
  if (sideLength < 120) {
    return 10;
  }
  return sideLength < 480 ? 12 : 15;
}

interface FieldLabelsProps {
  sideLength: number;
  /** The field's transform. The text compensates for it, and so keeps its size on the screen. */
  scale: number;
  isGrainOff: boolean;
}

export const FieldLabels = memo(function FieldLabels({
  sideLength,
  scale,
  isGrainOff
}: FieldLabelsProps): ReactElement {
  const { t } = useTranslation();
  const hasAxisLabels = sideLength * scale >= MIN_LABELED_SIDE_LENGTH;
  const fontSize = getFontSize(sideLength * scale) / scale;
  const padding = (hasAxisLabels ? 1 : 0.7) * fontSize;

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
        { paddingHorizontal: padding, paddingVertical: 0.7 * padding }
      ]}>
      <View aria-hidden style={styles.row}>
        {renderAxisLabel(t('field.bright'))}
        <FieldReadout sideLength={sideLength} fontSize={fontSize} />
      </View>
      <View>
        {isGrainOff && (
          <AppText
            style={[
              styles.hint,
              hasAxisLabels && styles.raisedHint,
              { fontSize }
            ]}>
            {t(
              hasAxisLabels ? 'field.grainOffHint' : 'field.shortGrainOffHint'
            )}
          </AppText>
        )}
        <View aria-hidden style={styles.row}>
          {renderAxisLabel(
            t('field.darkAndShortest', {
              size: formatParameterValue(PARAMETERS_BY_KEY.touchX, 0)
            })
          )}
          {renderAxisLabel(formatParameterValue(PARAMETERS_BY_KEY.touchX, 1))}
        </View>
      </View>
    </View>
  );
});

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
  hint: { textAlign: 'center' },
  raisedHint: { marginBottom: SPACING.lg }
});
