import { ListScreen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { ChapterCard } from '@/Components/Practice/ChapterCard';
import { useStartPractice } from '@/Components/Practice/useStartPractice';
import { EnergyBadge } from '@/Components/Progress/EnergyMeter';
import { SyncNotice } from '@/Components/Progress/SyncNotice';
import { useAccount } from '@/hooks/useAccount';
import { useStudentConcepts } from '@/hooks/useConcepts';
import { listChapters } from '@/utils/conceptSummaries';

export function TopicScreen({ navigation, route }) {
  const { topic } = route.params;
  const { refresh } = useAccount();
  const { data: concepts = [] } = useStudentConcepts();
  const { startPractice, energySheet } = useStartPractice();
  return (
    <ListScreen
      header={
        <>
          <ScreenHeader title={topic} onBack={navigation.goBack} action={<EnergyBadge />} />
          <SyncNotice />
          {energySheet}
        </>
      }
      data={listChapters(concepts.filter((concept) => concept.topic === topic))}
      initialNumToRender={4}
      renderItem={({ item }) => <ChapterCard chapter={item} onConceptPress={startPractice} />}
      onRefresh={refresh}
    />
  );
}
