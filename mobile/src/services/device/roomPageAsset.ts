import { Asset } from 'expo-asset';

/** The output of scripts/buildRoomPage.ts. As an asset it stays out of the JavaScript bundle. */
export function getRoomPageAsset(): Asset {
  return Asset.fromModule(require('../../../room-page/dist/roomPage.html'));
}
