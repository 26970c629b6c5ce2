import type { ComponentType } from 'react';

export interface CompassReading {
  /** Degrees clockwise from magnetic north to the top of the screen. May be outside [0, 360). */
  magneticHeading: number;
  needsCalibration: boolean;
}

/** After `gestureRequired`, call requestAccess again from a press handler. */
export type CompassAccess = 'granted' | 'denied' | 'gestureRequired';

export interface InterferenceMonitorProps {
  onChange: (hasInterference: boolean) => void;
}

export interface Compass {
  requestAccess(): Promise<CompassAccess>;
  /**
   * Starts the sensor and returns the function that stops it. Supports one listener at a time. A
   * device without a magnetometer never calls `listener`.
   */
  subscribe(listener: (reading: CompassReading) => void): () => void;
  /** Measures the magnetic field while it is mounted. Only for readings that have no accuracy. */
  InterferenceMonitor: ComponentType<InterferenceMonitorProps> | null;
}
