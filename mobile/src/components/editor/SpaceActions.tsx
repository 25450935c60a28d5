import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import {
  useDeleteSpace,
  useDuplicateSpace,
  useMySpaces,
  useUnpublishSpace,
} from '../../hooks/spaces';
import { useWords } from '../../i18n/use-words';
import { spaceLink } from '../../lib/booking-links';
import { goBack } from '../../lib/navigation';
import { useBookingsInTheWay } from '../bookings/in-the-way';
import { ConfirmSheet } from '../chrome/ConfirmSheet';
import { toast } from '../chrome/Toast';
import { Group } from '../ui/Card';
import { ArrowRight, CalendarDays, Copy, Eye, EyeOff, Trash2 } from '../ui/icons';
import { Row } from '../ui/Row';
import { CopySheet } from './CopySheet';
import type { EditorProps } from './editor-screen';

function DeleteSheet({ space: { id }, onClose }: EditorProps & { onClose: () => void }): ReactNode {
  const { t } = useWords();
  const remove = useDeleteSpace();
  const { notice, showIfRefused } = useBookingsInTheWay(t('editor.deleteBlocked'));
  function deleted(): void {
    toast(t('common.removed'));
    goBack();
  }
  return (
    <ConfirmSheet
      title={t('editor.deleteTitle')}
      body={t('editor.deleteBody')}
      confirmLabel={t('editor.delete')}
      needsNetwork
      onConfirm={() => remove({ params: { id } }).then(deleted, showIfRefused)}
      onClose={onClose}
    >
      {notice}
    </ConfirmSheet>
  );
}

export function SpaceActions({ space }: EditorProps): ReactNode {
  const { t } = useWords();
  const unpublish = useUnpublishSpace();
  const duplicate = useDuplicateSpace();
  const others = useMySpaces().data?.filter(({ id }) => id !== space.id) ?? [];
  const [open, setOpen] = useState<'copy' | 'delete'>();
  const close = (): void => setOpen(undefined);
  const params = { id: space.id };

  async function openDuplicate(): Promise<void> {
    router.replace(`/host/spaces/${(await duplicate({ params })).id}`);
    toast(t('editor.duplicated'));
  }

  return (
    <>
      <Group>
        <Row
          icon={Eye}
          title={t('editor.preview')}
          onPress={() => router.push(spaceLink(space.id))}
        />
        {space.status !== 'draft' && (
          <Row
            icon={CalendarDays}
            title={t('tabs.bookings')}
            onPress={() => router.push(`/host/bookings?spaceId=${space.id}`)}
          />
        )}
        {others.length > 0 && (
          <Row icon={ArrowRight} title={t('editor.copy')} onPress={() => setOpen('copy')} />
        )}
        <Row icon={Copy} title={t('editor.duplicate')} onPress={openDuplicate} />
        {space.status === 'published' && (
          <Row
            icon={EyeOff}
            title={t('editor.unpublish')}
            detail={t('editor.unpublishBody')}
            onPress={() => unpublish({ params })}
          />
        )}
        <Row icon={Trash2} danger title={t('editor.delete')} onPress={() => setOpen('delete')} />
      </Group>
      {open === 'copy' && <CopySheet space={space} others={others} onClose={close} />}
      {open === 'delete' && <DeleteSheet space={space} onClose={close} />}
    </>
  );
}
