import {
  convertValueToPosition,
  formatParameterValue,
  PARAMETERS_BY_KEY,
  type ParamKey
} from '@braidlight/logic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../theme/ThemeProvider';

interface ParameterMeterRowProps {
  parameterKey: ParamKey;
  value: number;
  color: string;
}

/** A read-only value, with a bar for its knob position. */
export function ParameterMeterRow({
  parameterKey,
  value,
  color
}: ParameterMeterRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const parameter = PARAMETERS_BY_KEY[parameterKey];
  return (
    <ListRow
      accessible
      title={t(`parameters.${parameterKey}`)}
      value={formatParameterValue(parameter, value)}>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View
          style={{
            width: `${100 * convertValueToPosition(parameter, value)}%`,
            backgroundColor: color
          }}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  track: {
    width: '22%',
    height: 4,
    flexDirection: 'row',
    borderRadius: 2,
    overflow: 'hidden'
  }
});
