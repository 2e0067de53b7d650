import { ExportDataCard } from '@/Components/Account/ExportDataCard';
import { MasteryFigures } from '@/Components/Account/MasteryFigures';
import { ProfileSummary } from '@/Components/Account/ProfileSummary';
import { SignOutButton } from '@/Components/Account/SignOutButton';
import { Button } from '@/Components/Common/Button';
import { IconButton } from '@/Components/Common/IconButton';
import { ListCard } from '@/Components/Common/ListCard';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { SectionHeader } from '@/Components/Common/SectionHeader';
import { PlanCard } from '@/Components/Plans/PlanCard';
import { ClassSettings } from '@/Components/StudentWork/ClassSettings';
import { useAccount } from '@/hooks/useAccount';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useCurrentUser } from '@/hooks/useSession';

export function ProfileScreen({ navigation }) {
  const user = useCurrentUser();
  const { refresh } = useAccount();
  const isLargeText = useIsLargeText();
  const isStudent = user.role === 'student';
  const isPushed = navigation.getState().type === 'stack' && navigation.canGoBack();

  const editProps = {
    label: 'Edit profile',
    icon: 'pencil',
    onPress: () => navigation.navigate('EditProfile'),
  };
  const header = (
    <ScreenHeader
      title="Profile"
      onBack={isPushed ? navigation.goBack : undefined}
      action={
        isLargeText ? (
          <IconButton {...editProps} color="primaryText" />
        ) : (
          <Button {...editProps} variant="link" />
        )
      }
    />
  );

  return (
    <Screen header={header} onRefresh={refresh}>
      <ProfileSummary user={user} />
      {isStudent && <MasteryFigures />}
      {user.role !== 'parent' && <PlanCard onPress={() => navigation.navigate('ManagePlan')} />}

      {isStudent && (
        <>
          <SectionHeader title="Learning" />
          <ClassSettings />
          <ListCard
            icon="heart"
            tone="primary"
            title="Parent link code"
            subtitle="Let a parent follow your progress"
            onPress={() => navigation.navigate('ParentLink')}
          />
          <ListCard
            icon="cloud-download"
            tone="info"
            title="Downloads"
            subtitle="Chapters that work offline"
            onPress={() => navigation.navigate('Downloads')}
          />
        </>
      )}

      <SectionHeader title="Account" />
      <ListCard
        icon="lock-closed"
        tone="success"
        title={user.hasPassword ? 'Change password' : 'Set a password'}
        subtitle="Signs out your other devices"
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <ExportDataCard />
      <ListCard
        icon="trash"
        tone="danger"
        title="Delete account"
        subtitle="Removes your data for good"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <SignOutButton />
    </Screen>
  );
}
