import { DEFAULT_PRESET } from '../../mobile/src/domain/focus/presets';
import type {
  CoStudyDetail,
  CoStudyMemberDetail,
  Match,
  UserSummary,
} from '../../mobile/src/services/api/generated';
import type { DevControls } from '../devControls';
import { buildProfile } from './testServices';

/** The signed-in user of a test app. */
export const LIN: UserSummary = { id: buildProfile().id, nickname: 'Lin' };
export const MEI: UserSummary = { id: '00000000-0000-4000-8000-0000000000a2', nickname: 'Mei' };
export const JUN: UserSummary = { id: '00000000-0000-4000-8000-0000000000a3', nickname: 'Jun' };
export const CO_STUDY_ID = '00000000-0000-4000-8000-0000000000c5';

export function buildMatch(fields?: Partial<Match>): Match {
  return {
    user: MEI,
    identity: 'high',
    grade: 'grade12',
    interests: [],
    targetExamIds: [],
    isSameSchool: false,
    isFollowing: false,
    weekMinutes: 0,
    score: 2,
    ...fields,
  };
}

export function buildCoStudyMember(
  user: UserSummary,
  fields?: Partial<CoStudyMemberDetail>,
): CoStudyMemberDetail {
  return { user, status: 'waiting', isConnected: true, hasFocused: false, ...fields };
}

/** By default a lobby that Mei hosts and Lin has joined. */
export function buildCoStudy(fields?: Partial<CoStudyDetail>): CoStudyDetail {
  return {
    id: CO_STUDY_ID,
    code: '071024',
    state: 'open',
    revision: 1,
    hostId: MEI.id,
    capacity: 8,
    preset: DEFAULT_PRESET,
    startedAt: null,
    members: [buildCoStudyMember(MEI), buildCoStudyMember(LIN)],
    inviteeIds: [],
    ...fields,
  };
}

export function listCallPayloads(controls: DevControls, name: string): unknown[] {
  const { calls } = controls.store.getState();
  return calls.filter((call) => call.name === name).map((call) => call.payload);
}
