import { ProfileScreen } from '../account/ProfileScreen';
import { AddChildScreen } from '../parent/AddChildScreen';
import { ChildHomeworkScreen } from '../parent/ChildHomeworkScreen';
import { ChildOverviewScreen } from '../parent/ChildOverviewScreen';
import { ProgressCardScreen } from '../parent/ProgressCardScreen';
import { renderAccountScreens } from './accountScreens';
import { SCREEN_OPTIONS, Stack, TASK_OPTIONS } from './navigators';

export function ParentNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="ChildOverview" component={ChildOverviewScreen} />
      <Stack.Screen name="AddChild" component={AddChildScreen} />
      <Stack.Screen name="ChildHomework" component={ChildHomeworkScreen} />
      <Stack.Screen name="ProgressCard" component={ProgressCardScreen} options={TASK_OPTIONS} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      {renderAccountScreens()}
    </Stack.Navigator>
  );
}
