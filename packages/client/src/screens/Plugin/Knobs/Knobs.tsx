import { useMemo, useState, type ReactElement } from 'react';

import { useIsParameterOn } from '../../../audio/useAudioUnitState';
import type { Frame } from '../layout/frame';
import { KNOB_KEYS, type KnobLayout } from '../layout/knobLayout';
import { PanelRegion } from '../PanelRegion';
import { DialsCanvas } from './DialsCanvas';
import { Knob } from './Knob';
import { PageButton } from './PageButton';

interface KnobsProps {
  layout: KnobLayout;
  /** `frame` is relative to the knobs' area. */
  isFrameCovered: (frame: Frame) => boolean;
}

export function Knobs({
  layout: { cells, dial, pageButton },
  isFrameCovered
}: KnobsProps): ReactElement {
  const isMixLocked = useIsParameterOn('mixLockEnabled');
  const [isSecondPage, setIsSecondPage] = useState(false);

  const firstIndex = pageButton && isSecondPage ? cells.length : 0;
  const knobs = useMemo(
    () =>
      KNOB_KEYS.flatMap((key, index) => {
        const cell = cells[index - firstIndex];
        const isLocked = key === 'mix' && isMixLocked;
        return cell ? [{ key, cell, isLocked }] : [];
      }),
    [cells, firstIndex, isMixLocked]
  );

  return (
    <>
      <DialsCanvas knobs={knobs} dial={dial} />
      {knobs.map(({ key, cell, isLocked }) => (
        <PanelRegion key={key} frame={cell} isCovered={isFrameCovered(cell)}>
          <Knob parameterKey={key} dial={dial} isLocked={isLocked} />
        </PanelRegion>
      ))}
      {pageButton && (
        <PanelRegion frame={pageButton} isCovered={isFrameCovered(pageButton)}>
          <PageButton
            isSecondPage={isSecondPage}
            onPress={() => setIsSecondPage(!isSecondPage)}
          />
        </PanelRegion>
      )}
    </>
  );
}
