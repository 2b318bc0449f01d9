import {
  clamp,
  convertValueToPosition,
  type ParameterDefinition
} from '@braidlight/logic';
import { Circle, Group, LinearGradient } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { PALETTES } from '../../../configs/theme';
import type { DialLayout } from '../layout/knobLayout';
import { PANEL_COLORS } from '../panelColors';
import { DialArc } from './DialArc';

interface DialProps {
  parameter: ParameterDefinition;
  layout: DialLayout;
  position: SharedValue<number>;
  modulatedPosition: SharedValue<number>;
  /** Undefined unless an Orbit moves the parameter. */
  modulationColor: string | undefined;
}

/** The drawn part of a knob. A canvas is a separate React root, so this takes props and no context. */
export function Dial({
  parameter,
  layout: { centerX, centerY, radius, modulationRadius },
  position,
  modulatedPosition,
  modulationColor
}: DialProps): ReactElement {
  // A signed parameter fills from its zero, and any other from its minimum.
  const origin = useDerivedValue(() => convertValueToPosition(parameter, 0));
  const strokeWidth = clamp(radius * 0.09, 2.5, 4.5);
  const faceRadius = radius - 1.5 * strokeWidth;
  const gradientAxis = {
    start: { x: 0, y: -faceRadius },
    end: { x: 0, y: faceRadius }
  };

  return (
    <Group transform={[{ translateX: centerX }, { translateY: centerY }]}>
      <Circle cx={0} cy={0} r={faceRadius}>
        <LinearGradient
          {...gradientAxis}
          colors={[PANEL_COLORS.dialTop, PANEL_COLORS.dialBottom]}
        />
      </Circle>
      <Circle cx={0} cy={0} r={faceRadius - 0.5} style='stroke' strokeWidth={1}>
        <LinearGradient
          {...gradientAxis}
          colors={[PANEL_COLORS.outline, 'transparent']}
        />
      </Circle>
      <DialArc
        radius={radius}
        strokeWidth={strokeWidth}
        color={PALETTES.dark.accent}
        pointerColor={PALETTES.dark.text}
        trackColor={PANEL_COLORS.outline}
        origin={origin}
        position={position}
      />
      {modulationColor && (
        <DialArc
          radius={modulationRadius}
          strokeWidth={0.6 * strokeWidth}
          color={modulationColor}
          pointerColor={modulationColor}
          origin={position}
          position={modulatedPosition}
        />
      )}
    </Group>
  );
}
