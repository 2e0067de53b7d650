import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Card } from '@/Components/Common/Card';
import { Column, Row } from '@/Components/Common/Stack';
import { SPACING } from '@/theme/tokens';
import { findCell, getRowLabel } from '@/utils/heatGrid';

import { HeatCell } from './HeatCell';

/** A `HeatGrid` for large text: each row's non-empty cells are listed below its label. */
export function HeatList({ block, insights, onCellPress, children }) {
  function renderCell(row, concept) {
    const cell = findCell(block, row, concept);
    if (!cell) return null;
    return (
      <Row key={concept.id}>
        <HeatCell
          cell={cell}
          concept={concept}
          insights={insights}
          style={styles.cell}
          onSelect={onCellPress}
        />
        <Column isFlexible aria-hidden>
          <AppText variant="secondary" color="textMuted">
            {concept.title}
          </AppText>
        </Column>
      </Row>
    );
  }

  return (
    <Card>
      {block.rows.map((row) => (
        <Column key={String(row.id)} gap="xs">
          <AppText variant="label">{getRowLabel(row)}</AppText>
          {block.columns.map((concept) => renderCell(row, concept))}
        </Column>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { minWidth: 72, padding: SPACING.sm },
});
