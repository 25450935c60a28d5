import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { InTabs } from '../../components/chrome/Screen';
import { SignedInOnly } from '../../components/chrome/SignedInOnly';
import { TabBar } from '../../components/chrome/TabBar';
import { useWords } from '../../i18n/use-words';

const NEED_SIGN_IN = ['favorites', 'bookings', 'inbox', 'dashboard', 'calendar'] as const;

export default function TabsLayout(): ReactNode {
  const { t } = useWords();
  return (
    <InTabs value>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={({ route, children }) => {
          const name = NEED_SIGN_IN.find((guarded) => guarded === route.name);
          return name ? (
            <SignedInOnly title={t(`tabs.${name}`)}>{children}</SignedInOnly>
          ) : (
            children
          );
        }}
      />
    </InTabs>
  );
}
