import type { Preset } from '@braidlight/logic';
import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContainerServices } from '../../app/ServicesContext';
import { AppText } from '../../components/AppText';
import { PresetList } from '../../components/PresetList/PresetList';
import { usePresetActions } from '../../components/PresetList/usePresetActions';
import { SPACING } from '../../configs/theme';
import { usePresetLibrary } from '../../data/PresetLibraryProvider';
import type { PresetsStackParamList } from '../../navigation/routes';
import { layoutStyles } from '../../theme/layoutStyles';
import { TaskButton } from './TaskButton';
import { usePresetImport } from './usePresetImport';

/** The header does not scroll, so its text stops growing while the list still has room. */
const MAX_HEADER_FONT_SCALE = 1.4;

export function PresetsScreen({
  navigation
}: NativeStackScreenProps<PresetsStackParamList, 'Presets'>): ReactElement {
  const { t } = useTranslation();
  const { top: topInset } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { pickFiles } = useContainerServices();
  const { userPresets } = usePresetLibrary();
  const { sharePresets } = usePresetActions();
  const importFiles = usePresetImport();

  const showDetails = useCallback(
    ({ id }: Preset) => navigation.navigate('PresetDetails', { presetId: id }),
    [navigation]
  );

  return (
    <View style={[layoutStyles.fill, { paddingTop: topInset }]}>
      <View style={[layoutStyles.readableColumn, styles.header]}>
        <AppText
          role='heading'
          variant='display'
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {t('tabs.presets')}
        </AppText>
        <View style={styles.buttons}>
          {userPresets.length > 0 && (
            <TaskButton
              isCompact
              label={t('presetActions.shareAll')}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              runTask={() => sharePresets(userPresets)}
            />
          )}
          <TaskButton
            isCompact
            variant='primary'
            label={t('presetImport.label')}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            runTask={() => importFiles(pickFiles)}
          />
        </View>
      </View>
      <PresetList isVisible={isFocused} onSelectPreset={showDetails} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm
  },
  buttons: { flexDirection: 'row', gap: SPACING.sm }
});
