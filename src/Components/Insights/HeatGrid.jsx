import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Card } from '@/Components/Common/Card';
import { Icon } from '@/Components/Common/Icon';
import { Column, Row } from '@/Components/Common/Stack';
import { SPACING } from '@/theme/tokens';
import { findCell, getRowLabel } from '@/utils/heatGrid';

import { HeatCell } from './HeatCell';

const MIN_CELL_WIDTH = 54;
const MIN_CELL_HEIGHT = 48;
const HEADING_CHARACTER_WIDTH = 6.6;
const MAX_HEADING_LINE_COUNT = 5;
const MIN_LABEL_WIDTH = 104;

function getColumnWidth({ title }, fontScale) {
  const longestWordLength = Math.max(...title.split(/[\s-]/).map((word) => word.length));
  const textWidth = longestWordLength * HEADING_CHARACTER_WIDTH * fontScale;
  return Math.max(MIN_CELL_WIDTH, Math.ceil(textWidth));
}

/** One block from `listGridBlocks`. The row labels stay in place while the columns scroll. */
export function HeatGrid({ block, insights, onCellPress, children }) {
  const { rows, columns } = block;
  const { fontScale } = useWindowDimensions();
  const [labelHeights, setLabelHeights] = useState({});
  const [widths, setWidths] = useState({ viewport: 0, content: 0 });
  const isScrollable = widths.content > widths.viewport + 1;

  function recordLabelHeight(rowId, { nativeEvent }) {
    const { height } = nativeEvent.layout;
    if (height !== (labelHeights[rowId] ?? MIN_CELL_HEIGHT))
      setLabelHeights((heights) => ({ ...heights, [rowId]: height }));
  }

  return (
    <Card style={styles.card}>
      <Row gap="sm" style={styles.bottomAligned}>
        <Column gap="xs" style={[styles.labels, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          {isScrollable && (
            <Row gap="xs" aria-hidden>
              <AppText variant="smallLabel" color="primaryText">
                Swipe for more
              </AppText>
              <Icon name="arrow-forward" size={12} color="primaryText" />
            </Row>
          )}
          {rows.map((row) => (
            <View
              key={String(row.id)}
              style={styles.label}
              onLayout={(event) => recordLabelHeight(row.id, event)}
            >
              <AppText variant="label">{getRowLabel(row)}</AppText>
            </View>
          ))}
        </Column>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.columns}
          onLayout={({ nativeEvent: { layout } }) =>
            setWidths((current) => ({ ...current, viewport: layout.width }))
          }
          onContentSizeChange={(content) => setWidths((current) => ({ ...current, content }))}
        >
          <Row gap="xs" style={styles.bottomAligned}>
            {columns.map((concept) => (
              <Column
                key={concept.id}
                gap="xs"
                style={{ width: getColumnWidth(concept, fontScale) }}
              >
                <AppText
                  variant="smallLabel"
                  color="textMuted"
                  numberOfLines={MAX_HEADING_LINE_COUNT}
                  isCentered
                >
                  {concept.title}
                </AppText>
                {rows.map((row) => (
                  <HeatCell
                    key={String(row.id)}
                    cell={findCell(block, row, concept)}
                    concept={concept}
                    insights={insights}
                    style={{ height: labelHeights[row.id] ?? MIN_CELL_HEIGHT }}
                    onSelect={onCellPress}
                  />
                ))}
              </Column>
            ))}
          </Row>
        </ScrollView>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  bottomAligned: { alignItems: 'flex-end' },
  labels: { flexGrow: 1, flexShrink: 0 },
  label: { minHeight: MIN_CELL_HEIGHT, justifyContent: 'center', paddingVertical: 2 },
  columns: { flexGrow: 0, flexShrink: 1 },
});
