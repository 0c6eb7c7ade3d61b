import { CoStudyLobbyScreen } from '../../screens/coStudy/CoStudyLobbyScreen';
import { CoStudyScreen } from '../../screens/coStudy/CoStudyScreen';
import { BlockedUsersScreen } from '../../screens/partners/BlockedUsersScreen';
import { PartnersScreen } from '../../screens/partners/PartnersScreen';

export const partnerRoutes = {
  Partners: { screen: PartnersScreen, linking: 'partners' },
  BlockedUsers: { screen: BlockedUsersScreen, linking: 'settings/blocked-users' },
  CoStudy: { screen: CoStudyScreen, linking: 'co-study/:code?' },
  CoStudyLobby: { screen: CoStudyLobbyScreen, linking: 'co-study-lobby/:coStudyId' },
};
