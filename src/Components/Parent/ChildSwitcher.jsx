import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { IconButton } from '@/Components/Common/IconButton';
import { PressableArea } from '@/Components/Common/PressableArea';
import { Row } from '@/Components/Common/Stack';
import { RADII, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

function ChildTab({ name, isSelected, onPress }) {
  const colors = useColors();
  return (
    <PressableArea role="tab" aria-selected={isSelected} onPress={onPress}>
      <Row
        style={[styles.pill, { backgroundColor: colors[isSelected ? 'primary' : 'progressTrack'] }]}
      >
        <AppText variant="label" color={isSelected ? 'buttonText' : 'text'} numberOfLines={1}>
          {name}
        </AppText>
      </Row>
    </PressableArea>
  );
}

export function ChildSwitcher({ linkedChildren, selectedId, onSelect, onAdd, onOpenProfile }) {
  return (
    <Row gap="xs">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row gap="sm" role="tablist">
          {linkedChildren.map(({ id, displayName }) => (
            <ChildTab
              key={id}
              name={displayName}
              isSelected={id === selectedId}
              onPress={() => onSelect(id)}
            />
          ))}
        </Row>
      </ScrollView>
      <IconButton icon="person-add-outline" label="Add a child" onPress={onAdd} />
      <IconButton icon="person-circle-outline" size={30} label="Profile" onPress={onOpenProfile} />
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: 140,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
