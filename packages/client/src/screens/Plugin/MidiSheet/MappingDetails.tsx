import {
  MIDI_CHANNEL_COUNT,
  MIDI_CONTROL_MODES,
  type MidiMapping
} from '@braidlight/logic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ControlRow } from '../../../components/ControlRow';
import { MenuRow } from '../../../components/MenuRow';
import { RowHint } from '../../../components/RowHint';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Separator } from '../../../components/Separator';
import { useTheme } from '../../../theme/ThemeProvider';
import { LimitRow } from './LimitRow';
import type { MappingChanges } from './useMappingEditor';

const NUMBERED_CHANNELS = Array.from(
  { length: MIDI_CHANNEL_COUNT },
  (_, index) => ({ value: index + 1, label: String(index + 1) })
);

interface MappingDetailsProps {
  mapping: MidiMapping;
  onChange: (changes: MappingChanges) => void;
}

export function MappingDetails({
  mapping,
  onChange
}: MappingDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // A note has no position that could reach the current value.
  const controlModes = MIDI_CONTROL_MODES.filter(
    (mode) => mode !== 'pickup' || mapping.noteNumber === undefined
  );

  return (
    <View style={{ backgroundColor: colors.background }}>
      <Separator />
      <LimitRow
        mapping={mapping}
        limit='min'
        onChange={(min) => onChange({ min })}
      />
      <LimitRow
        mapping={mapping}
        limit='max'
        onChange={(max) => onChange({ max })}
      />
      <MenuRow<MidiMapping['channel']>
        label={t('midiSheet.channel')}
        choices={[
          { value: 'omni', label: t('midiSheet.omni') },
          ...NUMBERED_CHANNELS
        ]}
        selectedValue={mapping.channel}
        onSelect={(channel) => onChange({ channel })}
      />
      <ControlRow label={t('midiSheet.mode')}>
        <SegmentedControl
          label={t('midiSheet.mode')}
          choices={controlModes.map((mode) => ({
            value: mode,
            label: t(`midiSheet.controlModes.${mode}`)
          }))}
          selectedValue={mapping.controlMode}
          onSelect={(controlMode) => onChange({ controlMode })}
        />
      </ControlRow>
      <RowHint>{t(`midiSheet.modeHints.${mapping.controlMode}`)}</RowHint>
    </View>
  );
}
