import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { Column } from '../../components/layout/Flex';
import { Grid } from '../../components/layout/Grid';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { QuranCredit } from '../../components/quran/QuranCredit';
import type { Tone } from '../../constants/theme';

const SOURCES = {
  mosques: { icon: 'map-outline', url: 'https://www.openstreetmap.org/copyright' },
  cities: { icon: 'earth', url: 'https://www.geonames.org/' },
  calculation: { icon: 'weather-sunset', url: 'https://github.com/batoulapps/adhan-js' },
  latinFont: { icon: 'format-size', url: 'https://github.com/erikdkennedy/figtree' },
  arabicFont: { icon: 'translate', url: 'https://github.com/IBM/plex' },
  quranFont: { icon: 'book-open-page-variant-outline', url: 'https://github.com/aliftype/amiri' },
  icons: { icon: 'view-grid-outline', url: 'https://pictogrammers.com/library/mdi/' },
} as const;

interface SourceSectionProps {
  title: string;
  tone: Tone;
  sourceNames: (keyof typeof SOURCES)[];
}

function SourceSection({ title, tone, sourceNames }: SourceSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={title}>
      <RowGroup>
        {sourceNames.map(name => (
          <ListRow
            key={name}
            icon={SOURCES[name].icon}
            tone={tone}
            title={t(`account.credits.sources.${name}.title`)}
            subtitle={t(`account.credits.sources.${name}.text`)}
            trailing={<Icon name="open-in-new" size={18} color="secondary" />}
            onPress={() => Linking.openURL(SOURCES[name].url)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.credits.title')} subtitle={t('account.credits.hint')}>
      <Grid wideColumnCount={2} gap={16}>
        <Column>
          <Section title={t('account.credits.quran')}>
            <Card style={{ paddingBottom: 4 }}>
              <QuranCredit />
            </Card>
          </Section>
          <SourceSection
            title={t('account.credits.data')}
            tone="success"
            sourceNames={['mosques', 'cities', 'calculation']}
          />
        </Column>
        <Column>
          <SourceSection
            title={t('account.credits.design')}
            tone="primary"
            sourceNames={['latinFont', 'arabicFont', 'quranFont', 'icons']}
          />
          <Notice icon="translate" message={t('account.credits.translation')} />
        </Column>
      </Grid>
    </Screen>
  );
}
