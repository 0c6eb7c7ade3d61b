import { DEFAULT_WINDOWS } from '../../mobile/src/domain/checkIns/windows';
import type {
  CheckInResponse,
  CheckInStatus,
  ExamResponse,
} from '../../mobile/src/services/api/generated';

export function buildExam(fields?: Partial<ExamResponse>): ExamResponse {
  return {
    id: 'gaokao',
    nameEn: 'Gaokao',
    nameZh: '高考',
    category: 'entrance',
    date: '2027-06-07',
    endDate: null,
    dateStatus: 'confirmed',
    source: 'catalogue',
    isActive: true,
    isJoined: false,
    memberCount: 0,
    ...fields,
  };
}

/** The wake check-in of the test date, at 06:30. */
export const WAKE_CHECK_IN: CheckInResponse = {
  id: 'wake',
  kind: 'wake',
  localDate: '2027-01-11',
  time: '2027-01-11T06:30:00Z',
  tzOffsetMin: 0,
  daySecond: 6.5 * 3600,
};

export function buildCheckInStatus(fields?: Partial<CheckInStatus>): CheckInStatus {
  return { windows: DEFAULT_WINDOWS, streak: 0, checkIns: [], ...fields };
}
