import { type Ref, useEffect, useEffectEvent } from 'react';
import { BackHandler, type View } from 'react-native';

/** Android's back button dismisses a sheet. A phone needs no ref: its screen reader follows `aria-modal`. */
export function useModal(onDismiss: () => void): Ref<View> {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => back.remove();
  }, []);
  return null;
}
