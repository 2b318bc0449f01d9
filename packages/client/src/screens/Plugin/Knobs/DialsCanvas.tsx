import { PARAMETERS_BY_KEY } from '@braidlight/logic';
import { Canvas, Group } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';

import { useLiveValues } from '../../../audio/useLiveValues';
import { ORBIT_COLORS } from '../../../configs/theme';
import { layoutStyles } from '../../../theme/layoutStyles';
import type { Frame } from '../layout/frame';
import type { DialLayout, KnobKey } from '../layout/knobLayout';
import { useOrbitTargets } from '../useOrbitTargets';
import { Dial } from './Dial';

interface DialsCanvasProps {
  knobs: readonly { key: KnobKey; cell: Frame; isLocked: boolean }[];
  dial: DialLayout;
}

/**
 * All dials share one canvas, because each canvas is a Metal layer that counts toward the
 * extension's memory limit. Memoized, because each render records and draws it again.
 */
export const DialsCanvas = memo(function DialsCanvas({
  knobs,
  dial
}: DialsCanvasProps): ReactElement {
  const { basePositions, modulatedPositions } = useLiveValues();
  const orbitTargets = useOrbitTargets();
  return (
    <Canvas testID='knobs-canvas' colorSpace='srgb' style={layoutStyles.fill}>
      {knobs.map(({ key, cell, isLocked }) => (
        <Group
          key={key}
          transform={[{ translateX: cell.x }, { translateY: cell.y }]}>
          <Dial
            parameter={PARAMETERS_BY_KEY[key]}
            layout={dial}
            position={basePositions[key]}
            modulatedPosition={modulatedPositions[key]}
            modulationColor={
              isLocked ? undefined : ORBIT_COLORS[orbitTargets.indexOf(key)]
            }
          />
        </Group>
      ))}
    </Canvas>
  );
});
