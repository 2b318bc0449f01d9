import { useMemo, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import backdropImage from '../../../assets/artwork/backdrop.jpg';
import type { Size } from './layout/frame';
import { computePanelLayout } from './layout/panelLayout';
import { computeSheetLayout, isBehindSheet } from './layout/sheetLayout';
import { MainPanel } from './MainPanel';
import { MidiSheet } from './MidiSheet/MidiSheet';
import { OrbitsSheet } from './OrbitsSheet/OrbitsSheet';
import { PresetsSheet } from './PresetsSheet/PresetsSheet';
import { ToneSheet } from './ToneSheet/ToneSheet';
import { useSheetSelection } from './useSheetSelection';

function PanelWithSheets({ viewSize }: { viewSize: Size }): ReactElement {
  const { sheetName, isOpen, toggleSheet, closeSheet, unmountSheet } =
    useSheetSelection();
  const layout = useMemo(() => computePanelLayout(viewSize), [viewSize]);
  const sheet = sheetName && {
    name: sheetName,
    ...computeSheetLayout(viewSize, layout, sheetName)
  };
  const placement = sheet && {
    frame: sheet.frame,
    isOpen,
    onRequestClose: closeSheet,
    onClosed: unmountSheet
  };

  return (
    <>
      <MainPanel
        layout={layout}
        openSheet={isOpen ? sheet : null}
        onToggleSheet={toggleSheet}
      />
      {placement && (
        <>
          {sheetName === 'presets' && (
            <PresetsSheet
              {...placement}
              hasUndoRedo={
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
