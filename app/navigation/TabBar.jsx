import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Icon } from '@/Components/Common/Icon';
import { PressableArea } from '@/Components/Common/PressableArea';
import { BORDER_WIDTH, CONTENT_COLUMN, RADII, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

/** A tab's label is its route name, and its `icon` option names a filled Ionicon. */
function TabBar({ state, descriptors, navigation, insets }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.cardBackground,
          borderColor: colors.border,
          paddingBottom: Math.max(insets.bottom, SPACING.sm),
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const { icon } = descriptors[key].options;
          const color = isSelected ? 'primaryText' : 'textMuted';
          return (
            <PressableArea
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.pill,
                  { backgroundColor: isSelected ? colors.primaryTint : colors.cardBackground },
                ]}
              >
                <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
              </View>
              <AppText
                variant="smallLabel"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {name}
              </AppText>
            </PressableArea>
          );
        })}
      </View>
    </View>
  );
}

export const renderTabBar = (props) => <TabBar {...props} />;

const styles = StyleSheet.create({
  bar: { borderTopWidth: BORDER_WIDTH, paddingTop: SPACING.sm },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row', paddingHorizontal: SPACING.xs },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2 },
  pill: {
    width: 54,
    height: 30,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
