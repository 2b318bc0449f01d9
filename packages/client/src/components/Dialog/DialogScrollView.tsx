import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../configs/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../Icon';

export interface DialogScrollViewProps {
  /** The content offset that is scrolled to the middle of the viewport, in points. */
  centeredOffset?: number;
  children: ReactNode;
}

/** Shows a chevron while content is hidden below, because a menu that is cut between rows looks complete. */
export function DialogScrollView({
  centeredOffset = 0,
  children
}: DialogScrollViewProps): ReactElement {
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const isOverflowing =
    viewportHeight > 0 && contentHeight - viewportHeight > SPACING.sm;

  useEffect(() => {
    if (isOverflowing) {
      scrollRef.current?.scrollTo({
        y: Math.max(0, centeredOffset - viewportHeight / 2),
        animated: false
      });
    }
  }, [centeredOffset, isOverflowing, viewportHeight]);

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps='handled'
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) =>
          setViewportHeight(nativeEvent.layout.height)
        }
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) =>
          setIsAtEnd(
            contentHeight - viewportHeight - nativeEvent.contentOffset.y <=
              SPACING.sm
          )
        }>
        {children}
      </ScrollView>
      {isOverflowing && !isAtEnd && (
        <View
          style={[
            styles.overflowIndicator,
            { backgroundColor: colors.border }
          ]}>
          <Icon name='chevronDown' size={14} color={colors.text} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  overflowIndicator: {
    position: 'absolute',
    bottom: 2,
    alignSelf: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: SPACING.sm
  }
});
