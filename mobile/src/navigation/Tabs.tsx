import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { HomeScreen } from '../screens/home/HomeScreen';
import { NotesFeedScreen } from '../screens/posts/NotesFeedScreen';
import { RoomsScreen } from '../screens/rooms/RoomsScreen';
import { FocusScreen } from '../screens/timer/FocusScreen';
import { TodoListScreen } from '../screens/todos/TodoListScreen';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false, freezeOnBlur: true },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Home: { screen: HomeScreen, linking: '' },
    Todos: { screen: TodoListScreen, linking: 'todos' },
    Focus: { screen: FocusScreen, linking: 'focus' },
    Rooms: { screen: RoomsScreen, linking: 'rooms' },
    Notes: { screen: NotesFeedScreen, linking: 'notes' },
  },
});
