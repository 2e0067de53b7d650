import { AppText } from '@/Components/Common/AppText';
import { QueryState } from '@/Components/Common/LoadState';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { FirstChapterCard } from '@/Components/Home/FirstChapterCard';
import { KeepGoingCard } from '@/Components/Home/KeepGoingCard';
import { RankingCard } from '@/Components/Home/RankingCard';
import { useStartPractice } from '@/Components/Practice/useStartPractice';
import { EnergyMeter } from '@/Components/Progress/EnergyMeter';
import { SyncNotice } from '@/Components/Progress/SyncNotice';
import { InAppReminder } from '@/Components/Reminders/InAppReminder';
import { DueSoonSection } from '@/Components/StudentWork/DueSoonSection';
import { CURRICULUM_NAMES } from '@/constants/curricula';
import { useAccount } from '@/hooks/useAccount';
import { useStudentConcepts } from '@/hooks/useConcepts';
import { useCurrentUser } from '@/hooks/useSession';
import { findLastChapter } from '@/utils/conceptSummaries';

export function HomeScreen({ navigation }) {
  const user = useCurrentUser();
  const { refresh } = useAccount();
  const conceptsQuery = useStudentConcepts();
  const { startPractice, energySheet } = useStartPractice();

  function renderChapterCard(concepts) {
    const chapter = findLastChapter(concepts);
    if (!chapter) return <FirstChapterCard onPress={() => navigation.navigate('Practice')} />;
    return <KeepGoingCard chapter={chapter} onConceptPress={startPractice} />;
  }

  const greeting = (
    <>
      Hello,{' '}
      <AppText variant="title" color="primary">
        {user.displayName}
      </AppText>
    </>
  );
  return (
    <Screen
      header={
        <ScreenHeader
          caption={CURRICULUM_NAMES[user.curriculum]}
          title={greeting}
          action={<EnergyMeter />}
        />
      }
      onRefresh={refresh}
    >
      <SyncNotice />
      <InAppReminder />
      <QueryState query={conceptsQuery}>{renderChapterCard}</QueryState>
      <RankingCard onPress={() => navigation.navigate('Leaderboard', { scope: 'school' })} />
      <DueSoonSection />
      {energySheet}
    </Screen>
  );
}
