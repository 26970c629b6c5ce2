import { skipToken } from '@reduxjs/toolkit/query';
import { usePosition } from '../../hooks/usePosition';
import { useGetNearestCityQuery } from '../../services/citiesApi';

/** The chosen city, or the city nearest to the device. Undefined offline. */
export function usePositionName(): string | undefined {
  const position = usePosition();
  const { currentData: nearestCity } = useGetNearestCityQuery(
    position && !position.cityName ? position : skipToken,
  );
  return position?.cityName ?? nearestCity?.name;
}
