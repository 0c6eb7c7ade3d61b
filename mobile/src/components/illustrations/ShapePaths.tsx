import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { Shape } from './shapes';

interface ShapePathsProps {
  shapes: readonly Shape[];
  transform?: string;
}

/** Draws `shapes` in order, inside an `Svg`. */
export function ShapePaths({ shapes, transform }: ShapePathsProps): ReactElement {
  return (
    <G transform={transform}>
      {shapes.map(({ path, color, opacity }, index) => (
        <Path key={index} d={path} fill={color} fillOpacity={opacity} />
      ))}
    </G>
  );
}
