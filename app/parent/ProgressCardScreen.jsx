import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { RequestErrorNotice } from '@/Components/Common/RequestErrorNotice';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { ProgressCard } from '@/Components/Parent/ProgressCard';
import { ShareCardButton } from '@/Components/Parent/ShareCardButton';
import { useShareView } from '@/hooks/useShareView';
import { MAX_CONTENT_WIDTH, RADII, SCREEN_PADDING } from '@/theme/tokens';

/** Lets the screen slide in and the card draw before it is captured. */
const SHARE_DELAY_MS = 800;

/** Previews the card and opens the share sheet. The button opens it again, or retries. */
export function ProgressCardScreen({ navigation, route }) {
  const cardRef = useRef(null);
  const { mutate: shareCard, isIdle, isPending, error } = useShareView(cardRef);
  const cardWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SCREEN_PADDING;

  useEffect(() => {
    if (!isIdle) return undefined;
    const timer = setTimeout(() => shareCard(), SHARE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isIdle, shareCard]);

  return (
    <Screen
      header={<ScreenHeader title="Progress card" onClose={navigation.goBack} />}
      footer={
        <>
          <RequestErrorNotice error={error} />
          <ShareCardButton isLoading={isPending} onPress={() => shareCard()} />
        </>
      }
    >
      <View style={styles.frame}>
        <ProgressCard ref={cardRef} content={route.params.content} width={cardWidth} />
      </View>
      <AppText variant="secondary" color="textMuted" isCentered>
        It never shows a school or mistakes.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: RADII.sheet, overflow: 'hidden' },
});
