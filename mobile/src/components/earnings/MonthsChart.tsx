import type { Earnings } from '@saleta/core/contracts/earnings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/use-words';
import { Card } from '../ui/Card';
import { Hint, Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

const HEIGHT = 120;
const PARTS = [
  ['upcoming', 'bg-glow opacity-40'],
  ['earned', 'bg-glow'],
] as const;

export function MonthsChart({
  report,
  onMonth,
}: {
  report: Earnings;
  onMonth: (month: string) => void;
}): ReactNode {
  const { t, f } = useWords();
  const top = Math.max(...report.months.map(({ earned, upcoming }) => earned + upcoming));
  return (
    <Card className="gap-2 p-3">
      <View className="flex-row items-center gap-3 px-1">
        <Hint variant="caption" className="flex-1">
          {top > 0 && f.price(top)}
        </Hint>
        {[...PARTS].reverse().map(([part, fill]) => (
          <View key={part} className="flex-row items-center gap-1">
            <View className={`h-2.5 w-2.5 rounded-sm ${fill}`} />
            <Hint variant="caption">{t(`earnings.figure.${part}`)}</Hint>
          </View>
        ))}
      </View>
      <View className="flex-row border-t border-line">
        {report.months.map((bar) => {
          const chosen = bar.month === report.month;
          return (
            <Touch
              key={bar.month}
              aria-label={`${f.month(bar.month)}: ${f.money(bar.earned + bar.upcoming)}`}
              onPress={() => onMonth(bar.month)}
              className={`flex-1 gap-1 rounded-b-lg pb-1 ${chosen ? 'bg-accent-soft' : 'bg-card'}`}
            >
              <View className="mx-[15%] justify-end" style={{ height: HEIGHT }}>
                <View className="overflow-hidden rounded-t-md">
                  {PARTS.map(([part, fill]) => (
                    <View
                      key={part}
                      className={fill}
                      style={{ height: (bar[part] / (top || 1)) * (HEIGHT - 2) }}
                    />
                  ))}
                </View>
                <View className="h-0.5 bg-line" />
              </View>
              <Text
                variant="tag"
                color={chosen ? 'accent' : 'muted'}
                maxFontSizeMultiplier={1.2}
                className="text-center"
              >
                {f.month(bar.month, 'monthShort').charAt(0)}
              </Text>
            </Touch>
          );
        })}
      </View>
    </Card>
  );
}
