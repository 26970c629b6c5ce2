import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutTile } from '../../components/common/ShortcutTile';
import { Grid } from '../../components/layout/Grid';
import { useIsWide } from '../../hooks/useIsWide';

export function HomeShortcuts(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <Grid columnCount={4} wideColumnCount={2}>
      <ShortcutTile
        hasCard={isWide}
        icon="compass-outline"
        label={t('home.shortcuts.qibla')}
        to={{ screen: 'Qibla' }}
      />
      <ShortcutTile
        hasCard={isWide}
        icon="book-open-page-variant-outline"
        tone="success"
        label={t('home.shortcuts.quran')}
        to={{ screen: 'Quran' }}
      />
      <ShortcutTile
        hasCard={isWide}
        icon="dots-circle"
        tone="warning"
        label={t('home.shortcuts.tasbih')}
        to={{ screen: 'Tasbih' }}
      />
      <ShortcutTile
        hasCard={isWide}
        icon="car-outline"
        tone="info"
        label={t('home.shortcuts.carpool')}
        to={{ screen: 'Carpool' }}
      />
    </Grid>
  );
}
