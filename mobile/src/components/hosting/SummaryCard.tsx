import type { Dashboard } from '@saleta/core/contracts/hosting';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/use-words';
import { SHADOWS } from '../../theme/tokens';
import { Gradient } from '../ui/Gradient';
import { Icon } from '../ui/Icon';
import { ChevronRight } from '../ui/icons';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

export function SummaryCard({
  date,
  earned,
  upcoming,
  occupancy,
  onPress,
}: Dashboard & { onPress: () => void }): ReactNode {
  const { t, f } = useWords();
  const figures = [
    [t('earnings.figure.upcoming'), f.money(upcoming)],
    [t('earnings.occupancy'), f.percent(occupancy)],
  ];
  return (
    <Touch
      role="link"
      onPress={onPress}
      className="gap-4 rounded-card bg-brand p-5"
      style={SHADOWS.glow}
    >
      <Gradient radius={20} />
      <View className="flex-row items-center">
        <View className="flex-1 gap-1">
          <Text variant="label" color="white">
            {t('dashboard.earnedIn', { month: f.dateInline(date, 'month') })}
          </Text>
          <Text variant="display" color="white">
            {f.money(earned)}
          </Text>
        </View>
        <Icon of={ChevronRight} color="white" />
      </View>
      <View className="h-px bg-white opacity-25" />
      <View className="flex-row">
        {figures.map(([label, value]) => (
          <View key={label} className="flex-auto">
            <Text variant="caption" color="white">
              {label}
            </Text>
            <Text variant="title" color="white">
              {value}
            </Text>
          </View>
        ))}
      </View>
    </Touch>
  );
}
