import { Circle, Group, Path, Skia } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

/** Clockwise from three o'clock, which leaves the opening at the bottom. */
const START_DEGREES = 135;
const SWEEP_DEGREES = 270;

interface DialArcProps {
  radius: number;
  strokeWidth: number;
  color: string;
  pointerColor: string;
  /** Draws the full travel behind the arc. */
  trackColor?: string;
  /** The arc runs from this knob position to the pointer at `position`. */
  origin: DerivedValue<number>;
  position: DerivedValue<number>;
}

/** An arc around the canvas origin, with a pointer at its moving end. */
export function DialArc({
  radius,
  strokeWidth,
  color,
  pointerColor,
  trackColor,
  origin,
  position
}: DialArcProps): ReactElement {
  const path = useMemo(() => {
    const bounds = Skia.XYWHRect(-radius, -radius, 2 * radius, 2 * radius);
    return Skia.PathBuilder.Make()
      .addArc(bounds, START_DEGREES, SWEEP_DEGREES)
      .detach();
  }, [radius]);
  const start = useDerivedValue(() => Math.min(origin.get(), position.get()));
  const end = useDerivedValue(() => Math.max(origin.get(), position.get()));
  const pointerCenter = useDerivedValue(() => {
    const angle =
      ((START_DEGREES + SWEEP_DEGREES * position.get()) * Math.PI) / 180;
    return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
  });

  return (
    <>
      <Group
        style='stroke'
        strokeCap='round'
        strokeWidth={strokeWidth}
        color={color}>
        {trackColor && <Path path={path} color={trackColor} />}
        <Path
          path={path}
          start={start}
          end={end}
          strokeWidth={2.6 * strokeWidth}
          opacity={0.12}
        />
        <Path path={path} start={start} end={end} />
      </Group>
      <Circle c={pointerCenter} r={strokeWidth + 0.75} color={pointerColor} />
    </>
  );
}
