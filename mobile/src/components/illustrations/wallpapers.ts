import aurora from '../../../assets/wallpapers/aurora.jpg';
import blossom from '../../../assets/wallpapers/blossom.jpg';
import city from '../../../assets/wallpapers/city.jpg';
import dawn from '../../../assets/wallpapers/dawn.jpg';
import dune from '../../../assets/wallpapers/dune.jpg';
import lake from '../../../assets/wallpapers/lake.jpg';
import lighthouse from '../../../assets/wallpapers/lighthouse.jpg';
import night from '../../../assets/wallpapers/night.jpg';

/** Asset modules of 1080 × 2160 images, written by `npm run generate:artwork`. */
export const WALLPAPERS = { dawn, lake, night, dune, aurora, blossom, lighthouse, city };

export type WallpaperName = keyof typeof WALLPAPERS;

export const WALLPAPER_NAMES = Object.keys(WALLPAPERS) as WallpaperName[];
