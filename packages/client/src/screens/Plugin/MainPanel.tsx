import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { MIN_TOUCH_TARGET, SPACING } from '../../configs/theme';
import { Knobs } from './Knobs/Knobs';
import type { Frame } from './layout/frame';
import type { PanelLayout } from './layout/panelLayout';
import {
  isBehindSheet,
  type SheetLayout,
  type SheetName
} from './layout/sheetLayout';
import { PanelRegion } from './PanelRegion';
import { PresetBar } from './PresetBar';
import { Toolbar } from './Toolbar/Toolbar';
import { TouchField } from './TouchField/TouchField';
import { UndoRedoButtons } from './UndoRedoButtons';

interface MainPanelProps {
  layout: PanelLayout;
  openSheet: (SheetLayout & { name: SheetName }) | null;
  onToggleSheet: (sheetName: SheetName) => void;
}

export function MainPanel({
  layout,
  openSheet,
  onToggleSheet
}: MainPanelProps): ReactElement {
  const { t } = useTranslation();
  const { size, scale, wordmark, presetBar, undoRedo, field, knobs, toolbar } =
    layout;
  const fieldScale = openSheet?.fieldScale ?? 1;
  const scaledField = { ...field, height: field.height * fieldScale };

  function isCovered(frame: Frame): boolean {
    return openSheet !== null && isBehindSheet(frame, layout, openSheet.frame);
  }

  return (
    <View style={[styles.panel, size, { transform: [{ scale }] }]}>
      {wordmark && (
        <PanelRegion frame={wordmark} isCovered={isCovered(wordmark)}>
          <AppText variant='heading' numberOfLines={1} style={styles.wordmark}>
            {t('common.appName')}
          </AppText>
        </PanelRegion>
      )}
      <PanelRegion frame={presetBar} isCovered={isCovered(presetBar)}>
        <PresetBar
          width={presetBar.width}
          onPressName={() => onToggleSheet('presets')}
        />
      </PanelRegion>
      {undoRedo && (
        <PanelRegion frame={undoRedo} isCovered={isCovered(undoRedo)}>
          <UndoRedoButtons />
        </PanelRegion>
      )}
      <PanelRegion frame={field} isCovered={isCovered(scaledField)}>
        <TouchField sideLength={field.width} scale={fieldScale} />
      </PanelRegion>
      <PanelRegion frame={knobs}>
        <Knobs
          layout={layout.knobLayout}
          isFrameCovered={(frame) =>
            isCovered({ ...frame, x: knobs.x + frame.x, y: knobs.y + frame.y })
          }
        />
      </PanelRegion>
      <PanelRegion frame={toolbar} isCovered={isCovered(toolbar)}>
        <Toolbar
          isFooter={layout.footer !== null}
          openSheetName={openSheet?.name ?? null}
          onToggleSheet={onToggleSheet}
        />
      </PanelRegion>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', transformOrigin: 'left top' },
  wordmark: {
    paddingLeft: SPACING.xs,
    lineHeight: MIN_TOUCH_TARGET,
    letterSpacing: 3,
    textTransform: 'uppercase'
  }
});
