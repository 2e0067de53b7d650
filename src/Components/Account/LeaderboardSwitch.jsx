import { SwitchCard } from '@/Components/Common/SwitchCard';

export function LeaderboardSwitch(props) {
  return (
    <SwitchCard
      title="Show me on leaderboards"
      subtitle="Only your display name and points appear."
      {...props}
    />
  );
}
