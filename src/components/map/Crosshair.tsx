import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {colors} from '@/theme/tokens';

const SIZE = 56;
const TICKS_PATH = 'M0 -25V-8M0 8V25M-25 0H-8M8 0H25';

/** The white stroke underneath keeps the crosshair visible on dark imagery. */
const STROKES: {stroke: string; strokeWidth: number}[] = [
  {stroke: colors.surface, strokeWidth: 5},
  {stroke: colors.accent, strokeWidth: 2},
];

/** Centred on its parent, which must have the same frame as the map view. */
export const Crosshair = memo(function Crosshair(): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        {STROKES.map(stroke => (
          <G key={stroke.stroke} fill="none" strokeLinecap="round" {...stroke}>
            <Circle r={15} />
            <Circle r={0.5} />
            <Path d={TICKS_PATH} />
          </G>
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
});
