import { IconButton } from '@/Components/Common/IconButton';
import { QueryState } from '@/Components/Common/LoadState';
import { OfflineNotice } from '@/Components/Common/OfflineNotice';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { ChildSummary } from '@/Components/Parent/ChildSummary';
import { ChildSwitcher } from '@/Components/Parent/ChildSwitcher';
import { LinkCodeForm } from '@/Components/Parent/LinkCodeForm';
import { ShareCardButton } from '@/Components/Parent/ShareCardButton';
import { UnlinkButton } from '@/Components/Parent/UnlinkButton';
import { useAccount } from '@/hooks/useAccount';
import { useChildProgress, useChildren, useUnlinkChild } from '@/hooks/useChildren';
import { getProgressCardContent } from '@/utils/progressCardContent';

function ChildOverview({ header, child, navigation }) {
  const { refresh } = useAccount();
  const query = useChildProgress(child.id);
  const unlinkChild = useUnlinkChild();
  const openCard = () =>
    navigation.navigate('ProgressCard', { content: getProgressCardContent(query.data) });
  const openHomework = () => navigation.navigate('ChildHomework', { studentId: child.id });
  return (
    <Screen
      header={header}
      footer={query.data?.concepts.length > 0 && <ShareCardButton onPress={openCard} />}
      onRefresh={refresh}
    >
      <OfflineNotice query={query} />
      <QueryState query={query}>
        {(progress) => <ChildSummary progress={progress} onOpenHomework={openHomework} />}
      </QueryState>
      <UnlinkButton
        linkedUser={child}
        label={`Unlink ${child.displayName}`}
        message="You will stop seeing their progress. They keep everything, and can give you a new code."
        unlink={unlinkChild}
      />
    </Screen>
  );
}

export function ChildOverviewScreen({ navigation, route }) {
  const query = useChildren();
  const openProfile = () => navigation.navigate('Profile');
  const profileButton = (
    <IconButton icon="person-circle-outline" size={30} label="Profile" onPress={openProfile} />
  );

  if (!query.data) {
    return (
      <Screen header={<ScreenHeader title="Parent Mode" action={profileButton} />}>
        <QueryState query={query} />
      </Screen>
    );
  }
  if (query.data.length === 0) {
    return (
      <LinkCodeForm
        header={
          <ScreenHeader caption="Parent Mode" title="Link your child" action={profileButton} />
        }
      />
    );
  }

  const child = query.data.find(({ id }) => id === route.params?.studentId) ?? query.data[0];
  const switcher = (
    <ChildSwitcher
      linkedChildren={query.data}
      selectedId={child.id}
      onSelect={(studentId) => navigation.setParams({ studentId })}
      onAdd={() => navigation.navigate('AddChild')}
      onOpenProfile={openProfile}
    />
  );
  return <ChildOverview key={child.id} header={switcher} child={child} navigation={navigation} />;
}
