import type { TreeAppearance } from '../statistics/treeAppearance';

export interface SeriesBody {
  kind: 'bar' | 'line';
  title: string;
  /** `height` is a fraction of the axis, or null where a line has no point. */
  points: { label: string; valueLabel: string; height: number | null }[];
  /** The labels of the axis at half and at full height. */
  axisLabels: [string, string];
}

export interface PieBody {
  kind: 'pie';
  slices: { label: string; valueLabel: string; fraction: number; color: string }[];
}

export interface QuoteBody {
  kind: 'quote';
  text: string;
  author?: string | null;
}

export interface TreesBody {
  kind: 'trees';
  trees: TreeAppearance[];
}

/** Everything that a share card shows, already translated. */
export interface CardContent {
  eyebrow: string;
  headline: string;
  body?: SeriesBody | PieBody | QuoteBody | TreesBody;
  footer: string;
}
