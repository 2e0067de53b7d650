import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useMemo } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { Icon } from '@/Components/Common/Icon';
import { IconTile } from '@/Components/Common/IconTile';
import { Column, Row } from '@/Components/Common/Stack';
import { SHEET_HANDLE_HEIGHT, useSheetProps } from '@/Components/Common/useSheetProps';
import { MathView } from '@/Components/Question/MathView';
import { hasFeedbackDrawing } from '@/Components/Question/QuestionView';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { CONTENT_COLUMN, SCREEN_PADDING, SPACING } from '@/theme/tokens';

import { OutcomeTitle } from './OutcomeTitle';
import { ReportButton } from './ReportButton';
import { useExpandedSheet } from './useExpandedSheet';
import { useIsCompactLayout } from './useIsCompactLayout';

/** A closed sheet changes only after the next question has been drawn. */
const PREPARE_DELAY_MS = 400;
/** A closed sheet is laid out for a mistake, because that opens it without being asked. */
const PLACEHOLDER_CONTENT = { misconception: { label: '' } };
const MAX_HEIGHT_SHARE = 0.7;
/** Leaves room above the sheet for a widget's drawing of the correct answer. */
const MAX_HEIGHT_SHARE_BELOW_DRAWING = 0.55;

/** The sheet's share of the safe area grows with the font scale, up to all of it. */
function useMaxContentHeight(question) {
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const share = hasFeedbackDrawing(question) ? MAX_HEIGHT_SHARE_BELOW_DRAWING : MAX_HEIGHT_SHARE;
  const scaledShare = Math.min(share * Math.max(fontScale, 1), 1);
  const safeHeight = height - insets.top - insets.bottom;
  return Math.floor(safeHeight * scaledShare) - SHEET_HANDLE_HEIGHT + insets.bottom;
}

function SheetHeading({ misconception, caption }) {
  const isLargeText = useIsLargeText();
  const tone = misconception ? 'danger' : 'success';
  return (
    <Row accessible>
      {!isLargeText && <IconTile icon="bulb" tone={tone} />}
      <Column isFlexible>
        <AppText variant="caption" color={tone}>
          {caption ?? (misconception ? 'What went wrong' : 'You got it')}
        </AppText>
        <OutcomeTitle role="heading">{misconception?.label ?? 'How it works'}</OutcomeTitle>
      </Column>
    </Row>
  );
}

/** In a compact layout the actions share one row, which leaves the height to the explanation. */
function SheetActions({ questionId, isMistake, isOpen, onContinue }) {
  const isCompact = useIsCompactLayout();
  return (
    <Row
      gap={isCompact ? 'sm' : null}
      wraps
      style={[styles.actions, !isCompact && styles.stackedActions]}
    >
      {isMistake && !isCompact && (
        <Row gap="sm" style={styles.flexible}>
          <Icon name="book" size={16} />
          <AppText variant="secondary" color="textMuted" style={styles.flexible}>
            Saved to your mistake book
          </AppText>
        </Row>
      )}
      <ReportButton
        key={questionId}
        questionId={questionId}
        isIconOnly={isCompact}
        isDisabled={!isOpen}
      />
      <View style={isCompact ? styles.flexible : styles.fullWidth}>
        <Button label="Continue" disabled={!isOpen} onPress={onContinue} />
      </View>
    </Row>
  );
}

/**
 * Explains the answer to `question`. While closed, it waits off screen, expanded and with the
 * solution laid out, so that it is readable in the frame in which it opens.
 * @param {{ misconception: object | null, caption?: string } | null} props.content null closes it
 * @param {(height: number) => void} [props.onHeightChange] of the open sheet, above the safe area
 */
export function ExplanationSheet({ question, content, onDismiss, onContinue, onHeightChange }) {
  const insets = useSafeAreaInsets();
  const isOpen = content !== null;
  const currentProps = useMemo(() => ({ question, content }), [question, content]);
  const delayedProps = useDebouncedValue(currentProps, PREPARE_DELAY_MS);
  const shownProps = isOpen ? currentProps : delayedProps;
  const { misconception, caption } = shownProps.content ?? PLACEHOLDER_CONTENT;
  const sheetProps = useSheetProps(misconception ? 'danger' : 'success');
  const maxHeight = useMaxContentHeight(shownProps.question);

  useAndroidBack(isOpen, onDismiss);
  const expansionProps = useExpandedSheet(() => isOpen && onDismiss());
  useEffect(() => {
    if (content?.misconception)
      AccessibilityInfo.announceForAccessibility(content.misconception.label);
  }, [content]);

  return (
    <BottomSheet
      {...expansionProps}
      {...sheetProps}
      containerStyle={!isOpen && styles.offScreen}
      topInset={insets.top}
      enableContentPanningGesture={false}
    >
      <BottomSheetView>
        <View
          // Fabric would flatten the open view, which then receives no escape gesture.
          collapsable={false}
          aria-hidden={!isOpen}
          onAccessibilityEscape={onDismiss}
          onLayout={({ nativeEvent }) =>
            onHeightChange?.(nativeEvent.layout.height + SHEET_HANDLE_HEIGHT - insets.bottom)
          }
          style={[styles.content, { maxHeight, paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <SheetHeading misconception={misconception} caption={caption} />
          <MathView
            label="Explanation"
            isShrinkable
            scrollKey={shownProps.question.id}
            explanation={misconception?.explanation}
            solution={shownProps.question.solution}
          />
          <SheetActions
            questionId={shownProps.question.id}
            isMistake={Boolean(misconception)}
            isOpen={isOpen}
            onContinue={onContinue}
          />
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // It would otherwise show during a horizontal screen transition.
  offScreen: { opacity: 0, transform: [{ translateX: '-100%' }] },
  content: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
  actions: { justifyContent: 'flex-end' },
  stackedActions: { marginTop: -SPACING.sm },
  flexible: { flex: 1 },
  fullWidth: { width: '100%' },
});
