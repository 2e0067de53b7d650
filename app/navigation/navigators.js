import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

export const Stack = createNativeStackNavigator();
export const Tab = createBottomTabNavigator();

/** Screens draw their own headers. A screen that is out of view does not re-render. */
export const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

/** For a task that is left with Close. A native modal would cover the app's bottom sheets. */
export const TASK_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false };
