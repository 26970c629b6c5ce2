import { FIXED_COLORS } from '@riwaq/core';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { BACKDROP_OPACITY, type ModalContainerProps } from '../modalContainer';

// The only import of react-native-modal, which depends on the deprecated InteractionManager.
export function NativeModalContainer({
  placement,
  onRequestClose,
  children,
}: ModalContainerProps): ReactNode {
  return (
    <Modal
      isVisible
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      animationIn={placement === 'bottom' ? 'slideInUp' : 'fadeIn'}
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

const styles = StyleSheet.create({
  modal: { margin: 0 },
  bottom: { flex: 1, justifyContent: 'flex-end' },
  center: { flex: 1, justifyContent: 'center' },
});
