import { RoomPreviewScreen } from '../../screens/rooms/RoomPreviewScreen';
import { StudyRoomScreen } from '../../screens/rooms/StudyRoomScreen';

// Neither has a link: opening the camera takes a tap in the app.
export const roomRoutes = {
  RoomPreview: { screen: RoomPreviewScreen },
  // A horizontal swipe turns the grid's page.
  StudyRoom: { screen: StudyRoomScreen, options: { gestureEnabled: false } },
};
