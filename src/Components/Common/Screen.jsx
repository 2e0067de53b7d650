import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { FlatList, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { BORDER_WIDTH, CONTENT_COLUMN, SCREEN_PADDING, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

/** Safe areas, keyboard avoidance, and a fixed `header` and `footer` around content of your own. */
export function ScreenFrame({ header, footer, hasFooterDivider, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which would otherwise be a gap above it.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.flexible, { backgroundColor: colors.background }]}
    >
      <View style={[styles.flexible, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        {header && <View style={styles.header}>{header}</View>}
        {children}
        {footer && hasFooterDivider && (
          <View style={{ height: BORDER_WIDTH, backgroundColor: colors.border }} />
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A `ScreenFrame` whose children scroll. */
export function Screen({ header, footer, onRefresh, children }) {
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <ScreenFrame header={header} footer={footer}>
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

/**
 * A `ScreenFrame` around a virtualised list, which returns to the top when `listKey` changes.
 * The other props are `FlatList`'s.
 */
export function ListScreen({ header, footer, hasFooterDivider, onRefresh, listKey, ...listProps }) {
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <ScreenFrame header={header} footer={footer} hasFooterDivider={hasFooterDivider}>
      <FlatList
        key={listKey}
        contentContainerStyle={[styles.content, !header && styles.contentWithoutHeader]}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        {...listProps}
      />
    </ScreenFrame>
  );
}

const column = { ...CONTENT_COLUMN, gap: SPACING.md, paddingHorizontal: SCREEN_PADDING };

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  header: { ...column, paddingTop: SPACING.md, paddingBottom: SPACING.md },
  content: { ...column, flexGrow: 1, paddingBottom: SPACING.xl },
  contentWithoutHeader: { paddingTop: SPACING.md },
  footer: { ...column, gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
