import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { storeCoStudy } from '../../hooks/coStudy/useCoStudy';
import { useCoStudyReporting } from '../../hooks/coStudy/useCoStudyReporting';
import { useInvitationUpdates } from '../../hooks/coStudy/useInvitations';
import { useRealtimeEvent } from '../../hooks/realtime/useRealtimeEvent';
import { InvitationBanner } from './InvitationBanner';

/** Sends and receives co-study events, whichever screen is open. Mount it once. */
export function CoStudyHost(): ReactElement {
  const queryClient = useQueryClient();
  useRealtimeEvent('costudy:status', (detail) => storeCoStudy(queryClient, detail));
  useCoStudyReporting();
  useInvitationUpdates();
  return <InvitationBanner />;
}
