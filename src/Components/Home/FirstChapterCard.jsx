import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { Card } from '@/Components/Common/Card';
import { Column, Row } from '@/Components/Common/Stack';
import { LevelBars } from '@/Components/Progress/LevelBars';
import { useIsLargeText } from '@/hooks/useIsLargeText';

export function FirstChapterCard({ onPress }) {
  const isLargeText = useIsLargeText();
  return (
    <Card borderColor="primary">
      <Row>
        <Column isFlexible>
          <AppText variant="caption" color="primaryText">
            Welcome
          </AppText>
          <AppText variant="heading">Five levels to mastery</AppText>
        </Column>
        {!isLargeText && <LevelBars level={3} scale={1.6} />}
      </Row>
      <AppText color="textMuted">
        Get three in a row to move up a level. Get one wrong, and you’ll see exactly why.
      </AppText>
      <Button label="Start your first chapter" onPress={onPress} />
    </Card>
  );
}
