import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { Icon } from '@/Components/Common/Icon';
import { IconTile } from '@/Components/Common/IconTile';
import { Column, Row } from '@/Components/Common/Stack';
import { SHEET_HANDLE_HEIGHT, useSheetProps } from '@/Components/Common/useSheetProps';
import { useSheetVisibility } from '@/Components/Common/useSheetVisibility';
import { MathView } from '@/Components/Question/MathView';
import { hasFeedbackDrawing } from '@/Components/Question/QuestionView';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { CONTENT_COLUMN, MIN_TARGET_SIZE, SCREEN_PADDING, SPACING } from '@/theme/tokens';

import { ReportButton } from './ReportButton';

const MAX_TEXT_HEIGHT_SHARE = 0.42;
/** Leaves room above the sheet for a widget's drawing of the correct answer. */
const MAX_TEXT_HEIGHT_SHARE_BELOW_DRAWING = 0.28;

function SheetHeading({ misconception, caption }) {
  const tone = misconception ? 'danger' : 'success';
  return (
    <Row accessible>
      <IconTile icon="bulb" tone={tone} />
      <Column isFlexible>
        <AppText variant="caption" color={tone}>
          {caption ?? (misconception ? 'What went wrong' : 'You got it')}
        </AppText>
        <AppText variant="heading" role="heading" maxFontSizeMultiplier={1.4}>
          {misconception?.label ?? 'How it works'}
        </AppText>
      </Column>
    </Row>
  );
}

/**
 * Explains an answer. It stays mounted while closed, so that its WebView is ready for the first tap.
 * @param {{ question: object, misconception: object | null, caption?: string } | null} props.content
 *   null closes it
 * @param {string} [props.nextSolution] the solution that the sheet will show next
 * @param {(height: number) => void} [props.onHeightChange] of the open sheet, above the safe area
 */
export function ExplanationSheet({ content, nextSolution, onDismiss, onContinue, onHeightChange }) {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isOpen = content !== null;

  // The last content stays on the sheet while it slides away.
  const [shownContent, setShownContent] = useState(content);
  if (content && content !== shownContent) setShownContent(content);
  const { question, misconception } = shownContent ?? {};
  const sheetProps = useSheetProps(misconception ? 'danger' : 'success');
  const textHeightShare = hasFeedbackDrawing(question)
    ? MAX_TEXT_HEIGHT_SHARE_BELOW_DRAWING
    : MAX_TEXT_HEIGHT_SHARE;

  useAndroidBack(isOpen, onDismiss);
  const visibilityProps = useSheetVisibility(isOpen, onDismiss);
  useEffect(() => {
    if (content?.misconception)
      AccessibilityInfo.announceForAccessibility(content.misconception.label);
  }, [content]);

  return (
    <BottomSheet
      {...visibilityProps}
      {...sheetProps}
      topInset={insets.top}
      enableContentPanningGesture={false}
    >
      <BottomSheetView>
        <View
          aria-hidden={!isOpen}
          onAccessibilityEscape={onDismiss}
          onLayout={({ nativeEvent }) =>
            onHeightChange?.(nativeEvent.layout.height + SHEET_HANDLE_HEIGHT - insets.bottom)
          }
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <SheetHeading misconception={misconception} caption={shownContent?.caption} />
          <MathView
            label="Explanation"
            maxHeight={windowHeight * textHeightShare}
            preloadText={nextSolution}
            scrollKey={question?.id}
            explanation={
              question && { explanation: misconception?.explanation, solution: question.solution }
            }
          />
          <Column>
            <Row gap="sm" style={styles.note}>
              {misconception && <Icon name="book" size={16} />}
              <AppText variant="secondary" color="textMuted" style={styles.noteText}>
                {misconception && 'Saved to your mistake book'}
              </AppText>
              <ReportButton key={question?.id} questionId={question?.id} isDisabled={!isOpen} />
            </Row>
            <Button label="Continue" disabled={!isOpen} onPress={onContinue} />
          </Column>
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
  note: { minHeight: MIN_TARGET_SIZE, marginTop: -SPACING.sm },
  noteText: { flex: 1 },
});
