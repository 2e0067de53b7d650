import { ProgressBar } from '@/Components/Common/ProgressBar';

export const formatHandedIn = ({ submitted, total }) => `${submitted} of ${total} handed in`;

export function CompletionBar({ completion, style }) {
  const total = Math.max(completion.total, 1);
  return (
    <ProgressBar
      style={style}
      parts={[
        { share: completion.submitted / total, color: 'success' },
        { share: completion.inProgress / total, color: 'energy' },
      ]}
    />
  );
}
