import { ProfileScreen } from '../account/ProfileScreen';
import { renderAccountScreens } from './accountScreens';
import { SCREEN_OPTIONS, Stack } from './navigators';

export function ParentNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Profile" component={ProfileScreen} />
      {renderAccountScreens()}
    </Stack.Navigator>
  );
}
