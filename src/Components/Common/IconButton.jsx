import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { PressableArea } from './PressableArea';

export function IconButton({ icon, label, color, size = 24, style, ...props }) {
  return (
    <PressableArea aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} color={color} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
