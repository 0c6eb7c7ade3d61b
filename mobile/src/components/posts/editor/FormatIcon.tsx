import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { RichTextFormat } from '../../../domain/posts/richText';

/** Strokes on a grid of 24 units. Ionicons has no text formatting icons. */
const PATHS: Record<RichTextFormat, string> = {
  heading: 'M6.5 5v14M17.5 5v14M6.5 12h11',
  bold: 'M7 5h5.5a3.4 3.4 0 0 1 0 6.8H7zM7 11.8h6.6a3.6 3.6 0 0 1 0 7.2H7z',
  italic: 'M10.5 5H18M6 19h7.5M14.5 5l-5 14',
  bulletList: 'M9.5 6.5H20M9.5 12H20M9.5 17.5H20M4.6 6.5h.6M4.6 12h.6M4.6 17.5h.6',
  orderedList:
    'M11 6.5h9M11 12h9M11 17.5h9M4 5.4l1.7-1v5.2M3.8 15.4c.5-1.7 3.3-1.4 3 .4-.2 1.2-2 2.3-3 3.6h3.3',
  quote: 'M10 12H4.5V6.5H10V13c0 2.6-1.3 4.2-3.6 4.8M19.5 12H14V6.5h5.5V13c0 2.6-1.3 4.2-3.6 4.8',
};

interface FormatIconProps {
  format: RichTextFormat;
  color: string;
}

export function FormatIcon({ format, color }: FormatIconProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={22} height={22} viewBox="0 0 24 24">
        <Path
          d={PATHS[format]}
          fill="none"
          stroke={color}
          strokeWidth={format === 'bold' ? 2.5 : 1.7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
