import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUnreadCount } from '../../hooks/threads';
import { useWords } from '../../i18n/use-words';
import { usePreferences } from '../../stores/preferences';
import { SHADOWS, TAB_BAR_HEIGHT } from '../../theme/tokens';
import { CreateButton } from '../hosting/CreateButton';
import { Count } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import {
  CalendarDays,
  Heart,
  LayoutDashboard,
  MessageCircle,
  Search,
  UserRound,
} from '../ui/icons';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

const ICONS = {
  index: Search,
  favorites: Heart,
  bookings: CalendarDays,
  inbox: MessageCircle,
  account: UserRound,
  dashboard: LayoutDashboard,
  calendar: CalendarDays,
};

const TABS = {
  guest: ['index', 'favorites', 'bookings', 'inbox', 'account'],
  host: ['dashboard', 'calendar', 'create', 'inbox', 'account'],
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useWords();
  const mode = usePreferences((preferences) => preferences.mode);
  const unread = useUnreadCount();
  const current = state.routes[state.index]?.name;
  return (
    <View
      role="navigation"
      className="absolute inset-x-3 flex-row items-center rounded-full border border-line bg-card px-2"
      style={{ ...SHADOWS.floating, height: TAB_BAR_HEIGHT, bottom: insets.bottom + 10 }}
    >
      {TABS[mode].map((name) => {
        if (name === 'create') return <CreateButton key={name} />;
        const color = name === current ? 'accent' : 'muted';
        return (
          <Touch
            key={name}
            role="link"
            aria-current={name === current ? 'page' : undefined}
            accessibilityState={{ selected: name === current }}
            onPress={() => navigation.navigate(name)}
            className="h-full flex-1 items-center justify-center gap-0.5"
          >
            <Icon of={ICONS[name]} color={color} size={22} />
            <Text variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {t(`tabs.${name === 'account' && mode === 'guest' ? 'profile' : name}`)}
            </Text>
            {name === 'inbox' && (
              <View className="absolute left-1/2 top-1 ml-1">
                <Count value={unread} />
              </View>
            )}
          </Touch>
        );
      })}
    </View>
  );
}
