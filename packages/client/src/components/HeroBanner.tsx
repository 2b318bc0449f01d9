import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import heroImage from '../../assets/artwork/hero.jpg';
import { PALETTES, SPACING } from '../configs/theme';
import { layoutStyles } from '../theme/layoutStyles';
import { AppText } from './AppText';

/** Keeps the title below the braid in the artwork. */
const TITLE_OFFSET = 140;
/** More than a scroll view can be pulled past its top. */
const OVERSCROLL_HEIGHT = 1000;

interface HeroBannerProps {
  subtitle: string;
  topInset: number;
  minHeight: number;
}

/** The artwork with the app's name. It is dark in both color schemes. */
export function HeroBanner({
  subtitle,
  topInset,
  minHeight
}: HeroBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.banner, { minHeight }]}>
      <View style={styles.background} />
      <Image
        accessibilityIgnoresInvertColors
        source={heroImage}
        style={styles.artwork}
      />
      <View
        style={[
          layoutStyles.readableColumn,
          styles.titles,
          { marginTop: topInset + TITLE_OFFSET }
        ]}>
        <AppText
          role='heading'
          variant='display'
          maxFontSizeMultiplier={1.2}
          style={[styles.text, styles.appName]}>
          {t('common.appName')}
        </AppText>
        <AppText style={styles.text}>{subtitle}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'flex-end' },
  background: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: PALETTES.dark.background
  },
  artwork: { position: 'absolute', width: '100%', height: '100%' },
  titles: { marginBottom: SPACING.lg },
  text: { marginHorizontal: SPACING.xs, color: PALETTES.dark.text },
  appName: { fontSize: 28, letterSpacing: 5, textTransform: 'uppercase' }
});
