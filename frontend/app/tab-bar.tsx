import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useStores } from '@/context/runtime';
import { createStylesHook } from '@/context/theme';
import { t } from '@/locales/i18n';
import { applyOpacity } from '@/styles/palettes';
import { FONTS, SCREEN_MARGIN } from '@/styles/tokens';

import type { TabRoutes } from './stack';

const TAB_ICONS = {
  Month: 'calendar',
  Practices: 'flame',
  Calendars: 'albums',
  Settings: 'settings',
} as const;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { view } = useStores();

  function renderTab(name: keyof TabRoutes): ReactNode {
    const isSelected = state.routes[state.index].name === name;
    const label = t(`app.tabs.${name}`);
    const selectTab = (): void => {
      if (isSelected && name === 'Month') view.getState().setMode('month');
      navigation.navigate(name);
    };
    return (
      <Touchable
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={selectTab}
        style={styles.tab}
      >
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={22}
          color="onPrimary"
        />
        <AppText
          variant="caption"
          color="onPrimary"
          maxFontSizeMultiplier={1.1}
          style={isSelected && styles.selectedLabel}
        >
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.bar, { marginBottom: Math.max(insets.bottom, 12) }]}>
      <View role="tablist" style={styles.tabGroup}>
        {renderTab('Month')}
        {renderTab('Practices')}
      </View>
      <Touchable
        aria-label={t('app.addEvent')}
        onPress={() => navigation.navigate('EventEditor', { date: view.getState().selectedDate })}
        style={styles.addButton}
      >
        <Icon name="add" size={24} color="onAccent" />
      </Touchable>
      <View role="tablist" style={styles.tabGroup}>
        {renderTab('Calendars')}
        {renderTab('Settings')}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    height: 64,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 8,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 6,
    borderRadius: 32,
    backgroundColor: palette.primary,
    boxShadow: `0 6px 16px ${applyOpacity(palette.shadow, 0.2)}`,
  },
  tabGroup: { flex: 1, flexDirection: 'row', alignSelf: 'stretch' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  selectedLabel: { fontFamily: FONTS.bold },
  addButton: {
    width: 46,
    height: 46,
    marginHorizontal: 4,
    borderRadius: 23,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.accent,
  },
}));
