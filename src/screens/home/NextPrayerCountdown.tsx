import { useIsFocused } from '@react-navigation/native';
import { formatCountdown, MILLISECONDS_PER_MINUTE, type CountdownTarget } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Column } from '../../components/layout/Flex';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWide } from '../../hooks/useIsWide';
import { useNow } from '../../hooks/useNow';
import { joinDetails } from '../../utils/joinDetails';

/** The only component that renders every second, and only while Home is focused. */
function Countdown({ target }: { target: Date }): ReactNode {
  const now = useNow(useIsFocused() ? 1000 : MILLISECONDS_PER_MINUTE);
  return (
    <AppText
      role="timer"
      isNumeric
      variant="display"
      color="onSky"
      style={useIsWide() && { fontSize: 68, lineHeight: 76 }}
    >
      {formatCountdown(now, target)}
    </AppText>
  );
}

export function NextPrayerCountdown({ target }: { target: CountdownTarget }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isWide = useIsWide();

  function describeTarget(): string {
    if (target.prayer === 'special') {
      return t('home.specialPrayerIn', { name: target.name });
    }
    const prayer = t(`prayer.names.${target.prayer}`);
    return target.kind === 'iqamah' && target.prayer !== 'jumuah'
      ? t('home.iqamahIn', { prayer })
      : t('home.prayerIn', { prayer });
  }

  function describeTimes(): string {
    if (target.prayer === 'jumuah' || target.prayer === 'special') {
      return t('home.startTime', { time: formatTime(target.time) });
    }
    const { adhan, iqamah } = target.day[target.prayer];
    return joinDetails(
      adhan && t('home.adhanTime', { time: formatTime(adhan.time) }),
      iqamah && t('home.iqamahTime', { time: formatTime(iqamah.time) }),
    );
  }

  return (
    <Column accessible gap={0}>
      <AppText variant={isWide ? 'heading' : 'body'} weight="bold" color="gold">
        {describeTarget()}
      </AppText>
      <Countdown target={target.instant} />
      {!isWide && (
        <AppText variant="caption" weight="semibold" color="onSky">
          {describeTimes()}
        </AppText>
      )}
    </Column>
  );
}
