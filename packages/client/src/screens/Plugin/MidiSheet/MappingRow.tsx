import { PARAMETERS_BY_KEY, type ParameterKey } from '@braidlight/logic';
import { useState, type ReactElement } from 'react';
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
import type { MappingEditor } from './useMappingEditor';

interface MappingRowProps {
  paramKey: ParameterKey;
  editor: MappingEditor;
}

export function MappingRow({
  paramKey,
  editor
}: MappingRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const name = t(`parameters.${paramKey}`);
  const mapping = editor.mappings.find((entry) => entry.paramKey === paramKey);
  const isLearnTarget = editor.learnKey === paramKey;
  const isListening = isLearnTarget && editor.isListening;
  const hasTimedOut = isLearnTarget && editor.hasTimedOut;
  const acceptsPads = PARAMETERS_BY_KEY[paramKey].scale === 'boolean';
  const prompt = t(acceptsPads ? 'midiSheet.padPrompt' : 'midiSheet.prompt');
  useAnnouncement(isListening ? prompt : null);
  useAnnouncement(
    isLearnTarget && mapping ? describeControl(t, mapping) : null
  );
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
      const status = `${prompt} ${editor.remainingSec}`;
      return (
        <>
          <MappingSummary name={name} status={status} />
          {renderButton('cancel', editor.cancelLearn)}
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
          {renderButton('clear', () => editor.clearMapping(paramKey))}
        </>
      );
    }
    return (
      <>
        <MappingSummary name={name} />
        {renderButton('learn', () => editor.startLearn(paramKey))}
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
      {hasTimedOut && <RowHint>{t('midiSheet.timedOut')}</RowHint>}
      {mapping && isExpanded && (
        <MappingDetails
          mapping={mapping}
          onChange={(changes) => editor.editMapping(paramKey, changes)}
        />
      )}
    </View>
  );
}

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
