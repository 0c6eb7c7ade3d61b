export const LANDSCAPE_PALETTE_NAMES = ['dawn', 'night', 'lake', 'dune'] as const;

export type LandscapePaletteName = (typeof LANDSCAPE_PALETTE_NAMES)[number];

export interface LandscapePalette {
  /** From the top to the horizon. */
  sky: readonly [string, string, string];
  /** From the farthest to the nearest. */
  ridges: readonly [string, string, string, string];
  sun: string;
}

export const landscapePalettes: Record<LandscapePaletteName, LandscapePalette> = {
  dawn: {
    sky: ['#5B5BD6', '#F0A3B4', '#FFDDB0'],
    ridges: ['#B47FB5', '#7462A8', '#3D3B7E', '#22214F'],
    sun: '#FFF6DF',
  },
  night: {
    sky: ['#0B0B26', '#28246B', '#5B4BB0'],
    ridges: ['#3B3486', '#2A2566', '#1A1747', '#0E0E28'],
    sun: '#F1EFFF',
  },
  lake: {
    sky: ['#0E7490', '#67CDD0', '#DDF7E8'],
    ridges: ['#62B8AE', '#2F8F8C', '#17646B', '#0B3B47'],
    sun: '#FFFFFF',
  },
  dune: {
    sky: ['#D9653B', '#F7AE6A', '#FFE8C2'],
    ridges: ['#E8935B', '#C96A43', '#93432F', '#57261F'],
    sun: '#FFF8E7',
  },
};

export const treeColors = {
  shadow: '#1E7A52',
  soil: '#8A5A3C',
  trunk: '#96623F',
  trunkShade: '#744830',
  foliageDark: '#1F8558',
  foliage: '#31A86D',
  foliageLight: '#52C488',
  foliageHighlight: '#8ADFAC',
  fruit: '#FF6B5B',
  fruitHighlight: '#FFD2C9',
  abandonedTrunk: '#9A8472',
  abandonedTrunkShade: '#7D6858',
  abandonedLeaf: '#D19A52',
};

export const islandColors = {
  grass: '#A8E2A0',
  grassAlternate: '#9BDB95',
  grassEdge: '#6FBF7C',
  soil: '#A9764F',
  soilDark: '#835739',
  tuft: '#5DB56F',
  petal: '#FFFFFF',
  pollen: '#FFC94D',
};

/** The share card is the same in both themes. */
export const cardColors = {
  text: '#FFFFFF',
  grid: 'rgba(255, 255, 255, 0.28)',
  bar: 'rgba(255, 255, 255, 0.88)',
  area: 'rgba(255, 255, 255, 0.2)',
  scrim: '#0E0E18',
};

export const wallpaperScrimColors = {
  dawn: '#26206B',
  lake: '#00404E',
  night: '#0E0E28',
  dune: '#6B1C0C',
  aurora: '#05121F',
  blossom: '#2F1F6B',
  lighthouse: '#0A1538',
  city: '#150F33',
};
