import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { RowGroup } from '../../components/common/RowGroup';
import { Column } from '../../components/layout/Flex';
import { Grid } from '../../components/layout/Grid';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import type { Tone } from '../../constants/theme';
import { useIsSignedIn } from '../../hooks/useCurrentUser';
import { DataSection } from './DataSection';
import { ExplanationRow } from './ExplanationRow';
import { GradientCard } from './GradientCard';

// These texts describe server/migrations, PERSISTED_REDUCERS and OFFLINE_QUERIES. Update them together.
const TOPIC_ICONS = {
  account: 'account-outline',
  organizations: 'mosque-outline',
  messages: 'email-outline',
  posts: 'car-outline',
  school: 'school-outline',
  premium: 'crown-outline',
  security: 'shield-check-outline',
  tools: 'book-open-page-variant-outline',
  location: 'map-marker-outline',
  offlineCopy: 'cloud-off-outline',
  people: 'account-group-outline',
  services: 'web',
} as const;

interface TopicSectionProps {
  title: string;
  tone: Tone;
  topics: (keyof typeof TOPIC_ICONS)[];
}

function TopicSection({ title, tone, topics }: TopicSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={title}>
      <RowGroup>
        {topics.map(topic => (
          <ExplanationRow
            key={topic}
            icon={TOPIC_ICONS[topic]}
            tone={tone}
            title={t(`account.privacy.topics.${topic}.title`)}
            text={t(`account.privacy.topics.${topic}.text`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <Screen title={t('account.privacy.title')} subtitle={t('account.privacy.hint')}>
      <Column>
        <GradientCard>
          <Column gap={4}>
            <AppText variant="subtitle" weight="extrabold" color="onSky" align="center">
              {t('account.privacy.headline')}
            </AppText>
            <AppText color="onSky" align="center">
              {t('account.privacy.summary')}
            </AppText>
          </Column>
        </GradientCard>
        <Grid wideColumnCount={2} gap={16}>
          <TopicSection
            title={t('account.privacy.server')}
            tone="primary"
            topics={[
              'account',
              'organizations',
              'messages',
              'posts',
              'school',
              'premium',
              'security',
            ]}
          />
          <Column>
            <TopicSection
              title={t('account.privacy.device')}
              tone="success"
              topics={['tools', 'location', 'offlineCopy']}
            />
            <TopicSection
              title={t('account.privacy.sharing')}
              tone="info"
              topics={['people', 'services']}
            />
            {isSignedIn && <DataSection />}
          </Column>
        </Grid>
      </Column>
    </Screen>
  );
}
