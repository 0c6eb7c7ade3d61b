import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, Use } from 'react-native-svg';

import type { TreeAppearance } from '../../domain/statistics/treeAppearance';
import { createIslandLayers, ISLAND_SIZE } from './islandLayers';
import { ShapePaths } from './ShapePaths';

interface IslandProps {
  trees: readonly TreeAppearance[];
}

/** Focus trees on an island as wide as the parent. It is decorative. */
export const Island = memo(function Island({ trees }: IslandProps): ReactElement {
  const id = useId();
  const layers = createIslandLayers(trees);
  const shapesByKey = new Map(layers.map(({ shapesKey, shapes }) => [shapesKey, shapes]));
  return (
    <View aria-hidden style={styles.island}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${ISLAND_SIZE.width} ${ISLAND_SIZE.height}`}>
        <Defs>
          {Array.from(shapesByKey, ([key, shapes]) => (
            <G key={key} id={id + key}>
              <ShapePaths shapes={shapes} />
            </G>
          ))}
        </Defs>
        {layers.map(({ shapesKey, x, y, scale }, index) => (
          <Use
            key={index}
            href={`#${id}${shapesKey}`}
            transform={`translate(${x} ${y}) scale(${scale})`}
          />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  island: { width: '100%', aspectRatio: ISLAND_SIZE.width / ISLAND_SIZE.height },
});
