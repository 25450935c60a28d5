import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { type ReactNode, createContext, useEffect, useRef } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../i18n/use-words';
import { SHEET_MOTION } from '../../theme/motion';
import { COLUMN_WIDTH } from '../../theme/tokens';
import { IconButton } from '../ui/Button';
import { X } from '../ui/icons';
import { Text } from '../ui/Text';
import { useModal } from './use-modal';

export const InSheet = createContext(false);

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Fills the screen, so that its height holds still while its content changes. */
  tall?: boolean;
  /** Stays in view at the bottom of a tall sheet. */
  footer?: ReactNode;
  /** Holds something typed, so a stray tap or swipe doesn't close it. */
  dirty?: boolean;
}

const FULL_HEIGHT = ['100%'];

const Background = ({ style }: BottomSheetBackgroundProps): ReactNode => (
  <View className="rounded-t-sheet bg-card" style={style} />
);
const Handle = (): ReactNode => (
  <View className="items-center pt-2">
    <View className="h-1 w-10 rounded-full bg-line" />
  </View>
);

function backdropThat(pressBehavior: 'close' | 0): (props: BottomSheetBackdropProps) => ReactNode {
  return function Backdrop(props) {
    return (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={pressBehavior}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      />
    );
  };
}
const ClosingBackdrop = backdropThat('close');
const FirmBackdrop = backdropThat(0);

function OpenSheet({ title, onClose, children, tall = false, footer, dirty }: Props): ReactNode {
  const { t } = useWords();
  const sheet = useRef<BottomSheetModal>(null);
  const rendered = useRef(true);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const topInset = insets.top + 16;
  const paddingBottom = insets.bottom + 16;
  useEffect(() => {
    sheet.current?.present();
    rendered.current = true;
    return () => void (rendered.current = false);
  }, []);

  const dialog = {
    ref: useModal(onClose),
    role: 'dialog',
    'aria-modal': true,
    'aria-label': title,
  } as const;
  const heading = (
    <View className="flex-row items-center pb-2 pl-5 pr-3">
      <Text variant="title" role="heading" aria-level={2} className="flex-1">
        {title}
      </Text>
      <IconButton icon={X} color="muted" label={t('common.close')} onPress={onClose} />
    </View>
  );
  const body = (
    <View className="gap-4 px-5" style={{ paddingBottom }}>
      {children}
    </View>
  );

  return (
    <BottomSheetModal
      ref={sheet}
      // A sheet that is no longer rendered still slides away, and must not close the one after it.
      onDismiss={() => rendered.current && onClose()}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      stackBehavior="push"
      animationConfigs={SHEET_MOTION}
      topInset={topInset}
      style={{ marginHorizontal: Math.max(0, (width - COLUMN_WIDTH) / 2) }}
      snapPoints={tall ? FULL_HEIGHT : undefined}
      enableDynamicSizing={!tall}
      maxDynamicContentSize={height - topInset}
      enablePanDownToClose={!dirty}
      keyboardBlurBehavior="restore"
      backdropComponent={dirty ? FirmBackdrop : ClosingBackdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <InSheet value>
        {tall ? (
          <View {...dialog} className="flex-1">
            {heading}
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              {body}
            </BottomSheetScrollView>
            {footer && (
              <View className="border-t border-line px-5 pt-3" style={{ paddingBottom }}>
                {footer}
              </View>
            )}
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View {...dialog}>
              {heading}
              {body}
            </View>
          </BottomSheetScrollView>
        )}
      </InSheet>
    </BottomSheetModal>
  );
}

/** A bottom sheet, open for as long as it is rendered. It steps aside while another screen is on top. */
export function Sheet(props: Props): ReactNode {
  return useIsFocused() && <OpenSheet {...props} />;
}
