import { sendFrame } from '@saleta/core/contracts/chat';
import { fieldText, reportIssue } from '@saleta/core/wording/field-problems';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../hooks/online';
import { useWords } from '../../i18n/use-words';
import { toast } from '../chrome/Toast';
import { IconButton } from '../ui/Button';
import { Send } from '../ui/icons';
import { TextField } from '../ui/TextField';

export function Composer({ onSend }: { onSend: (body: string) => void }): ReactNode {
  const { t, language } = useWords();
  const online = useOnline();
  const [typed, setTyped] = useState('');
  const { data: body, error } = sendFrame.shape.body.safeParse(typed, { error: reportIssue });
  const problem = typed.trim() && error?.issues[0]?.message;

  function send(): void {
    if (!online) return toast(t('common.offline'), 'danger');
    if (!body) return;
    onSend(body);
    setTyped('');
  }

  return (
    <View className="flex-row items-start gap-2">
      <TextField
        className="flex-1"
        label={t('chat.message')}
        labelHidden
        placeholder={t('chat.message')}
        value={typed}
        onChange={setTyped}
        onSubmit={send}
        enterKeyHint="send"
        blurOnSubmit={false}
        error={problem ? fieldText(problem, language) : undefined}
      />
      <IconButton
        icon={Send}
        color="white"
        label={t('chat.send')}
        needsNetwork
        onPress={send}
        className="mt-0.5 bg-brand"
      />
    </View>
  );
}
