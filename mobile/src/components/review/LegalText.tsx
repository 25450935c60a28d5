import type { ReactNode } from 'react';
import Markdown from 'react-native-markdown-display';
import { useColors } from '../../theme/tokens';
import { Card } from '../ui/Card';

export function LegalText({ markdown }: { markdown: string }): ReactNode {
  const colors = useColors();
  return (
    <Card>
      <Markdown
        style={{
          body: { color: colors.ink, fontSize: 16, lineHeight: 24 },
          heading1: { fontSize: 20, fontWeight: '700' },
          heading2: { fontSize: 16, fontWeight: '700', marginTop: 12 },
          list_item: { marginTop: 6 },
          link: { color: colors.accent },
          blockquote: { backgroundColor: colors.page, borderColor: colors.line },
        }}
      >
        {markdown}
      </Markdown>
    </Card>
  );
}
