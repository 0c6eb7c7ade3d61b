import type { Profile } from '../../mobile/src/services/api/generated';
import type { DeviceServices } from '../../mobile/src/services/device';
import type { DevControls } from '../devControls';
import { offsetClock } from '../simulatedDevice';
import { createCommonStandIns, type CommonStandIns } from '../standIns/commonStandIns';
import { createStandInDatabase } from '../standIns/database';
import { createStandInNoisePlayer } from '../standIns/noisePlayer';
import { PlainTextEditor } from '../standIns/PlainTextEditor';
import {
  createStandInRealtimeClient,
  type StandInRealtimeClient,
} from '../standIns/realtimeClient';

export type TestServices = DeviceServices &
  CommonStandIns & { realtimeClient: StandInRealtimeClient };

/** Monday 11 January 2027, 09:00 local time. The clock moves only when a test advances it. */
export const TEST_START_TIME = new Date(2027, 0, 11, 9).getTime();

export function createTestServices(controls: DevControls): TestServices {
  const stoppedClock = { getWallTime: () => TEST_START_TIME, getMonotonicTime: () => 0 };
  return {
    ...createCommonStandIns(controls),
    apiUrl: 'http://localhost',
    clock: offsetClock(stoppedClock, controls),
    connectivity: { subscribe: () => () => {} },
    database: createStandInDatabase(),
    fallbackFonts: [],
    noisePlayer: createStandInNoisePlayer(controls),
    realtimeClient: createStandInRealtimeClient(controls),
    RichTextEditor: PlainTextEditor,
    RoomPage: () => null,
  };
}

export function buildProfile(fields?: Partial<Profile>): Profile {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'lin@example.com',
    role: 'learner',
    createdAt: '2027-01-01T00:00:00.000Z',
    hasPassword: true,
    isProfileComplete: true,
    nickname: 'Lin',
    identity: 'high',
    grade: 'grade12',
    school: null,
    interests: [],
    targetExamIds: [],
    pinnedExamId: null,
    dailyGoalMinutes: 120,
    hideFromRankings: false,
    hidePresence: false,
    ...fields,
  };
}
