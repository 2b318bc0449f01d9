import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '../../configs/theme';
import { usePresetLibrary } from '../../data/PresetLibraryProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ITEM_HEIGHTS } from './itemLayouts';

/** Fills the User group while it has no rows. */
export function UserGroupPlaceholder(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status } = usePresetLibrary();
  return (
    <Card style={styles.card}>
      {status === 'loading' ? (
        <ActivityIndicator
          accessible
          aria-label={t('presetList.loading')}
          color={colors.accent}
        />
      ) : (
        <AppText
          variant='paragraph'
          color='secondaryText'
          style={styles.message}>
          {t(
            status === 'error' ? 'presetList.unavailable' : 'presetList.empty'
          )}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: ITEM_HEIGHTS.placeholder,
    justifyContent: 'center',
    padding: SPACING.md
  },
  message: { textAlign: 'center' }
});
