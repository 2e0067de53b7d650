import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';

/** The standard list item: a tile, up to three lines, and `trailing` (a chevron when pressable). */
export function ListCard({
  icon,
  symbol,
  tone,
  leading,
  caption,
  title,
  subtitle,
  trailing,
  children,
  ...props
}) {
  return (
    <Card style={styles.card} {...props}>
      <Row>
        {icon || symbol ? <IconTile icon={icon} symbol={symbol} tone={tone} /> : leading}
        <Column isFlexible style={styles.text}>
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
        </Column>
        {trailing === undefined && props.onPress ? <Icon name="chevron-forward" /> : trailing}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  text: { gap: 2 },
});
