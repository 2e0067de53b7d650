import { AppText } from '@/Components/Common/AppText';
import { Card } from '@/Components/Common/Card';
import { Icon } from '@/Components/Common/Icon';
import { Column, Row } from '@/Components/Common/Stack';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatPlainText } from '@/utils/formatPlainText';

/** A list row with the start of a question's stem as native text. */
export function QuestionCard({ caption, question, children, ...props }) {
  const lineCount = useIsLargeText() ? 8 : 3;
  return (
    <Card {...props}>
      <Row gap="sm">
        <Column gap="xs" isFlexible>
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
          {question && (
            <AppText numberOfLines={lineCount}>{formatPlainText(question.stem)}</AppText>
          )}
          {children}
        </Column>
        <Icon name="chevron-forward" />
      </Row>
    </Card>
  );
}
