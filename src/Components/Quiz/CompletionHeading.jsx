import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Illustration } from '@/Components/Common/Illustration';
import { Column } from '@/Components/Common/Stack';
import { SPACING } from '@/theme/tokens';

import { useIsCompactLayout } from './useIsCompactLayout';

/** In a compact layout it omits the illustration, which would push the text behind the footer. */
export function CompletionHeading({ illustration, title, message, fillsScreen }) {
  const isCompact = useIsCompactLayout();
  return (
    <Column gap="lg" isCentered style={fillsScreen ? styles.centered : styles.leading}>
      {!isCompact && <Illustration name={illustration} />}
      <Column gap="xs">
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  leading: { paddingTop: SPACING.xxxl, paddingBottom: SPACING.md },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
