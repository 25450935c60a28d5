import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Ordering } from '../../hooks/order';
import { useWords } from '../../i18n/use-words';
import { IconButton } from '../ui/Button';
import { Group } from '../ui/Card';
import { FileText } from '../ui/icons';
import { Unloaded } from '../ui/Loaded';
import { Checkbox } from '../ui/Toggle';

export const openLegalText = (kind: string, version: string): void =>
  router.push({ pathname: `/legal/${kind}`, params: { version } });

export function LegalChecks({
  order: { legal, isAccepted, toggleAccepted },
}: {
  order: Ordering;
}): ReactNode {
  const { t } = useWords();
  const missing = legal.find(({ data }) => !data);
  if (missing) return <Unloaded query={missing} rows={1} height={120} />;
  return (
    <Group>
      {legal
        .flatMap(({ data }) => data ?? [])
        .map((doc) => (
          <View key={doc.kind} className="flex-row items-center gap-2 py-1">
            <View className="flex-1">
              <Checkbox
                label={t(`review.accept.${doc.kind}`)}
                detail={t('legal.version', { version: doc.version })}
                value={isAccepted(doc)}
                onChange={() => toggleAccepted(doc)}
              />
            </View>
            <IconButton
              icon={FileText}
              color="accent"
              className="bg-accent-soft"
              label={t('legal.read', { title: t(`legal.${doc.kind}`) })}
              onPress={() => openLegalText(doc.kind, doc.version)}
            />
          </View>
        ))}
    </Group>
  );
}
