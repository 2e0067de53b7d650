import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Card } from '@/Components/Common/Card';
import { Icon } from '@/Components/Common/Icon';
import { PressableArea } from '@/Components/Common/PressableArea';
import { Column, Row } from '@/Components/Common/Stack';
import { RADII, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';
import { formatCount } from '@/utils/formatText';
import { getRowLabel, listCellFollowUps } from '@/utils/heatGrid';

const HEAT_LEVELS = [
  { background: 'primaryTint', foreground: 'text' },
  { background: 'heatMedium', foreground: 'text' },
  { background: 'primary', foreground: 'buttonText' },
  { background: 'heatHighest', foreground: 'buttonText' },
];
/** Keeps the first few answers, when every count is 1 or 2, from taking the darkest colour. */
const MIN_SCALE_STUDENT_COUNT = 4;
const MIN_CELL_WIDTH = 54;
const MIN_CELL_HEIGHT = 48;
const HEADING_CHARACTER_WIDTH = 6.6;
const MAX_HEADING_LINE_COUNT = 5;
const MAX_FONT_SCALE = 1.3;

function getColumnWidth({ title }, fontScale) {
  const longestWordLength = Math.max(...title.split(/[\s-]/).map((word) => word.length));
  const textWidth =
    longestWordLength * HEADING_CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  return Math.max(MIN_CELL_WIDTH, Math.ceil(textWidth));
}

function HeatCell({ cell, label, maxStudentCount, hasFollowUp, size, onPress }) {
  const colors = useColors();
  if (!cell)
    return <View style={[styles.cell, size, { backgroundColor: colors.panelBackground }]} />;
  const share = cell.studentCount / Math.max(maxStudentCount, MIN_SCALE_STUDENT_COUNT);
  const { background, foreground } = HEAT_LEVELS[Math.ceil(share * HEAT_LEVELS.length) - 1];
  return (
    <PressableArea
      aria-label={`${label}: ${formatCount(cell.studentCount, 'student')}${hasFollowUp ? ', followed up' : ''}`}
      onPress={onPress}
      style={[styles.cell, size, { backgroundColor: colors[background] }]}
    >
      <AppText
        variant="bodyBold"
        color={foreground}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        isCentered
      >
        {cell.studentCount}
      </AppText>
      {hasFollowUp && (
        <View style={styles.marker}>
          <Icon name="locate" size={13} color={foreground} />
        </View>
      )}
    </PressableArea>
  );
}

/** One block from `listGridBlocks`. The row labels stay in place while the columns scroll. */
export function HeatGrid({ block, isFirst, insights, onCellPress }) {
  const { rows, columns, cells } = block;
  const { fontScale } = useWindowDimensions();
  const [labelHeights, setLabelHeights] = useState({});
  const [widths, setWidths] = useState({ viewport: 0, content: 0 });
  const isScrollable = widths.content > widths.viewport + 1;

  function recordLabelHeight(rowId, { nativeEvent }) {
    setLabelHeights((heights) => ({ ...heights, [rowId]: nativeEvent.layout.height }));
  }

  function renderCell(row, concept) {
    const cell = cells.find(
      ({ conceptId, misconceptionId }) => conceptId === concept.id && misconceptionId === row.id,
    );
    return (
      <HeatCell
        key={String(row.id)}
        cell={cell}
        label={`${getRowLabel(row)}, ${concept.title}`}
        maxStudentCount={insights.cells[0].studentCount}
        hasFollowUp={cell && listCellFollowUps(insights.followUps, cell).length > 0}
        size={{ height: labelHeights[row.id] ?? MIN_CELL_HEIGHT }}
        onPress={() => onCellPress(cell)}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <Row gap="sm" style={styles.bottomAligned}>
        <Column gap="xs" style={styles.labels}>
          {isScrollable && (
            <Row gap="xs" aria-hidden>
              <AppText variant="smallLabel" color="primaryText" maxFontSizeMultiplier={1}>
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
              <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {getRowLabel(row)}
              </AppText>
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
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                  numberOfLines={MAX_HEADING_LINE_COUNT}
                  isCentered
                >
                  {concept.title}
                </AppText>
                {rows.map((row) => renderCell(row, concept))}
              </Column>
            ))}
          </Row>
        </ScrollView>
      </Row>
      {isFirst && (
        <AppText variant="secondary" color="textMuted">
          Students per cell. Tap one to see who.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  bottomAligned: { alignItems: 'flex-end' },
  labels: { flexGrow: 1, flexShrink: 0, flexBasis: 104 },
  label: { minHeight: MIN_CELL_HEIGHT, justifyContent: 'center', paddingVertical: 2 },
  columns: { flexGrow: 0, flexShrink: 1 },
  cell: { borderRadius: RADII.small },
  marker: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
