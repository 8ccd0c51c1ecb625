import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { WriteState } from '@/hooks';
import { PaletteView } from '@/theme/PaletteView';

import { AboveKeyboard } from './AboveKeyboard';
import { Button } from './Button';
import { IconButton } from './Icon';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { useFieldInView } from './useFieldInView';
import { TypedFields } from './useTypedText';

/** A tap outside first puts the keyboard away, since a number pad has no key for that. */
function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { close } = useBottomSheet();
  return (
    <View aria-hidden className="absolute inset-0">
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior="none"
        accessible={false}
        accessibilityRole="none"
      />
      <Pressable
        tabIndex={-1}
        className="absolute inset-0"
        onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : close())}
      />
    </View>
  );
}

// The library's own ground and handle announce themselves as sliders, in English.
function Ground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="rounded-t-3xl bg-card" />;
}

function Handle(): ReactNode {
  return (
    <View className="items-center pb-1 pt-3">
      <View className="h-1 w-10 rounded-full bg-line" />
    </View>
  );
}

function DiscardChoice({
  onDiscard,
  onKeep,
}: Record<'onDiscard' | 'onKeep', () => void>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text role="alert" tone="subtle">
        {t('common.unsaved.body')}
      </Text>
      <View className="gap-2">
        <Button variant="danger" label={t('common.unsaved.discard')} onPress={onDiscard} />
        <Button variant="text" label={t('common.unsaved.keep')} onPress={onKeep} />
      </View>
    </>
  );
}

interface Props extends PropsWithChildren {
  open: boolean;
  onClose: () => void;
  title: string;
  footer?: ReactNode;
}

/** The modal around it holds the focus, and closes on Android's back button and on Escape. */
function OpenSheet({ onClose, title, footer, children }: Omit<Props, 'open'>): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { scroller, content } = useFieldInView();
  const sheet = useRef<BottomSheet>(null);
  const [typedFields] = useState(() => new Set<string>());
  const [asking, setAsking] = useState(false);

  // A keyboard left open would cover the sheet, or its question.
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, [asking]);

  function closeOrAsk(): void {
    if (typedFields.size === 0) return onClose();
    // Dismissing the question returns to the form.
    setAsking(!asking);
    sheet.current?.expand();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={closeOrAsk}>
      <PaletteView>
        <AboveKeyboard clearance={bottom}>
          <GestureHandlerRootView>
            <BottomSheet
              ref={sheet}
              enablePanDownToClose
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              topInset={top + 32}
              animationConfigs={{ duration: 220 }}
              backdropComponent={Backdrop}
              backgroundComponent={Ground}
              handleComponent={Handle}
              onClose={closeOrAsk}>
              <BottomSheetScrollView {...scroller} keyboardShouldPersistTaps="handled">
                <View
                  ref={content}
                  className="w-full max-w-2xl gap-4 self-center px-4"
                  style={{ paddingBottom: bottom + 16 }}>
                  <View className="-mb-2 -mr-2 flex-row items-center">
                    <Text role="heading" aria-level={2} variant="title" className="flex-1 py-2">
                      {asking ? t('common.unsaved.sheetTitle') : title}
                    </Text>
                    <IconButton
                      icon="close"
                      tone="subtle"
                      label={t('common.close')}
                      onPress={closeOrAsk}
                    />
                  </View>
                  {asking && <DiscardChoice onDiscard={onClose} onKeep={() => setAsking(false)} />}
                  <View className="gap-4" style={{ display: asking ? 'none' : 'flex' }}>
                    <OfflineBanner detail={t('common.offlineInSheet')} />
                    <TypedFields value={typedFields}>{children}</TypedFields>
                    {footer && <View className="gap-2">{footer}</View>}
                  </View>
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </GestureHandlerRootView>
        </AboveKeyboard>
        <ToastHost />
      </PaletteView>
    </Modal>
  );
}

export function Sheet({ open, ...props }: Props): ReactNode {
  return useIsFocused() && open ? <OpenSheet {...props} /> : null;
}

interface ConfirmProps extends Omit<Props, 'footer'> {
  body?: string;
  confirmLabel: string;
  onConfirm: () => void;
  write?: WriteState;
  danger?: boolean;
}

export function ConfirmSheet({
  body,
  confirmLabel,
  onConfirm,
  write,
  danger,
  children,
  ...sheet
}: ConfirmProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            variant={danger ? 'danger' : 'filled'}
            label={confirmLabel}
            write={write}
            onPress={onConfirm}
          />
          <Button variant="text" label={t('common.cancel')} onPress={sheet.onClose} />
        </>
      }>
      {body ? <Text tone="subtle">{body}</Text> : null}
      {children}
    </Sheet>
  );
}
