import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../configs/theme';
import { usePresetLibrary } from '../../data/PresetLibraryProvider';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice } from '../Notice';

export function ListingErrorNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { status, reloadPresets } = usePresetLibrary();
  if (status !== 'error') {
    return null;
  }
  return (
    <Notice
      variant='error'
      message={t('presetList.loadFailed')}
      style={styles.notice}>
      <Button
        isCompact
        label={t('common.tryAgain')}
        onPress={() => void reloadPresets()}
      />
    </Notice>
  );
}

export function NoMatchMessage({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.noMatch}>
      <AppText variant='heading' style={styles.centeredText}>
        {t('presetList.noMatch', { query: query.trim() })}
      </AppText>
      <AppText
        variant='detail'
        color='secondaryText'
        style={styles.centeredText}>
        {t('presetList.noMatchAdvice')}
      </AppText>
    </View>
  );
}

export function UnreadableFilesMessage(): ReactElement | null {
  const { t } = useTranslation();
  const { unreadableFileCount } = usePresetLibrary();
  if (unreadableFileCount === 0) {
    return null;
  }
  return (
    <AppText
      variant='detail'
      color='secondaryText'
      style={[styles.centeredText, styles.unreadableFiles]}>
      {t('presetList.unreadableFiles', { count: unreadableFileCount })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.sm },
  noMatch: { gap: SPACING.xs, padding: SPACING.xl },
  unreadableFiles: { marginTop: SPACING.lg },
  centeredText: { textAlign: 'center' }
});
