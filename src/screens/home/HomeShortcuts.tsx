import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutTile } from '../../components/common/ShortcutTile';
import { Grid } from '../../components/layout/Grid';

export function HomeShortcuts(): ReactNode {
  const { t } = useTranslation();
  return (
    <Grid columnCount={4}>
      <ShortcutTile
        hasCard={false}
        icon="compass-outline"
        label={t('home.shortcuts.qibla')}
        to={{ screen: 'Qibla' }}
      />
      <ShortcutTile
        hasCard={false}
        icon="book-open-page-variant-outline"
        tone="success"
        label={t('home.shortcuts.quran')}
        to={{ screen: 'Quran' }}
      />
      <ShortcutTile
        hasCard={false}
        icon="dots-circle"
        tone="warning"
        label={t('home.shortcuts.tasbih')}
        to={{ screen: 'Tasbih' }}
      />
      <ShortcutTile
        hasCard={false}
        icon="car-outline"
        tone="info"
        label={t('home.shortcuts.carpool')}
        to={{ screen: 'Carpool' }}
      />
    </Grid>
  );
}
