import { StyleSheet } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';

/**
 * The standard list item: a tile, lines of text, and `trailing` (a chevron when pressable).
 * With large text it has no tile, and a wide `trailing` wraps below the lines.
 */
export function ListCard({
  icon,
  symbol,
  tone,
  leading,
  caption,
  title,
  subtitle,
  footer,
  trailing,
  children,
  ...props
}) {
  const isLargeText = useIsLargeText();
  const tile = !isLargeText && <IconTile icon={icon} symbol={symbol} tone={tone} />;
  return (
    <Card style={styles.card} {...props}>
      <Row wraps={isLargeText}>
        {icon || symbol ? tile : leading}
        <Column style={[styles.text, isLargeText && styles.wideText]}>
          {Boolean(caption) && (
            <AppText variant="caption" color="textMuted">
              {caption}
            </AppText>
          )}
          <AppText variant="subheading">{title}</AppText>
          {children}
          {Boolean(subtitle) && (
            <AppText variant="secondary" color="textMuted">
              {subtitle}
            </AppText>
          )}
          {footer}
        </Column>
        {trailing === undefined && props.onPress ? <Icon name="chevron-forward" /> : trailing}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 2 },
  wideText: { flexBasis: '70%' },
});
