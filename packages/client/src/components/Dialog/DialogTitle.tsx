import { useEffect, useRef, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  View,
  type StyleProp,
  type ViewStyle
} from 'react-native';

import { AppText } from '../AppText';

interface DialogTitleProps {
  title: string;
  maxLineCount?: number;
  style?: StyleProp<ViewStyle>;
}

/** Takes VoiceOver's focus, which would otherwise stay on the control behind the dialog. */
export function DialogTitle({
  title,
  maxLineCount,
  style
}: DialogTitleProps): ReactElement {
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (viewRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
    }
  }, []);

  return (
    <View ref={viewRef} accessible role='heading' style={style}>
      <AppText variant='dialogTitle' numberOfLines={maxLineCount}>
        {title}
      </AppText>
    </View>
  );
}
