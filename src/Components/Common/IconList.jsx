import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';

/** Lines of text, each marked with the same `icon` in the palette colour `color`. */
export function IconList({ icon, color, items }) {
  return (
    <Column gap="sm">
      {items.map((item) => (
        <Row key={item}>
          <Icon name={icon} color={color} />
          <Column isFlexible>
            <AppText>{item}</AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
