import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import type { AppStore } from '../../src/store/storeTypes';
import type { DevServices } from './createDevServices';
import { DeveloperMenu } from './DeveloperMenu';

/** The menu takes its own strip below the app, so it never covers a control. */
export function DevApp({ services }: { services: DevServices }): ReactNode {
  const [store, setStore] = useState<AppStore>();
  return (
    <SafeAreaProvider>
      <View style={{ flex: 1 }}>
        <App services={services} onReady={setStore} />
      </View>
      {store && <DeveloperMenu services={services} store={store} />}
    </SafeAreaProvider>
  );
}
