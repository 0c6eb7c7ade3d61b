import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { TreeAppearance } from '../../domain/statistics/treeAppearance';
import { ShapePaths } from './ShapePaths';
import { createTreeDrawing, TREE_BOUNDS } from './treeShapes';

interface FocusTreeRowProps {
  trees: readonly TreeAppearance[];
  /** In points. The row is as wide as its parent, and shrinks its trees to fit. */
  height: number;
}

const MAX_TREES_PER_LINE = 7;
const MAX_TREE_COUNT = 2 * MAX_TREES_PER_LINE - 1;
const TREE_SPACING = 84;
const BACK_LINE_OFFSET = 30;

/** Up to 13 trees side by side, in two staggered lines when there are many. It is decorative. */
export function FocusTreeRow({ trees, height }: FocusTreeRowProps): ReactElement {
  const visibleTrees = trees.slice(0, MAX_TREE_COUNT);
  const isStaggered = visibleTrees.length > MAX_TREES_PER_LINE;
  const spacing = isStaggered ? TREE_SPACING / 2 : TREE_SPACING;
  const backOffset = isStaggered ? BACK_LINE_OFFSET : 0;
  const placedTrees = visibleTrees
    .map((tree, index) => ({ tree, x: index * spacing, y: index % 2 === 1 ? -backOffset : 0 }))
    .sort((first, second) => first.y - second.y);
  const viewBox = [
    TREE_BOUNDS.x,
    TREE_BOUNDS.y - backOffset,
    TREE_BOUNDS.size + Math.max(0, visibleTrees.length - 1) * spacing,
    TREE_BOUNDS.size + backOffset,
  ].join(' ');
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox={viewBox}>
        {placedTrees.map(({ tree, x, y }) => {
          const { scale, shapes } = createTreeDrawing(tree);
          const transform = `translate(${x} ${y}) scale(${scale})`;
          return <ShapePaths key={x} shapes={shapes} transform={transform} />;
        })}
      </Svg>
    </View>
  );
}
