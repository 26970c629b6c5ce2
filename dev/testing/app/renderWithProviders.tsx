import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Provider } from 'react-redux';
import { AppearanceProvider } from '../../../src/components/layout/AppearanceProvider';
import { OverlayProvider } from '../../../src/components/overlays/OverlayProvider';
import { AppServicesContext } from '../../../src/platform/appServices';
import { createAppStore } from '../../../src/store/createAppStore';
import { createStandInServer } from '../../standIn/standInServer';
import { createTestServices } from './createTestServices';

/** Renders one component with the app's store, theme and texts, and without navigation. */
export async function renderWithProviders(element: ReactElement): Promise<void> {
  const services = createTestServices(createStandInServer());
  const store = createAppStore(services);
  render(element, {
    wrapper: ({ children }) => (
      <AppServicesContext value={services}>
        <Provider store={store}>
          <AppearanceProvider>
            <OverlayProvider>{children}</OverlayProvider>
          </AppearanceProvider>
        </Provider>
      </AppServicesContext>
    ),
  });
  // AppearanceProvider renders its children once it has applied the language.
  await act(async () => undefined);
}
