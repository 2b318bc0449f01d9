import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useAnnouncement } from '../../components/useAnnouncement';
import { SPACING } from '../../configs/theme';

/** Replaces a view that failed to render. The instance owns the sound, so a reload changes none of it. */
export function ErrorFallback({
  resetErrorBoundary
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('viewError.title'));
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <AppText variant='heading' role='heading' style={styles.text}>
        {t('viewError.title')}
      </AppText>
      <AppText variant='detail' color='secondaryText' style={styles.text}>
        {t('viewError.message')}
      </AppText>
      <Button
        variant='primary'
        icon='rotateCw'
        label={t('viewError.reload')}
        onPress={() => resetErrorBoundary()}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg
  },
  text: { textAlign: 'center' }
});
