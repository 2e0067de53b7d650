import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Card } from '@/Components/Common/Card';
import { Icon } from '@/Components/Common/Icon';
import { Sheet } from '@/Components/Common/Sheet';
import { Column, Row } from '@/Components/Common/Stack';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { SPACING } from '@/theme/tokens';

import { RankRow } from './RankRow';
import { formatRowName } from './rowText';

/** Names last week's top three, and opens a sheet with their points. */
export function HonourBoard({ rows }) {
  const [isOpen, setIsOpen] = useState(false);
  const isLargeText = useIsLargeText();
  if (rows.length === 0) return null;
  return (
    <>
      <Card backgroundColor="energyTint" style={styles.card} onPress={() => setIsOpen(true)}>
        <Row>
          {!isLargeText && <Icon name="ribbon" size={24} color="energyText" />}
          <Column isFlexible>
            <AppText variant="caption" color="energyText">
              Honour board
            </AppText>
            <AppText variant="label" numberOfLines={isLargeText ? 2 : 1}>
              {`Last week: ${rows.map(formatRowName).join(', ')}`}
            </AppText>
          </Column>
          <Icon name="chevron-forward" color="energyText" />
        </Row>
      </Card>
      {isOpen && (
        <Sheet title="Honour board" onClose={() => setIsOpen(false)}>
          <AppText color="textMuted">Last week’s top three. Will it be you next Monday?</AppText>
          {rows.map((row) => (
            <RankRow key={row.id} row={row} />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
});
