import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text, View } from 'react-native';
import { NativeModalContainer } from './NativeModalContainer';

const FRAME_DURATION_MS = 17;

function TestSheet({ title, onClose = jest.fn(), children }) {
  return (
    <NativeModalContainer placement="bottom" accessibilityLabel={title} onRequestClose={onClose}>
      <Text>{title}</Text>
      {children}
    </NativeModalContainer>
  );
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

// react-native-modal uses InteractionManager, which warns that it is deprecated.
jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

beforeEach(() => jest.useFakeTimers());

// Ends the dismissal of the sheet that the test left open.
afterEach(() => jest.runOnlyPendingTimersAsync());

it('shows its content after one frame', async () => {
  render(<TestSheet title="Filters" />);

  await advanceTime(FRAME_DURATION_MS);

  expect(screen.getByText('Filters')).toBeOnTheScreen();
});

it.each(['requestClose', 'accessibilityEscape'])('asks to close on %s', async eventName => {
  const onClose = jest.fn();
  render(<TestSheet title="Filters" onClose={onClose} />);
  await advanceTime(FRAME_DURATION_MS);

  fireEvent(screen.getByText('Filters'), eventName);

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('stacks system modals on Android only', async () => {
  render(
    <TestSheet title="Filters">
      <TestSheet title="Distance" />
    </TestSheet>,
  );

  await advanceTime(FRAME_DURATION_MS);
  await advanceTime(FRAME_DURATION_MS);

  expect(screen.getByText('Distance')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.select({ ios: 1, android: 2 }));
});

if (Platform.OS === 'ios') {
  it('presents one system modal when two sheets open together', async () => {
    render(
      <View>
        <TestSheet title="Class" />
        <TestSheet title="Status" />
      </View>,
    );

    await advanceTime(FRAME_DURATION_MS);

    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('presents a sheet only after the one that it replaces has faded', async () => {
    render(<TestSheet key="actions" title="Actions" />, { wrapper: View });
    await advanceTime(FRAME_DURATION_MS);

    screen.rerender(<TestSheet key="editor" title="Editor" />);

    await advanceTime(300);
    expect(screen.queryByText('Editor')).toBeNull();
    await advanceTime(300);
    expect(screen.getByText('Editor')).toBeOnTheScreen();
  });
}
