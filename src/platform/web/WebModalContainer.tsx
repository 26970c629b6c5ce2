import { FIXED_COLORS } from '@riwaq/core';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { BACKDROP_OPACITY, type ModalContainerProps } from '../modalContainer';

/** react-native-web's Modal traps focus, restores it on close and handles the Escape key. */
export function WebModalContainer({
  placement,
  accessibilityLabel,
  onRequestClose,
  children,
}: ModalContainerProps): ReactNode {
  return (
    <Modal transparent aria-label={accessibilityLabel} onRequestClose={onRequestClose}>
      <div
        onClick={onRequestClose}
        style={{
          position: 'absolute',
          inset: 0,
          background: FIXED_COLORS.backdrop,
          opacity: BACKDROP_OPACITY,
        }}
      />
      <View style={styles[placement]}>{children}</View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  bottom: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  center: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
});
