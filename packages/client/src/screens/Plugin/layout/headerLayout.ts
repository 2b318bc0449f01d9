import { clamp } from '@braidlight/logic';

import { MIN_TOUCH_TARGET, SPACING } from '../../../configs/theme';
import { getRightEdge, type Frame } from './frame';

/** Two arrows and a name of about ten characters. */
const MIN_PRESET_BAR_WIDTH = 200;
/** Two arrows and a name of 40 characters. */
const MAX_PRESET_BAR_WIDTH = 480;
/** Five buttons, each as wide as the longest label. */
const MIN_TOOLBAR_WIDTH = 280;
const MAX_TOOLBAR_WIDTH = 400;
const TOOLBAR_WIDTH_RATIO = 0.36;
const UNDO_REDO_WIDTH = 2 * MIN_TOUCH_TARGET;
const WORDMARK_WIDTH = 156;
/** The wordmark appears only if it leaves the preset bar this wide. */
const MIN_PRESET_BAR_WIDTH_WITH_WORDMARK = 260;

/** A frame is null where there is no room for it. */
export interface HeaderLayout {
  wordmark: Frame | null;
  presetBar: Frame;
  undoRedo: Frame | null;
  toolbar: Frame;
}

/** The toolbar takes the right end of `header`, unless there is a `footer` for it. */
export function computeHeaderLayout(
  header: Frame,
  footer: Frame | null
): HeaderLayout {
  const toolbarWidth = footer
    ? 0
    : clamp(
        Math.round(header.width * TOOLBAR_WIDTH_RATIO),
        MIN_TOOLBAR_WIDTH,
        MAX_TOOLBAR_WIDTH
      );
  const availableWidth = header.width - toolbarWidth;
  const hasUndoRedo = availableWidth - UNDO_REDO_WIDTH >= MIN_PRESET_BAR_WIDTH;
  const hasWordmark =
    availableWidth - UNDO_REDO_WIDTH - WORDMARK_WIDTH >=
    MIN_PRESET_BAR_WIDTH_WITH_WORDMARK;

  const wordmarkWidth = hasWordmark ? WORDMARK_WIDTH : 0;
  const trailingWidth = hasUndoRedo ? UNDO_REDO_WIDTH : SPACING.xs;
  const presetBar = {
    ...header,
    x: header.x + wordmarkWidth,
    width: Math.min(
      availableWidth - wordmarkWidth - trailingWidth,
      MAX_PRESET_BAR_WIDTH
    )
  };
  return {
    wordmark: hasWordmark ? { ...header, width: wordmarkWidth } : null,
    presetBar,
    undoRedo: hasUndoRedo
      ? { ...header, x: getRightEdge(presetBar), width: UNDO_REDO_WIDTH }
      : null,
    toolbar: footer ?? {
      ...header,
      x: getRightEdge(header) - toolbarWidth,
      width: toolbarWidth
    }
  };
}
