import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '../../components/Notice';
import { ScrollPage } from '../../components/ScrollPage';
import { SPACING } from '../../configs/theme';
import { usePresetLibrary } from '../../data/PresetLibraryProvider';
import type { PresetsStackParamList } from '../../navigation/routes';
import { PresetHeaderCard } from './PresetHeaderCard';
import { PresetSettings } from './PresetSettings';

export function PresetDetailsScreen({
  navigation,
  route
}: NativeStackScreenProps<
  PresetsStackParamList,
  'PresetDetails'
>): ReactElement | null {
  const { t } = useTranslation();
  const { factoryPresets, userPresets } = usePresetLibrary();
  const preset = [...factoryPresets, ...userPresets].find(
    ({ id }) => id === route.params.presetId
  );
  const isDeleted = preset === undefined;

  useEffect(() => {
    if (isDeleted) {
      navigation.popTo('Presets');
    }
  }, [isDeleted, navigation]);

  if (isDeleted) {
    return null;
  }
  return (
    <ScrollPage>
      <PresetHeaderCard preset={preset} />
      <Notice
        message={t('presetDetails.listeningHint')}
        style={styles.notice}
      />
      <PresetSettings preset={preset} />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: SPACING.md } });
