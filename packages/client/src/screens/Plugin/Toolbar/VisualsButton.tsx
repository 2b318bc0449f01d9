import type { VisualMode } from '@braidlight/logic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useVisualMode } from '../../../audio/useVisualMode';
import { Touchable } from '../../../components/Touchable';
import type { IconName } from '../../../configs/icons';
import { TOOLBAR_TARGET_STYLE, ToolbarItem } from './ToolbarItem';

const VISUAL_MODE_ICONS: Record<VisualMode, IconName> = {
  expressive: 'sparkles',
  calm: 'waves',
  still: 'pause'
};

export function VisualsButton(): ReactElement {
  const { t } = useTranslation();
  const { visualMode, cycleVisualMode } = useVisualMode();
  const label = t(`visualModes.${visualMode}`);
  return (
    <Touchable
      aria-label={t('toolbar.visualsLabel', { mode: label })}
      onPress={cycleVisualMode}
      style={TOOLBAR_TARGET_STYLE}>
      <ToolbarItem icon={VISUAL_MODE_ICONS[visualMode]} label={label} />
    </Touchable>
  );
}
