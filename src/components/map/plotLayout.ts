import {
  calculateBearing,
  calculateDestination,
  calculateDistanceKm,
  toDegrees,
  toRadians,
  type Coordinates,
} from '@riwaq/core';
import type { MapMarker, MapProps } from '../../platform/streetMap';

/** Points from the plot's origin: `x` eastwards and `y` southwards. */
export interface PlotOffset {
  x: number;
  y: number;
}

interface PlotFrame extends Pick<MapProps, 'center' | 'radiusKm'> {
  /** Half the size of the area that the insets leave uncovered. */
  halfWidth: number;
  halfHeight: number;
}

interface PlottedMarker extends PlotOffset {
  marker: MapMarker;
}

/** In a small frame, cropping the outer ring reads better than crowding the pins. */
const MIN_OUTER_RING_RADIUS = 150;
const PIN_HEIGHT = 34;
const PIN_BASE_WIDTH = 40;
const LABEL_CHARACTER_WIDTH = 7;

function getOuterRingRadius({ halfWidth, halfHeight }: PlotFrame): number {
  return Math.max(MIN_OUTER_RING_RADIUS, Math.min(halfWidth, halfHeight) - PIN_HEIGHT);
}

/** A square-root scale, which spreads out the nearest markers. */
export function scaleDistance(frame: PlotFrame, distanceKm: number): number {
  return getOuterRingRadius(frame) * Math.sqrt(distanceKm / frame.radiusKm);
}

export function projectCoordinates(frame: PlotFrame, coordinates: Coordinates): PlotOffset {
  const length = scaleDistance(frame, calculateDistanceKm(frame.center, coordinates));
  const angle = toRadians(calculateBearing(frame.center, coordinates));
  return { x: length * Math.sin(angle), y: -length * Math.cos(angle) };
}

export function unprojectOffset(frame: PlotFrame, { x, y }: PlotOffset): Coordinates {
  const distanceKm = frame.radiusKm * (Math.hypot(x, y) / getOuterRingRadius(frame)) ** 2;
  return calculateDestination(frame.center, toDegrees(Math.atan2(x, -y)), distanceKm);
}

function estimatePinWidth({ marker }: PlottedMarker): number {
  return PIN_BASE_WIDTH + (marker.label?.length ?? 0) * LABEL_CHARACTER_WIDTH;
}

function arePinsOverlapping(first: PlottedMarker, second: PlottedMarker): boolean {
  return (
    Math.abs(first.x - second.x) < (estimatePinWidth(first) + estimatePinWidth(second)) / 2 &&
    Math.abs(first.y - second.y) < PIN_HEIGHT
  );
}

function isPinInFrame(frame: PlotFrame, pin: PlottedMarker): boolean {
  return (
    Math.abs(pin.x) + estimatePinWidth(pin) / 2 <= frame.halfWidth &&
    Math.abs(pin.y) + PIN_HEIGHT / 2 <= frame.halfHeight
  );
}

/** An unselected marker becomes a dot where its pin would leave the frame or cover another pin. */
export function layOutMarkers(
  frame: PlotFrame,
  markers: MapMarker[],
): { pins: PlottedMarker[]; dots: PlottedMarker[] } {
  const plottedMarkers = markers.map(marker => ({ marker, ...projectCoordinates(frame, marker) }));
  const pins = plottedMarkers.filter(({ marker }) => marker.isSelected);
  const dots: PlottedMarker[] = [];
  for (const candidate of plottedMarkers.filter(({ marker }) => !marker.isSelected)) {
    if (isPinInFrame(frame, candidate) && !pins.some(pin => arePinsOverlapping(pin, candidate))) {
      pins.push(candidate);
    } else {
      dots.push(candidate);
    }
  }
  return { pins, dots };
}
