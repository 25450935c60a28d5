import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '../../components/chrome/Screen';
import { LegalText } from '../../components/review/LegalText';
import { Loaded } from '../../components/ui/Loaded';
import { useLegalDoc } from '../../hooks/legal';
import { useWords } from '../../i18n/use-words';

export default function LegalScreen(): ReactNode {
  const { t } = useWords();
  const params = useLocalSearchParams<{ kind: string; version?: string }>();
  const kind = params.kind === 'terms' ? 'terms' : 'rental_contract';
  const doc = useLegalDoc(kind, params.version);
  return (
    <Screen
      title={t(`legal.${kind}`)}
      subtitle={doc.data && t('legal.version', { version: doc.data.version })}
    >
      <Loaded query={doc}>{({ body }) => <LegalText markdown={body} />}</Loaded>
    </Screen>
  );
}
