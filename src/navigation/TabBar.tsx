import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TabName } from '../features/routing/pages';
import { t, type TextKey } from '../i18n/text';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TABS: Record<TabName, { icon: IconName; title: TextKey }> = {
  Chart: { icon: 'map', title: 'tabs.chart' },
  Routes: { icon: 'route', title: 'tabs.routes' },
  Offline: { icon: 'download', title: 'tabs.offline' },
  More: { icon: 'menu', title: 'tabs.more' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colours } = useTheme();
  const safeArea = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View
      role="tablist"
      style={[styles.bar, safeArea, { backgroundColor: colours.card, borderColor: colours.outline }]}
    >
      {state.routes.map(({ name }, index) => {
        const { icon, title } = TABS[name as TabName];
        const selected = index === state.index;
        const colour = selected ? 'accent' : 'quietText';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            label={t(title)}
            testID={`tab.${name.toLowerCase()}`}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, { borderColor: selected ? colours.accent : colours.card }]}
          >
            <Icon name={icon} colour={colour} />
            <Text kind="tab" colour={colour} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(title)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', borderTopWidth: 3, paddingVertical: 4 },
});
