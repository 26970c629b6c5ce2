import { FIXED_COLORS } from '@riwaq/core';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  type ModalProps,
} from 'react-native';
import Modal from 'react-native-modal';
import { FullWindowOverlay } from 'react-native-screens';
import { useIsReducedMotion } from '../../hooks/useIsReducedMotion';
import { BACKDROP_OPACITY, type ModalContainerProps } from '../modalContainer';
import { isSystemModalOpen, registerSystemModal, waitForModalDismissal } from './systemModals';

type Presentation = 'system' | 'overlay';

// react-native-modal passes these on to React Native's Modal. Only the system's animation can
// play after unmounting, which is how a sheet closes.
const SYSTEM_MODAL_PROPS = { animationType: 'fade' } satisfies ModalProps;

// The only use of react-native-modal, which depends on the deprecated InteractionManager.
function ModalLayer({
  placement,
  onRequestClose,
  isSystemModal,
  children,
}: ModalContainerProps & { isSystemModal: boolean }): ReactNode {
  const isSliding = !useIsReducedMotion() && placement === 'bottom';
  return (
    <Modal
      {...(isSystemModal && SYSTEM_MODAL_PROPS)}
      isVisible
      coverScreen={isSystemModal}
      useNativeDriver
      useNativeDriverForBackdrop
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      backdropColor={FIXED_COLORS.backdrop}
      backdropOpacity={BACKDROP_OPACITY}
      onBackdropPress={onRequestClose}
      onBackButtonPress={onRequestClose}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        accessibilityViewIsModal
        onAccessibilityEscape={onRequestClose}
        style={styles[placement]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

/**
 * iOS cannot present two system modals from one screen, and when two stacked ones unmount together
 * it may leave the lower one blocking every touch. An overlay is neither presented nor dismissed,
 * but it would cover a share sheet or a file picker, so open those from the first sheet only.
 */
function choosePresentation(): Presentation {
  return Platform.OS === 'ios' && isSystemModalOpen() ? 'overlay' : 'system';
}

export function NativeModalContainer(props: ModalContainerProps): ReactNode {
  const [presentation, setPresentation] = useState<Presentation | null>(null);

  useLayoutEffect(() => {
    // KeyboardAvoidingView does not notice a keyboard that was open before it mounted.
    Keyboard.dismiss();

    let isMounted = true;
    let unregisterModal: (() => void) | undefined;
    waitForModalDismissal().then(() => {
      if (!isMounted) {
        return;
      }
      const chosenPresentation = choosePresentation();
      // Registered before the render, because another modal may have waited for the same dismissal.
      if (chosenPresentation === 'system') {
        unregisterModal = registerSystemModal();
      }
      setPresentation(chosenPresentation);
    });
    return () => {
      isMounted = false;
      unregisterModal?.();
    };
  }, []);

  if (presentation === 'overlay') {
    return (
      <FullWindowOverlay>
        <ModalLayer {...props} isSystemModal={false} />
      </FullWindowOverlay>
    );
  }
  return presentation === 'system' && <ModalLayer {...props} isSystemModal />;
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  bottom: { flex: 1, justifyContent: 'flex-end' },
  center: { flex: 1, justifyContent: 'center' },
});
