import { Profiler, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ModalContainerProps } from '../../../src/platform/modalContainer';
import { MODAL_TEST_ID } from './listPhoneFaults';
import { recordPhoneFaults } from './phoneFaultLog';

/** Checks its content at each commit, because most tests close a sheet before they end. */
export function TestModalContainer({ children }: ModalContainerProps): ReactNode {
  return (
    <Profiler id={MODAL_TEST_ID} onRender={recordPhoneFaults}>
      <View testID={MODAL_TEST_ID}>{children}</View>
    </Profiler>
  );
}
