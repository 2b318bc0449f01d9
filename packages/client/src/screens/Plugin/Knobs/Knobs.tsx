import { PARAMETERS_BY_KEY } from '@braidlight/logic';
import { Canvas, Group } from '@shopify/react-native-skia';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useParameterValue } from '../../../audio/useAudioUnitState';
import { useLiveValues } from '../../../audio/useLiveValues';
import { ORBIT_COLORS } from '../../../configs/theme';
import { KNOB_KEYS, type KnobLayout } from '../layout/knobLayout';
import { useOrbitTargets } from '../useOrbitTargets';
import { Dial } from './Dial';
import { Knob } from './Knob';
import { PageButton } from './PageButton';

interface KnobsProps {
  layout: KnobLayout;
}

/** All dials share one canvas, because each canvas is a Metal layer that counts toward the extension's memory limit. */
export function Knobs({
  layout: { cells, dial, pageButton }
}: KnobsProps): ReactElement {
  const { basePositions, modulatedPositions } = useLiveValues();
  const orbitTargets = useOrbitTargets();
  const isMixLocked = useParameterValue('mixLockEnabled') === 1;
  const [isSecondPage, setIsSecondPage] = useState(false);

  const firstIndex = pageButton && isSecondPage ? cells.length : 0;
  const visibleKnobs = KNOB_KEYS.flatMap((key, index) => {
    const cell = cells[index - firstIndex];
    return cell ? [{ key, cell, isLocked: key === 'mix' && isMixLocked }] : [];
  });

  return (
    <>
      <Canvas testID='knobs-canvas' colorSpace='srgb' style={styles.canvas}>
        {visibleKnobs.map(({ key, cell, isLocked }) => (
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
      {visibleKnobs.map(({ key, cell, isLocked }) => (
        <Knob
          key={key}
          parameterKey={key}
          cell={cell}
          dial={dial}
          isLocked={isLocked}
        />
      ))}
      {pageButton && (
        <PageButton
          frame={pageButton}
          isSecondPage={isSecondPage}
          onPress={() => setIsSecondPage(!isSecondPage)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
