import type { CheckInKind } from '../../domain/checkIns/windows';

export const KIND_ICONS = { wake: 'sunny', sleep: 'moon' } as const satisfies Record<
  CheckInKind,
  string
>;
