import { EmptyState } from '@/Components/Common/EmptyState';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';

export function LeaderboardScreen({ navigation }) {
  return (
    <Screen header={<ScreenHeader title="Leaderboard" />}>
      <EmptyState
        title="Earn points this week"
        message="Every level you climb is worth 10 points."
        actionLabel="Go to Practice"
        onAction={() => navigation.navigate('Practice')}
      />
    </Screen>
  );
}
