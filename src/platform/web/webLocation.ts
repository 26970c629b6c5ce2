import { readCurrentPosition, type LocationProvider } from '../locationProvider';

export const webLocation: LocationProvider = {
  async hasPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'granted';
  },
  requestPosition: () => readCurrentPosition(navigator.geolocation),
};
