import { RoomPreviewScreen } from '../../screens/rooms/RoomPreviewScreen';
import { StudyRoomScreen } from '../../screens/rooms/StudyRoomScreen';

// Neither has a link: opening the camera takes a tap in the app.
export const roomRoutes = {
  // On iOS 26 a drag of the filter's slider would also be a swipe back.
  RoomPreview: { screen: RoomPreviewScreen, options: { fullScreenGestureEnabled: false } },
  // A horizontal swipe turns the grid's page.
  StudyRoom: { screen: StudyRoomScreen, options: { gestureEnabled: false } },
};
