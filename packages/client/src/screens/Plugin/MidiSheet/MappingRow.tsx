import {
  PARAMETERS_BY_KEY,
  type MidiMapping,
  type ParameterKey
} from '@braidlight/logic';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { RowHint } from '../../../components/RowHint';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { MIN_ROW_HEIGHT, SPACING } from '../../../configs/theme';
import { useTheme } from '../../../theme/ThemeProvider';
import { MappingDetails } from './MappingDetails';
import { MappingSummary } from './MappingSummary';
import { describeControl } from './midiText';
import type { LearnStatus, MappingActions } from './useMappingEditor';

interface MappingRowProps {
  paramKey: ParameterKey;
  mapping: MidiMapping | undefined;
  /** Null unless the latest Learn was for this parameter. */
  learnStatus: LearnStatus | null;
  actions: MappingActions;
}

export const MappingRow = memo(function MappingRow({
  paramKey,
  mapping,
  learnStatus,
  actions
}: MappingRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const name = t(`parameters.${paramKey}`);
  const isListening = learnStatus?.isListening;
  const hasTimedOut = learnStatus?.hasTimedOut;
  const acceptsPads = PARAMETERS_BY_KEY[paramKey].scale === 'boolean';
  const prompt = t(acceptsPads ? 'midiSheet.padPrompt' : 'midiSheet.prompt');
  useAnnouncement(isListening ? prompt : null);
  useAnnouncement(learnStatus && mapping ? describeControl(t, mapping) : null);
  useAnnouncement(hasTimedOut ? t('midiSheet.timedOut') : null);

  function renderButton(
    action: 'learn' | 'cancel' | 'clear',
    onPress: () => void
  ): ReactElement {
    return (
      <Button
        isCompact
        variant={isListening ? 'primary' : 'secondary'}
        label={t(`midiSheet.${action}.title`)}
        aria-label={t(`midiSheet.${action}.label`, { name })}
        onPress={onPress}
        style={styles.button}
      />
    );
  }

  function renderContent(): ReactElement {
    if (isListening) {
      const status = `${prompt} ${learnStatus.remainingSec}`;
      return (
        <>
          <MappingSummary name={name} status={status} />
          {renderButton('cancel', actions.cancelLearn)}
        </>
      );
    }
    if (mapping) {
      return (
        <>
          <MappingSummary
            name={name}
            status={describeControl(t, mapping)}
            disclosure={{
              isExpanded,
              onToggle: () => setIsExpanded(!isExpanded)
            }}
          />
          {renderButton('clear', () => actions.clearMapping(paramKey))}
        </>
      );
    }
    return (
      <>
        <MappingSummary
          name={name}
          status={hasTimedOut ? t('midiSheet.timedOut') : undefined}
        />
        {renderButton('learn', () => actions.startLearn(paramKey))}
      </>
    );
  }

  return (
    <View>
      <View
        style={[
          styles.row,
          isListening && { backgroundColor: colors.accentSurface }
        ]}>
        {renderContent()}
      </View>
      {hasTimedOut && <RowHint>{t('midiSheet.timeoutAdvice')}</RowHint>}
      {mapping && isExpanded && (
        <MappingDetails
          mapping={mapping}
          onChange={(changes) => actions.editMapping(paramKey, changes)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm
  },
  // Fits each of the three labels, so that the row does not shift.
  button: { minWidth: 72 }
});
