import { ProgressGate } from '@/Components/Progress/ProgressGate';
import { ReminderScheduler } from '@/Components/Reminders/ReminderScheduler';
import { JoinLinkHandler } from '@/Components/StudentWork/JoinLinkHandler';

import { DownloadsScreen } from '../account/DownloadsScreen';
import { ParentLinkScreen } from '../account/ParentLinkScreen';
import { ProfileScreen } from '../account/ProfileScreen';
import { AssignmentScreen } from '../student/AssignmentScreen';
import { AssignmentsScreen } from '../student/AssignmentsScreen';
import { HomeScreen } from '../student/HomeScreen';
import { JoinClassScreen } from '../student/JoinClassScreen';
import { JoinedClassesScreen } from '../student/JoinedClassesScreen';
import { LeaderboardScreen } from '../student/LeaderboardScreen';
import { MistakesScreen } from '../student/MistakesScreen';
import { PracticeScreen } from '../student/PracticeScreen';
import { QuizScreen } from '../student/QuizScreen';
import { RetryScreen } from '../student/RetryScreen';
import { ReviewScreen } from '../student/ReviewScreen';
import { TopicScreen } from '../student/TopicScreen';
import { renderAccountScreens } from './accountScreens';
import { SCREEN_OPTIONS, Stack, Tab, TASK_OPTIONS } from './navigators';
import { renderTabBar } from './TabBar';

function StudentTabs() {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen name="Home" component={HomeScreen} options={{ icon: 'home' }} />
      <Tab.Screen name="Practice" component={PracticeScreen} options={{ icon: 'grid' }} />
      <Tab.Screen name="Mistakes" component={MistakesScreen} options={{ icon: 'book' }} />
      <Tab.Screen name="Leaderboard" component={LeaderboardScreen} options={{ icon: 'trophy' }} />
      <Tab.Screen name="Profile" component={ProfileScreen} options={{ icon: 'person' }} />
    </Tab.Navigator>
  );
}

export function StudentNavigator() {
  return (
    <ProgressGate>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={StudentTabs} />
        <Stack.Screen name="JoinClass" component={JoinClassScreen} />
        <Stack.Screen name="JoinedClasses" component={JoinedClassesScreen} />
        <Stack.Screen name="Assignments" component={AssignmentsScreen} />
        <Stack.Screen name="Assignment" component={AssignmentScreen} options={TASK_OPTIONS} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="Topic" component={TopicScreen} />
        <Stack.Screen name="Quiz" component={QuizScreen} options={TASK_OPTIONS} />
        <Stack.Screen name="Retry" component={RetryScreen} options={TASK_OPTIONS} />
        <Stack.Screen name="Downloads" component={DownloadsScreen} />
        <Stack.Screen name="ParentLink" component={ParentLinkScreen} />
        {renderAccountScreens()}
      </Stack.Navigator>
      <JoinLinkHandler />
      <ReminderScheduler />
    </ProgressGate>
  );
}
