import type { ComponentType } from 'react';

import { createRealtimeClient, type RealtimeClient } from '../realtime/realtimeClient';
import { createAppLifecycle, type AppLifecycle } from './appLifecycle';
import { createClock, type Clock } from './clock';
import { createConnectivity, type Connectivity } from './connectivity';
import { createDatabase, type Database } from './database';
import { createLocationProvider, type LocationProvider } from './locationProvider';
import { createMediaPermissions, type MediaPermissions } from './mediaPermissions';
import { createNoisePlayer, type NoisePlayer } from './noisePlayer';
import { createNotifier, type Notifier } from './notifier';
import { createPhotoLibrary, type PhotoLibrary } from './photoLibrary';
import { RichTextEditor, type RichTextEditorProps } from './RichTextEditor';
import { RoomPage, type RoomPageProps } from './RoomPage';
import { createShareSheet, type ShareSheet } from './shareSheet';
import { createTokenStore, type TokenStore } from './tokenStore';

/** Everything that depends on the device. An entry point creates it and hands it to the app. */
export interface DeviceServices {
  apiUrl: string;
  appLifecycle: AppLifecycle;
  clock: Clock;
  connectivity: Connectivity;
  database: Database;
  /** Font assets for Skia text that neither Inter nor the system's fonts cover. */
  fallbackFonts: readonly number[];
  locationProvider: LocationProvider;
  mediaPermissions: MediaPermissions;
  noisePlayer: NoisePlayer;
  notifier: Notifier;
  photoLibrary: PhotoLibrary;
  realtimeClient: RealtimeClient;
  shareSheet: ShareSheet;
  tokenStore: TokenStore;
  RichTextEditor: ComponentType<RichTextEditorProps>;
  RoomPage: ComponentType<RoomPageProps>;
}

export function createDeviceServices(apiUrl: string): DeviceServices {
  const appLifecycle = createAppLifecycle();
  return {
    apiUrl,
    appLifecycle,
    clock: createClock(),
    connectivity: createConnectivity(apiUrl),
    database: createDatabase(),
    fallbackFonts: [],
    locationProvider: createLocationProvider(appLifecycle),
    mediaPermissions: createMediaPermissions(appLifecycle),
    noisePlayer: createNoisePlayer(),
    notifier: createNotifier(appLifecycle),
    photoLibrary: createPhotoLibrary(appLifecycle),
    realtimeClient: createRealtimeClient(apiUrl),
    shareSheet: createShareSheet(appLifecycle),
    tokenStore: createTokenStore(),
    RichTextEditor,
    RoomPage,
  };
}
