import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import backdropImage from '../../../assets/artwork/backdrop.jpg';
import type { Size } from './layout/frame';
import { computePanelLayout } from './layout/panelLayout';
import {
  computeSheetLayout,
  isBehindSheet,
  type SheetName
} from './layout/sheetLayout';
import { MainPanel } from './MainPanel';
import { MidiSheet } from './MidiSheet/MidiSheet';
import { OrbitsSheet } from './OrbitsSheet/OrbitsSheet';
import { PresetsSheet } from './PresetsSheet/PresetsSheet';
import { ToneSheet } from './ToneSheet/ToneSheet';

function PanelWithSheets({ viewSize }: { viewSize: Size }): ReactElement {
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const layout = computePanelLayout(viewSize);
  const openSheet = sheetName && {
    name: sheetName,
    ...computeSheetLayout(viewSize, layout, sheetName)
  };
  const placement = openSheet && {
    frame: openSheet.frame,
    onClose: () => setSheetName(null)
  };

  return (
    <>
      <MainPanel
        layout={layout}
        openSheet={openSheet}
        onToggleSheet={(name) => setSheetName(name === sheetName ? null : name)}
      />
      {placement && (
        <>
          {sheetName === 'presets' && (
            <PresetsSheet
              {...placement}
              showUndoRedo={
                !layout.undoRedo ||
                isBehindSheet(layout.undoRedo, layout, placement.frame)
              }
            />
          )}
          {sheetName === 'orbits' && <OrbitsSheet {...placement} />}
          {sheetName === 'midi' && <MidiSheet {...placement} />}
          {sheetName === 'tone' && <ToneSheet {...placement} />}
        </>
      )}
    </>
  );
}

/** The host decides the view's size, and `Dimensions` reports the screen's, so the layout follows `onLayout`. */
export function PluginScreen(): ReactElement {
  const [viewSize, setViewSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A host that collapses the view gives it no area. The previous layout keeps the open sheet mounted.
    if (width > 0 && height > 0) {
      setViewSize({ width, height });
    }
  }

  return (
    <View testID='plugin-view' onLayout={handleLayout} style={styles.view}>
      <Image
        source={backdropImage}
        accessibilityIgnoresInvertColors
        style={styles.backdrop}
      />
      {viewSize && <PanelWithSheets viewSize={viewSize} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  backdrop: { position: 'absolute', width: '100%', height: '100%' }
});
