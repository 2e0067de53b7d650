import { AppText } from '@/Components/Common/AppText';
import { Avatar } from '@/Components/Common/Avatar';
import { ListCard } from '@/Components/Common/ListCard';
import { QueryState } from '@/Components/Common/LoadState';
import { OfflineNotice } from '@/Components/Common/OfflineNotice';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { SectionHeader } from '@/Components/Common/SectionHeader';
import { LinkCodeCard } from '@/Components/Parent/LinkCodeCard';
import { UnlinkButton } from '@/Components/Parent/UnlinkButton';
import { useAccount } from '@/hooks/useAccount';
import { useParentLinks, useUnlinkParent } from '@/hooks/useParentLinks';
import { formatRelativeDay } from '@/utils/formatDates';

function LinkedParent({ parent }) {
  const { getNow } = useAccount();
  const unlinkParent = useUnlinkParent();
  return (
    <ListCard
      leading={<Avatar name={parent.displayName} />}
      title={parent.displayName}
      subtitle={`Linked ${formatRelativeDay(parent.linkedAt, getNow())}`}
      trailing={
        <UnlinkButton
          linkedUser={parent}
          label="Unlink"
          message="They will stop seeing your progress. You can link again with a new code."
          unlink={unlinkParent}
        />
      }
    />
  );
}

export function ParentLinkScreen({ navigation }) {
  const query = useParentLinks();
  return (
    <Screen
      header={<ScreenHeader title="Parent link code" onBack={navigation.goBack} />}
      onRefresh={query.refetch}
    >
      <OfflineNotice query={query} />
      <QueryState query={query}>
        {({ activeCode, parents }) => (
          <>
            <AppText color="textMuted">
              A linked parent sees your levels, minutes, open mistakes and class work with its
              scores. They can’t change anything.
            </AppText>
            <LinkCodeCard activeCode={activeCode} />
            <SectionHeader title="Linked parents" />
            {parents.length === 0 && <AppText color="textMuted">No one is linked yet.</AppText>}
            {parents.map((parent) => (
              <LinkedParent key={parent.id} parent={parent} />
            ))}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
