import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createStandInServer } from '../../../dev/standIn/standInServer';
import { createTestServices } from '../../../dev/testing/app/createTestServices';
import { AppServicesContext } from '../../platform/appServices';
import { createAppStore } from '../../store/createAppStore';
import { AppearanceProvider } from '../layout/AppearanceProvider';
import { OverlayProvider } from '../overlays/OverlayProvider';
import { PositionPicker } from './PositionPicker';

function renderPicker(value) {
  const services = createTestServices(createStandInServer());
  const onChange = jest.fn();
  render(
    <AppServicesContext value={services}>
      <Provider store={createAppStore(services)}>
        <AppearanceProvider>
          <OverlayProvider>
            <PositionPicker value={value} onChange={onChange} />
          </OverlayProvider>
        </AppearanceProvider>
      </Provider>
    </AppServicesContext>,
  );
  return { onChange };
}

it('reports a position 1 km east for a press on the outer ring', async () => {
  const { onChange } = renderPicker({ latitude: 0, longitude: 0 });
  const surface = await screen.findByTestId('plot-surface');
  fireEvent(surface, 'layout', { nativeEvent: { layout: { width: 360, height: 240 } } });

  fireEvent(surface, 'responderRelease', { nativeEvent: { locationX: 330, locationY: 105 } });

  expect(onChange).toHaveBeenCalledWith({
    latitude: expect.closeTo(0, 5),
    longitude: expect.closeTo(0.00899, 5),
  });
});

it('reports the device’s position', async () => {
  const { onChange } = renderPicker(null);

  fireEvent.press(await screen.findByText('Use my location'));

  await waitFor(() =>
    expect(onChange).toHaveBeenCalledWith({ latitude: 51.5205, longitude: -0.0615 }),
  );
});
