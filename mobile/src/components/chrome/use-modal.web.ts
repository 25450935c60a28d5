import { type Ref, useEffect, useEffectEvent } from 'react';
import type { View } from 'react-native';
import './sheet.css';

let openSheets = 0;

function countSheet(change: 1 | -1): void {
  openSheets += change;
  document.getElementById('screens')?.toggleAttribute('inert', openSheets > 0);
}

function takeFocus(dialog: View | null): void {
  if (!(dialog instanceof HTMLElement) || dialog.contains(document.activeElement)) return;
  dialog.tabIndex = -1;
  dialog.style.outline = 'none';
  (dialog.querySelector<HTMLElement>('[enterkeyhint=search]') ?? dialog).focus({
    preventScroll: true,
  });
}

/** Escape dismisses a sheet, and the keyboard stays inside it. Give the ref to its dialog. */
export function useModal(onDismiss: () => void): Ref<View> {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const opener = document.activeElement;
    const onKey = ({ key }: KeyboardEvent): void => void (key === 'Escape' && dismiss());
    document.addEventListener('keyup', onKey);
    countSheet(1);
    return () => {
      document.removeEventListener('keyup', onKey);
      countSheet(-1);
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, []);
  return takeFocus;
}
