import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutRectangle
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { RADII, SPACING } from '../configs/theme';
import { layoutStyles } from '../theme/layoutStyles';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { useAnnouncement } from './useAnnouncement';
import { useSheetMotion, type SheetPresentation } from './useSheetMotion';

/** What the view that mounts a sheet decides. */
export interface SheetPlacement extends SheetPresentation {
  /** Where the open sheet is, in the coordinates of its parent. */
  frame: LayoutRectangle;
}

interface SheetProps extends SheetPlacement {
  title: string;
  isTitleHidden?: boolean;
  /** Between the title and Close. */
  headerContent?: ReactNode;
  /** Dims and blocks the rest of the view, which otherwise stays usable. */
  isDimmed?: boolean;
  /** False if `children` scroll by themselves. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Drawn inside the root view, because a presented sheet fails in an extension. */
export function Sheet({
  frame: { x, y, width, height },
  isOpen,
  onRequestClose,
  onClosed,
  title,
  isTitleHidden = false,
  headerContent,
  isDimmed = false,
  isScrollable = true,
  children
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const { hiddenFraction, dragGesture } = useSheetMotion(height, {
    isOpen,
    onRequestClose,
    onClosed
  });
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: 1 - hiddenFraction.get()
  }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: hiddenFraction.get() * height }]
  }));
  useAnnouncement(title);

  return (
    <View
      testID='sheet'
      role='dialog'
      aria-label={title}
      aria-modal={isDimmed && isOpen}
      onAccessibilityEscape={onRequestClose}
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        !isOpen && styles.closing
      ]}>
      {isDimmed && (
        <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
          <Backdrop testID='sheet-backdrop' onPress={onRequestClose} />
        </Animated.View>
      )}
      <Animated.View
        style={[
          styles.surface,
          { left: x, top: y, width, height },
          { backgroundColor: colors.background, borderColor: colors.border },
          slideStyle
        ]}>
        <GestureDetector gesture={dragGesture}>
          <View>
            <View
              style={[styles.grabber, { backgroundColor: colors.border }]}
            />
            <View style={[layoutStyles.readableColumn, styles.header]}>
              {!isTitleHidden && (
                <AppText role='heading' variant='title' style={styles.title}>
                  {title}
                </AppText>
              )}
              <View style={layoutStyles.fill}>{headerContent}</View>
              <IconButton
                icon='x'
                label={t('common.close')}
                onPress={onRequestClose}
              />
            </View>
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            onLayout={() => scrollRef.current?.flashScrollIndicators()}
            alwaysBounceVertical={false}
            indicatorStyle='white'
            contentContainerStyle={[
              layoutStyles.readableColumn,
              styles.content
            ]}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'box-none' },
  // A closing sheet's rows slide over the controls that the next touch is meant for.
  closing: { pointerEvents: 'none' },
  surface: {
    position: 'absolute',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.xs,
    borderRadius: 2
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    paddingBottom: 2
  },
  title: { marginRight: SPACING.md },
  content: { paddingBottom: SPACING.md }
});
