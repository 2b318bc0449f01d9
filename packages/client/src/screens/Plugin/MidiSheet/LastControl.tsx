import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAudioUnitState } from '../../../audio/useAudioUnitState';
import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../configs/theme';
import { useTheme } from '../../../theme/ThemeProvider';
import { describeControl } from './midiText';

const DOT_SIZE = 8;

/** The last control that the instance received, which shows whether the host routes MIDI to it. */
export function LastControl(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const channel = useAudioUnitState((state) => state.lastMidiControl?.channel);
  const number = useAudioUnitState((state) => state.lastMidiControl?.number);
  const isNote = useAudioUnitState((state) => state.lastMidiControl?.isNote);
  const hasControl = channel !== undefined;
  const control = isNote ? { noteNumber: number } : { cc: number };

  return (
    <View style={styles.status}>
      <View
        style={[
          styles.dot,
          { backgroundColor: hasControl ? colors.accent : colors.border }
        ]}
      />
      <AppText variant='detail' color='secondaryText' style={styles.text}>
        {hasControl
          ? t('midiSheet.lastControl', {
              control: describeControl(t, control),
              channel
            })
          : t('midiSheet.nothingReceived')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  text: { flex: 1 }
});
