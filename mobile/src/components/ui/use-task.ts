import { useRef, useState } from 'react';
import { useWords } from '../../i18n/use-words';
import { toast } from '../chrome/Toast';

/** Runs one piece of work at a time. A failure is shown as a toast. */
export function useTask(): [busy: boolean, run: (work: () => unknown) => void] {
  const { f } = useWords();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  function run(work: () => unknown): void {
    if (running.current) return;
    const result = work();
    if (result === undefined) return;
    running.current = true;
    setBusy(true);
    void Promise.resolve(result)
      .catch((error: unknown) => toast(f.problem(error), 'danger'))
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }
  return [busy, run];
}
