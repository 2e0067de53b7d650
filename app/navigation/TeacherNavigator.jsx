import { ProfileScreen } from '../account/ProfileScreen';
import { SCREEN_OPTIONS, Stack } from './navigators';

export function TeacherNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Profile" component={ProfileScreen} />
    </Stack.Navigator>
  );
}
