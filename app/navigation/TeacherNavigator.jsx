import { ProfileScreen } from '../account/ProfileScreen';
import { AssignmentInsightsScreen } from '../teacher/AssignmentInsightsScreen';
import { AssignmentQuestionsScreen } from '../teacher/AssignmentQuestionsScreen';
import { AssignScreen } from '../teacher/AssignScreen';
import { BuilderScreen } from '../teacher/BuilderScreen';
import { ClassesScreen } from '../teacher/ClassesScreen';
import { ClassScreen } from '../teacher/ClassScreen';
import { InsightsListScreen } from '../teacher/InsightsListScreen';
import { NewClassScreen } from '../teacher/NewClassScreen';
import { renderAccountScreens } from './accountScreens';
import { SCREEN_OPTIONS, Stack, Tab, TASK_OPTIONS } from './navigators';
import { renderTabBar } from './TabBar';

function TeacherTabs() {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen name="Classes" component={ClassesScreen} options={{ icon: 'people' }} />
      <Tab.Screen name="Assign" component={AssignScreen} options={{ icon: 'create' }} />
      <Tab.Screen
        name="Insights"
        component={InsightsListScreen}
        options={{ icon: 'stats-chart' }}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} options={{ icon: 'person' }} />
    </Tab.Navigator>
  );
}

export function TeacherNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TeacherTabs} />
      <Stack.Screen name="NewClass" component={NewClassScreen} options={TASK_OPTIONS} />
      <Stack.Screen name="Class" component={ClassScreen} />
      <Stack.Screen name="ClassInsights" component={InsightsListScreen} />
      <Stack.Screen name="Builder" component={BuilderScreen} options={TASK_OPTIONS} />
      <Stack.Screen name="AssignmentInsights" component={AssignmentInsightsScreen} />
      <Stack.Screen name="AssignmentQuestions" component={AssignmentQuestionsScreen} />
      {renderAccountScreens()}
    </Stack.Navigator>
  );
}
