import { calculateQiblaBearing, roundBearing } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Column } from '../../components/layout/Flex';
import { Grid } from '../../components/layout/Grid';
import { useFittingColumnCount } from '../../hooks/useFittingColumnCount';
import { useIsWide } from '../../hooks/useIsWide';
import { usePosition } from '../../hooks/usePosition';
import type { Destination } from '../../navigation/routeTypes';
import { useAppSelector } from '../../store/storeHooks';
import { getActiveCounter } from '../../store/tasbihSlice';
import { DIAL_VIEW_BOX, DialFace, QiblaNeedle } from './qibla/DialArtwork';
import { MushafIllustration } from './quran/MushafIllustration';
import { BeadRing } from './tasbih/BeadRing';
import { getCounterLabel } from './tasbih/getCounterLabel';

interface ToolCardProps {
  title: string;
  caption: string;
  to: Destination;
  /** The illustration. */
  children: ReactNode;
}

function ToolCard({ title, caption, to, children }: ToolCardProps): ReactNode {
  const paddingVertical = useIsWide() ? 28 : 16;
  return (
    <Card to={to} padding={4} style={{ flexGrow: 1, paddingVertical }}>
      <Column aria-hidden align="center">
        {children}
      </Column>
      <Column gap={0}>
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        <AppText variant="caption" color="secondary" align="center" numberOfLines={2}>
          {caption}
        </AppText>
      </Column>
    </Card>
  );
}

export function ToolCards(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const position = usePosition();
  const counter = useAppSelector(state => getActiveCounter(state.tasbih));
  const bearing = position && roundBearing(calculateQiblaBearing(position));
  const columnCount = useFittingColumnCount(100, 3);
  const size = isWide ? 140 : 76;

  return (
    <Grid columnCount={columnCount}>
      <ToolCard
        title={t('tools.quran.title')}
        caption={t('tools.quran.caption')}
        to={{ screen: 'Quran' }}
      >
        <MushafIllustration size={size} />
      </ToolCard>
      <ToolCard
        title={t('tools.qibla.title')}
        caption={
          bearing === null
            ? t('tools.qibla.caption')
            : t('tools.qibla.bearingCaption', { degrees: bearing })
        }
        to={{ screen: 'Qibla' }}
      >
        <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
          <DialFace />
          <QiblaNeedle bearing={bearing ?? 0} />
        </Svg>
      </ToolCard>
      <ToolCard
        title={t('tools.tasbih.title')}
        caption={getCounterLabel(counter)}
        to={{ screen: 'Tasbih' }}
      >
        <BeadRing counter={counter} size={size}>
          <AppText
            isNumeric
            variant={isWide ? 'title' : 'heading'}
            color="onSky"
            maxFontSizeMultiplier={1}
          >
            {counter.count}
          </AppText>
        </BeadRing>
      </ToolCard>
    </Grid>
  );
}
