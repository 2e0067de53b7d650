import { StyleSheet } from 'react-native';

import { IconButton } from '@/Components/Common/IconButton';
import { Column, Row } from '@/Components/Common/Stack';

/** Previous and next buttons on either side of its child. */
export function QuestionPager({ index, count, onIndexChange, children }) {
  const renderButton = (icon, label, newIndex) => (
    <IconButton
      icon={icon}
      label={label}
      size={28}
      color="primaryText"
      disabled={newIndex < 0 || newIndex >= count}
      onPress={() => onIndexChange(newIndex)}
      style={styles.button}
    />
  );
  return (
    <Row gap="sm">
      {renderButton('chevron-back', 'Previous question', index - 1)}
      <Column isFlexible>{children}</Column>
      {renderButton('chevron-forward', 'Next question', index + 1)}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch' },
});
