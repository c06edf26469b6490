import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const SIZE = 176;
const STROKE_WIDTH = 24;
const CENTER = SIZE / 2;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const GAP_LENGTH = 2;

interface Slice {
  value: number;
  color: string | undefined;
}

function sumValues(slices: Slice[]): number {
  return slices.reduce((sum, { value }) => sum + value, 0);
}

/** Draws the positive `slices` clockwise from the top, around its children. */
export function DonutChart({
  label,
  slices,
  children,
}: PropsWithChildren<{ label: string; slices: Slice[] }>): ReactElement {
  const visibleSlices = slices.filter(({ value }) => value > 0);
  const lengthPerUnit = CIRCUMFERENCE / sumValues(visibleSlices);
  const gapLength = visibleSlices.length > 1 ? GAP_LENGTH : 0;
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {visibleSlices.map(({ value, color }, sliceIndex) => {
          const startDegrees =
            (360 * sumValues(visibleSlices.slice(0, sliceIndex))) / sumValues(visibleSlices);
          return (
            <Circle
              key={sliceIndex}
              cx={CENTER}
              cy={CENTER}
              r={RING_RADIUS}
              fill="none"
              stroke={color}
              strokeWidth={STROKE_WIDTH}
              strokeDasharray={[Math.max(1, value * lengthPerUnit - gapLength), CIRCUMFERENCE]}
              transform={`rotate(${startDegrees - 90} ${CENTER} ${CENTER})`}
            />
          );
        })}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: STROKE_WIDTH + 4,
  },
});
