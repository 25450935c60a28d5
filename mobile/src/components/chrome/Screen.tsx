import { useIsFocused } from 'expo-router';
import { type ReactNode, createContext, use } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../../hooks/online';
import { useWords } from '../../i18n/use-words';
import { goBack } from '../../lib/navigation';
import { PAGE_PADDING, TAB_BAR_HEIGHT } from '../../theme/tokens';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ArrowLeft, WifiOff } from '../ui/icons';
import { Hint, Text } from '../ui/Text';
import { usePullToRefresh } from '../ui/use-pull-to-refresh';

/** True for the screens under the floating tab bar. */
export const InTabs = createContext(false);

/** The room that scrolling content leaves at its end, for the home bar and the tab bar. */
export function useBottomClearance(): number {
  return useSafeAreaInsets().bottom + (use(InTabs) ? TAB_BAR_HEIGHT + 44 : 24);
}

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** At the end of the header. */
  actions?: ReactNode;
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Its content does its own scrolling. */
  fixed?: boolean;
  onRefresh?: () => unknown;
  children: ReactNode;
}

function OfflineBanner(): ReactNode {
  const { t } = useWords();
  if (useOnline()) return null;
  return (
    <View role="alert" className="flex-row items-center justify-center gap-2 bg-ink py-1.5">
      <Icon of={WifiOff} size={16} color="page" />
      <Text variant="label" color="page">
        {t('common.offline')}
      </Text>
    </View>
  );
}

export function Screen({
  title,
  subtitle,
  actions,
  footer,
  fixed,
  onRefresh,
  children,
}: ScreenProps): ReactNode {
  const { t } = useWords();
  const insets = useSafeAreaInsets();
  const isTab = use(InTabs);
  const clearance = useBottomClearance();
  const pulling = usePullToRefresh(onRefresh);
  // In a browser a tab that is left stays in the page, where the keyboard could still reach it.
  const hidden = !useIsFocused() && isTab;

  return (
    <View
      role="main"
      className={`flex-1 bg-page ${hidden ? 'web:invisible' : ''}`}
      style={{ paddingTop: insets.top }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <OfflineBanner />
        <View
          className={`min-h-16 flex-row items-center gap-2 py-2 pr-5 ${isTab ? 'pl-5' : 'pl-2'}`}
        >
          {!isTab && <IconButton icon={ArrowLeft} label={t('common.back')} onPress={goBack} />}
          <View className="flex-1">
            <Text
              variant={isTab ? 'display' : 'title'}
              role="heading"
              aria-level={1}
              numberOfLines={1}
            >
              {title}
            </Text>
            {subtitle !== undefined && <Hint numberOfLines={1}>{subtitle}</Hint>}
          </View>
          {actions}
        </View>
        {fixed ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            refreshControl={onRefresh && <RefreshControl {...pulling} />}
            contentContainerStyle={{
              gap: 16,
              paddingHorizontal: PAGE_PADDING,
              paddingTop: 4,
              paddingBottom: footer ? 24 : clearance,
            }}
          >
            {children}
          </ScrollView>
        )}
        {footer && (
          <View
            className="gap-2 border-t border-line bg-card px-5 pt-3"
            style={{ paddingBottom: insets.bottom + 12 }}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
