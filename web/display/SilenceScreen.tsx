import {
  createSkyCssGradient,
  OUTLET_TEXTS,
  type CongregationPhase,
  type Language,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { DisplayIcon } from './DisplayIcon';
import { DISPLAY_TEXTS } from './displayTexts';

interface SilenceScreenProps {
  congregation: CongregationPhase;
  language: Language;
}

export function SilenceScreen({ congregation, language }: SilenceScreenProps): ReactNode {
  const texts = DISPLAY_TEXTS[language];
  return (
    <main
      className={`message-screen ${congregation.phase}`}
      style={{ background: createSkyCssGradient('night') }}
    >
      <DisplayIcon name="cellphone-off" />
      <p className="countdown-label">{OUTLET_TEXTS[language].prayerNames[congregation.prayer]}</p>
      <h1>{texts.silencePhone}</h1>
      {congregation.prayer !== 'jumuah' && <p>{texts.straightenRows}</p>}
    </main>
  );
}
