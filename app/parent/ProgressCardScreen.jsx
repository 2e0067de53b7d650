import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { Notice } from '@/Components/Common/Notice';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { ProgressCard } from '@/Components/Parent/ProgressCard';
import { useShareView } from '@/hooks/useShareView';
import { MAX_CONTENT_WIDTH, RADII, SCREEN_PADDING } from '@/theme/tokens';
import { getErrorMessage } from '@/utils/getErrorMessage';

export function ProgressCardScreen({ navigation, route }) {
  const cardRef = useRef(null);
  const shareCard = useShareView(cardRef);
  const cardWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SCREEN_PADDING;
  return (
    <Screen
      header={<ScreenHeader title="Progress card" onClose={navigation.goBack} />}
      footer={
        <>
          <Notice tone="danger">{shareCard.error && getErrorMessage(shareCard.error)}</Notice>
          <Button
            label="Share"
            icon="share-outline"
            isLoading={shareCard.isPending}
            onPress={() => shareCard.mutate()}
          />
        </>
      }
    >
      <View style={styles.frame}>
        <ProgressCard ref={cardRef} content={route.params.content} width={cardWidth} />
      </View>
      <AppText variant="secondary" color="textMuted" isCentered>
        It shows a display name and achievements, never a school or mistakes.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: RADII.sheet, overflow: 'hidden' },
});
