import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { MIN_TOUCH_TARGET, SPACING } from '../../configs/theme';
import { Knobs } from './Knobs/Knobs';
import { convertFrameToStyle, type Frame } from './layout/frame';
import type { PanelLayout } from './layout/panelLayout';
import {
  isBehindSheet,
  type SheetLayout,
  type SheetName
} from './layout/sheetLayout';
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
  const { size, scale, field, presetBar } = layout;
  const fieldScale = openSheet?.fieldScale ?? 1;

  /** VoiceOver skips a region whose `visibleFrame` is behind the open sheet. */
  function renderRegion(
    frame: Frame,
    content: ReactElement,
    visibleFrame = frame
  ): ReactElement {
    return (
      <View
        collapsable={false}
        aria-hidden={
          openSheet !== null &&
          isBehindSheet(visibleFrame, layout, openSheet.frame)
        }
        style={convertFrameToStyle(frame)}>
        {content}
      </View>
    );
  }

  return (
    <View style={[styles.panel, size, { transform: [{ scale }] }]}>
      {layout.wordmark &&
        renderRegion(
          layout.wordmark,
          <AppText variant='heading' numberOfLines={1} style={styles.wordmark}>
            {t('common.appName')}
          </AppText>
        )}
      {renderRegion(
        presetBar,
        <PresetBar
          width={presetBar.width}
          onPressName={() => onToggleSheet('presets')}
        />
      )}
      {layout.undoRedo && renderRegion(layout.undoRedo, <UndoRedoButtons />)}
      {renderRegion(
        field,
        <TouchField sideLength={field.width} scale={fieldScale} />,
        {
          ...field,
          height: field.height * fieldScale
        }
      )}
      {renderRegion(layout.knobs, <Knobs layout={layout.knobLayout} />)}
      {renderRegion(
        layout.toolbar,
        <Toolbar
          isFooter={layout.footer !== null}
          openSheetName={openSheet?.name ?? null}
          onToggleSheet={onToggleSheet}
        />
      )}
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
