import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { renderWithProviders } from '../../../dev/testing/app/renderWithProviders';
import { NativeDateTimeInput } from './NativeDateTimeInput';
import { NativeGridCellInput } from './NativeGridCellInput';
import { NativeMediaEmbed } from './NativeMediaEmbed';
import { NativeStreetMap } from './NativeStreetMap';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

describe('NativeDateTimeInput', () => {
  const CHOSEN_DATE = new Date(2027, 1, 8, 18, 45);

  async function openPicker(mode) {
    const onChange = jest.fn();
    await renderWithProviders(
      <NativeDateTimeInput
        mode={mode}
        value={null}
        accessibilityLabel="Starts"
        onChange={onChange}
      />,
    );
    fireEvent.press(screen.getByRole('button', { name: /Starts/ }));
    return onChange;
  }

  function confirmDate(date) {
    if (Platform.OS === 'android') {
      act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
    } else {
      fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    }
  }

  it.each([
    ['date', '2027-02-08'],
    ['time', '18:45'],
  ])('reports the chosen %s as %s', async (mode, expectedValue) => {
    const onChange = await openPicker(mode);

    confirmDate(CHOSEN_DATE);

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  // Android's dialog calls nothing when it is cancelled.
  if (Platform.OS === 'ios') {
    it('discards the choice when the sheet is closed', async () => {
      const onChange = await openPicker('date');
      fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, CHOSEN_DATE);

      fireEvent.press(screen.getByRole('button', { name: 'Close' }));

      expect(onChange).not.toHaveBeenCalled();
    });
  }
});

describe('NativeGridCellInput', () => {
  async function renderCell() {
    const onCommit = jest.fn();
    await renderWithProviders(
      <NativeGridCellInput
        value="06:45"
        accessibilityLabel="Fajr"
        textStyle={{}}
        onCommit={onCommit}
      />,
    );
    return onCommit;
  }

  it('commits typed text when it loses focus', async () => {
    const onCommit = await renderCell();

    fireEvent.changeText(screen.getByLabelText('Fajr'), '0650');
    fireEvent(screen.getByLabelText('Fajr'), 'blur');

    expect(onCommit).toHaveBeenCalledWith('0650');
  });

  it('commits nothing when it is left unchanged', async () => {
    const onCommit = await renderCell();

    fireEvent(screen.getByLabelText('Fajr'), 'blur');

    expect(onCommit).not.toHaveBeenCalled();
  });
});

describe('NativeMediaEmbed', () => {
  beforeEach(() =>
    renderWithProviders(<NativeMediaEmbed url="https://player.test/1" title="Khutbah" />),
  );

  it('loads the player with the server as its referrer', () => {
    expect(screen.getByLabelText('Khutbah')).toHaveProp('source', {
      html: expect.stringContaining('src="https://player.test/1"'),
      baseUrl: 'https://riwaq.test',
    });
  });

  it('opens the player’s links outside the app', () => {
    fireEvent(screen.getByLabelText('Khutbah'), 'openWindow', {
      nativeEvent: { targetUrl: 'https://player.test/channel' },
    });

    expect(Linking.openURL).toHaveBeenCalledWith('https://player.test/channel');
  });
});

describe('NativeStreetMap', () => {
  const POSITION = { latitude: 51.52, longitude: -0.06 };
  const MARKER = { ...POSITION, id: 'noor', icon: 'mosque', accessibilityLabel: 'Masjid an-Noor' };

  async function renderMap() {
    const handlers = { onPress: jest.fn(), onMarkerPress: jest.fn(), onLoad: jest.fn() };
    await renderWithProviders(
      <NativeStreetMap
        center={POSITION}
        radiusKm={2}
        insets={{ top: 0, bottom: 0 }}
        markers={[MARKER]}
        {...handlers}
      />,
    );
    return handlers;
  }

  it('reports the id of a pressed marker', async () => {
    const { onMarkerPress } = await renderMap();

    fireEvent.press(screen.getByLabelText('Masjid an-Noor'));

    expect(onMarkerPress).toHaveBeenCalledWith('noor');
  });

  it('does not report a marker press as a map press', async () => {
    const { onPress } = await renderMap();

    fireEvent.press(screen.UNSAFE_getByType('MapView'), {
      nativeEvent: { action: 'marker-press', coordinate: POSITION },
    });

    expect(onPress).not.toHaveBeenCalled();
  });

  it('does not report a map without tiles as loaded, as after a refused key', async () => {
    const { onLoad } = await renderMap();

    fireEvent(screen.UNSAFE_getByType('MapView'), 'mapReady');

    expect(onLoad).not.toHaveBeenCalled();
  });
});
