import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useId,
  useState,
  useSyncExternalStore,
} from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { createStylesHook } from '@/contexts/ThemeContext';
import { createStore } from '@/utils/store';

/** The ids of the mounted overlays, oldest first. */
const overlayQueue = createStore<string[]>([]);

function useIsFirstInQueue(): boolean {
  const id = useId();
  useEffect(() => {
    overlayQueue.setState([...overlayQueue.getState(), id]);
    return () => overlayQueue.setState(overlayQueue.getState().filter((otherId) => otherId !== id));
  }, [id]);
  return useSyncExternalStore(overlayQueue.subscribe, () => overlayQueue.getState()[0] === id);
}

interface ModalOverlayProps extends Pick<ViewProps, 'style'> {
  /** Handles Android's back key and VoiceOver's escape gesture. */
  onDismiss(): void;
}

/**
 * The scrim of a dialog or a sheet. iOS drops a modal that opens while another is open or is closing
 * with an animation, so overlays open one at a time, and on iOS they close without an animation.
 */
export function ModalOverlay({
  style,
  onDismiss,
  children,
}: PropsWithChildren<ModalOverlayProps>): ReactElement | null {
  const styles = useStyles();
  const isFirstInQueue = useIsFirstInQueue();
  const [isShown, setIsShown] = useState(false);
  // The keyboard would cover the overlay's buttons.
  useEffect(() => Keyboard.dismiss(), []);

  if (!isFirstInQueue) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'ios' && isShown ? 'none' : 'fade'}
      onShow={() => setIsShown(true)}
      onRequestClose={onDismiss}
    >
      <View onAccessibilityEscape={onDismiss} style={[styles.scrim, style]}>
        {children}
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({ scrim: { flex: 1, backgroundColor: colors.scrim } }),
);
