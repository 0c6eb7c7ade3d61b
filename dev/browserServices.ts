import { NotoSansSC_600SemiBold } from '@expo-google-fonts/noto-sans-sc/600SemiBold';

import type { DeviceServices } from '../mobile/src/services/device';
import { createClock } from '../mobile/src/services/device/clock';
import { createDatabase } from '../mobile/src/services/device/database';
import { createNoisePlayer } from '../mobile/src/services/device/noisePlayer';
import { createRealtimeClient } from '../mobile/src/services/realtime/realtimeClient';
import { prepareBrowser } from './browserSetup';
import type { DevControls } from './devControls';
import { createBrowserConnectivity } from './standIns/connectivity';
import { limitDatabaseCount } from './standIns/browserDatabase';
import { createCommonStandIns } from './standIns/commonStandIns';
import { StandInRichTextEditor } from './standIns/StandInRichTextEditor';
import { StandInRoomPage } from './standIns/StandInRoomPage';

/** The real adapters where a browser can run them, and stand-ins for the rest. */
export async function createBrowserServices(
  apiUrl: string,
  controls: DevControls,
): Promise<DeviceServices> {
  await prepareBrowser();
  return {
    ...createCommonStandIns(controls),
    apiUrl,
    clock: createClock(),
    connectivity: createBrowserConnectivity(),
    database: limitDatabaseCount(createDatabase()),
    fallbackFonts: [NotoSansSC_600SemiBold],
    noisePlayer: createNoisePlayer(),
    realtimeClient: createRealtimeClient(apiUrl),
    RichTextEditor: StandInRichTextEditor,
    RoomPage: StandInRoomPage,
  };
}
