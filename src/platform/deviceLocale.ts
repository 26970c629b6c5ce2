import type { Language, TimeFormat } from '@riwaq/core';
import type { ComponentType, ReactNode } from 'react';

export interface LanguageRootProps {
  language: Language;
  children: ReactNode;
}

export interface DeviceLocale {
  /** A BCP 47 tag, such as `en-GB`. */
  getLanguageTag(): string;
  getTimeFormat(): TimeFormat;
  /** Lays its children out in the direction of `language`. */
  LanguageRoot: ComponentType<LanguageRootProps>;
}
