import { StyleSheet } from 'react-native';

import { IconButton } from '@/Components/Common/IconButton';
import { Column, Row } from '@/Components/Common/Stack';

function PagerButton(props) {
  return <IconButton size={28} color="primaryText" style={styles.button} {...props} />;
}

export function PreviousQuestionButton({ index, onIndexChange }) {
  return (
    <PagerButton
      icon="chevron-back"
      label="Previous question"
      disabled={index === 0}
      onPress={() => onIndexChange(index - 1)}
    />
  );
}

/** Previous and next buttons on either side of its child. */
export function QuestionPager({ index, count, onIndexChange, children }) {
  return (
    <Row gap="xs">
      <PreviousQuestionButton index={index} onIndexChange={onIndexChange} />
      <Column isFlexible>{children}</Column>
      <PagerButton
        icon="chevron-forward"
        label="Next question"
        disabled={index === count - 1}
        onPress={() => onIndexChange(index + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch' },
});
