import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { convertFrameToStyle, type Frame } from './layout/frame';

interface PanelRegionProps {
  frame: Frame;
  /** VoiceOver skips a region that a sheet covers. */
  isCovered?: boolean;
  children: ReactNode;
}

export function PanelRegion({
  frame,
  isCovered = false,
  children
}: PanelRegionProps): ReactElement {
  // A view that is never flattened keeps its native children mounted when aria-hidden changes.
  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      style={convertFrameToStyle(frame)}>
      {children}
    </View>
  );
}
