import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { SPACING } from '../../configs/theme';
import { ThemeProvider } from '../../theme/ThemeProvider';

interface DiagramFrameProps {
  /** What VoiceOver reads in place of the diagram. */
  description: string;
  children: ReactNode;
}

/** An illustration in the plugin view's theme. Its labels do not scale, because the text below repeats them. */
export function DiagramFrame({
  description,
  children
}: DiagramFrameProps): ReactElement {
  return (
    <ThemeProvider colorScheme='dark' allowFontScaling={false}>
      <Card accessible role='img' aria-label={description} style={styles.frame}>
        <View>{children}</View>
      </Card>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ frame: { marginTop: SPACING.lg } });
