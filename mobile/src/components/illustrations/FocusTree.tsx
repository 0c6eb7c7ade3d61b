import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { TreeAppearance } from '../../domain/statistics/treeAppearance';
import { ShapePaths } from './ShapePaths';
import { createTreeDrawing, TREE_BOUNDS } from './treeShapes';

interface FocusTreeProps extends Partial<TreeAppearance> {
  /** The width and height, in points. */
  size: number;
}

const VIEW_BOX = `${TREE_BOUNDS.x} ${TREE_BOUNDS.y} ${TREE_BOUNDS.size} ${TREE_BOUNDS.size}`;

/** A session's tree. It is decorative: the text beside it must state what it shows. */
export const FocusTree = memo(function FocusTree({
  size,
  growth = 1,
  fruitCount = 0,
  isAbandoned = false,
}: FocusTreeProps): ReactElement {
  const { scale, shapes } = createTreeDrawing({ growth, fruitCount, isAbandoned });
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <ShapePaths shapes={shapes} transform={`scale(${scale})`} />
      </Svg>
    </View>
  );
});
