import {
  findCongregationPhase,
  MILLISECONDS_PER_MINUTE,
  OUTLET_TEXTS,
  translateUnnamedMosque,
  type OutletOptions,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { DISPLAY_TEXTS } from './displayTexts';
import { SilenceScreen } from './SilenceScreen';
import { TimesScreen } from './TimesScreen';
import { useClock } from './useClock';
import { useDisplayContent } from './useDisplayContent';

export function HallDisplay({
  slug,
  options,
}: {
  slug: string;
  options: OutletOptions;
}): ReactNode {
  const texts = DISPLAY_TEXTS[options.language];
  const state = useDisplayContent(slug);
  const now = useClock(MILLISECONDS_PER_MINUTE);

  if (state.status !== 'ready') {
    return (
      <main className="message-screen">
        <img src="/logo.svg" alt="" />
        <p role="status">{texts.statusMessages[state.status]}</p>
      </main>
    );
  }

  const { isOffline } = state;
  const content = translateUnnamedMosque(state.content, options.language);
  const congregation = findCongregationPhase(content.timetable, now);
  return (
    <>
      <title>{`${content.name} · ${OUTLET_TEXTS[options.language].prayerTimes}`}</title>
      {congregation ? (
        <SilenceScreen congregation={congregation} language={options.language} />
      ) : (
        <TimesScreen content={content} now={now} isOffline={isOffline} options={options} />
      )}
      {document.fullscreenEnabled && (
        <button
          className="full-screen-button"
          onClick={() => document.documentElement.requestFullscreen()}
        >
          {texts.fullScreen}
        </button>
      )}
    </>
  );
}
