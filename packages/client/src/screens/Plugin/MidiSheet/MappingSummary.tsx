import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../configs/theme';

interface MappingSummaryProps {
  name: string;
  /** Shown after the name, or beneath it when they do not fit on one line. */
  status?: string;
  /** Makes the summary a button that shows and hides the mapping's details. */
  disclosure?: { isExpanded: boolean; onToggle: () => void };
}

export function MappingSummary({
  name,
  status,
  disclosure
}: MappingSummaryProps): ReactElement {
  const label = status === undefined ? name : `${name}, ${status}`;
  const text = (
    <View style={styles.text}>
      <AppText>{name}</AppText>
      {status !== undefined && <AppText color='accent'>{status}</AppText>}
    </View>
  );
  if (!disclosure) {
    return text;
  }
  return (
    <Touchable
      aria-label={label}
      aria-expanded={disclosure.isExpanded}
      onPress={disclosure.onToggle}
      style={styles.button}>
      {text}
      <Icon
        name={disclosure.isExpanded ? 'chevronUp' : 'chevronDown'}
        size={18}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm
  }
});
