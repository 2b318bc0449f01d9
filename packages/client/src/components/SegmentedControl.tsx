import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../configs/theme';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** Of the selected segment. Defaults to the accent. */
  color?: string;
}

/** For an enumeration, whose value is the index of its label. */
export function createIndexedChoices(labels: string[]): Choice<number>[] {
  return labels.map((label, value) => ({ value, label }));
}

/** `label` is for VoiceOver only. The track is drawn shorter than the segments' touch targets. */
export function SegmentedControl<Value>({
  label,
  choices,
  selectedValue,
  onSelect,
  color
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role='radiogroup' aria-label={label} style={styles.group}>
      <View style={[styles.track, { backgroundColor: colors.pressed }]} />
      {choices.map((choice) => {
        const isSelected = choice.value === selectedValue;
        return (
          <Touchable
            key={choice.label}
            role='radio'
            aria-label={choice.label}
            aria-checked={isSelected}
            onPress={() => onSelect(choice.value)}
            style={styles.target}>
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: color ?? colors.accent }
              ]}>
              <AppText
                variant='button'
                color={isSelected ? 'onAccent' : 'secondaryText'}
                numberOfLines={1}>
                {choice.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
  track: {
    position: 'absolute',
    top: SPACING.xs,
    right: 0,
    bottom: SPACING.xs,
    left: 0,
    borderRadius: RADII.control
  },
  target: { flexGrow: 1, flexShrink: 1 },
  segment: {
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SEGMENT_INSET,
    borderRadius: RADII.control - SEGMENT_INSET
  }
});
