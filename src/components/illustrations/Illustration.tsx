import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {illustrationColors} from '@/theme/illustrationColors';

import {findDrawing} from './findDrawing';
import {CANVAS_SIZE, flattenFigure} from './kit/shapes';

interface IllustrationProps {
  /** Id of a glossary entry. An id with no drawing renders an empty square. */
  entryId: string;
  /** Width and height in dp. */
  size: number;
}

/** The drawing of a glossary entry. Screen readers skip it, since a label always accompanies it. */
export const Illustration = memo(function Illustration({
  entryId,
  size,
}: IllustrationProps): ReactElement {
  const shapes = flattenFigure(findDrawing(entryId)?.() ?? []);

  return (
    <View aria-hidden style={styles.container}>
      <Svg width={size} height={size} viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
        {shapes.map((shape, index) => (
          <Path
            key={`${entryId}-${index}`}
            d={shape.path}
            fill={shape.fill ? illustrationColors[shape.fill] : 'none'}
            fillRule="evenodd"
            stroke={shape.stroke ? illustrationColors[shape.stroke] : 'none'}
            strokeWidth={shape.strokeWidth}
            strokeLinecap={shape.lineCap ?? 'round'}
            strokeLinejoin="round"
            strokeDasharray={shape.dashArray}
            transform={shape.transform}
          />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  // Touches go to the enclosing row or chip without hit-testing each path.
  container: {pointerEvents: 'none'},
});
