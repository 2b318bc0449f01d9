import type { Preset } from '@braidlight/logic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DecayGraph } from '../../components/PresetList/DecayGraph';
import { usePresetActions } from '../../components/PresetList/usePresetActions';
import { usePresetMenu } from '../../components/PresetList/usePresetMenu';
import { SPACING } from '../../configs/theme';
import { TaskButton } from './TaskButton';

export function PresetHeaderCard({ preset }: { preset: Preset }): ReactElement {
  const { t } = useTranslation();
  const { sharePresets } = usePresetActions();
  const showPresetMenu = usePresetMenu();
  const date = new Date(preset.updatedAt).toLocaleDateString(undefined, {
    year: 'numeric',
    month: 'short',
    day: 'numeric'
  });

  return (
    <Card>
      <View style={styles.content}>
        <View>
          <AppText role='heading' variant='title'>
            {preset.name}
          </AppText>
          <AppText variant='detail' color='secondaryText'>
            {t(`presetDetails.sources.${preset.source}`, { date })}
          </AppText>
        </View>
        <DecayGraph params={preset.params} barCount={45} style={styles.graph} />
        <View style={styles.buttons}>
          <TaskButton
            variant='primary'
            icon='share'
            label={t('presetActions.share.label')}
            runTask={() => sharePresets([preset])}
            style={styles.button}
          />
          <Button
            icon='ellipsis'
            label={t('presetDetails.more')}
            onPress={() => showPresetMenu(preset)}
            style={styles.button}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
  graph: { height: 64 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 }
});
