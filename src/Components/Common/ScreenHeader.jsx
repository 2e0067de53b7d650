import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

/** The header does not scroll, so its height is taken from the content. */
const MAX_HEADER_FONT_SCALE = 1.4;

/** A tab's large title, or a compact one beside a Back (`onBack`) or Close (`onClose`) button. */
export function ScreenHeader({ title, caption, onBack, onClose, action, children }) {
  const isCompact = Boolean(onBack ?? onClose);
  return (
    <Row gap="sm" style={styles.header}>
      {onBack && (
        <IconButton icon="arrow-back" label="Back" onPress={onBack} style={styles.leading} />
      )}
      {onClose && (
        <IconButton icon="close" label="Close" size={28} onPress={onClose} style={styles.leading} />
      )}
      <Column isFlexible>
        {Boolean(caption) && (
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {caption}
          </AppText>
        )}
        {Boolean(title) && (
          <AppText
            variant={isCompact ? (children ? 'subheading' : 'heading') : 'title'}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
        {children}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE },
  leading: { marginLeft: -SPACING.md, marginRight: -SPACING.xs },
});
