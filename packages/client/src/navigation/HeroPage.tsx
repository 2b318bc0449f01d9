import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeroBanner } from '../components/HeroBanner';
import { PALETTES, SPACING } from '../configs/theme';
import { layoutStyles } from '../theme/layoutStyles';

/** The status bar's background is opaque before the banner's title scrolls beneath it. */
const FADE_DISTANCE = 100;
/** A banner that is any wider crops the braid in the artwork. */
const MAX_BANNER_ASPECT_RATIO = 3.4;
/** Of the window's height, so that a phone in landscape keeps room for the content. */
const MAX_BANNER_HEIGHT_RATIO = 0.4;

interface HeroPageProps {
  subtitle: string;
  children: ReactNode;
}

/** A tab's first screen, with the artwork in place of a navigation bar. */
export function HeroPage({ subtitle, children }: HeroPageProps): ReactElement {
  const { top: topInset } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const scrollRef = useRef<Animated.ScrollView>(null);
  useScrollToTop(scrollRef);

  const scrollOffset = useSharedValue(0);
  const trackScrollOffset = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
  });
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [0, FADE_DISTANCE],
      [0, 1],
      'clamp'
    )
  }));

  return (
    <View style={layoutStyles.fill}>
      {isFocused && <StatusBar barStyle='light-content' />}
      <Animated.ScrollView ref={scrollRef} onScroll={trackScrollOffset}>
        <HeroBanner
          subtitle={subtitle}
          topInset={topInset}
          minHeight={Math.min(
            width / MAX_BANNER_ASPECT_RATIO,
            height * MAX_BANNER_HEIGHT_RATIO
          )}
        />
        <View style={[layoutStyles.readableColumn, styles.content]}>
          {children}
        </View>
      </Animated.ScrollView>
      <Animated.View
        style={[styles.statusBarBackground, { height: topInset }, fadeStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: PALETTES.dark.background
  }
});
