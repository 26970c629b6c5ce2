import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { SupporterMark } from '../../../components/common/SupporterMark';
import { Column } from '../../../components/layout/Flex';
import { Grid } from '../../../components/layout/Grid';
import { Screen } from '../../../components/layout/Screen';
import { combineQueries, QueryView } from '../../../components/states/QueryView';
import { SignInInvitation } from '../../../components/states/SignInInvitation';
import { useIsSignedIn } from '../../../hooks/useCurrentUser';
import { useIsPremium } from '../../../hooks/useIsPremium';
import { useGetCurrentUserQuery } from '../../../services/currentUserApi';
import { useGetPremiumStatusQuery } from '../../../services/premiumApi';
import { AppearanceSection } from '../AppearanceSection';
import { ExplanationRow } from '../ExplanationRow';
import { GradientCard } from '../GradientCard';
import { PurchasePanel } from './PurchasePanel';
import { SubscriptionCard } from './SubscriptionCard';

const BENEFITS = [
  { name: 'mark', icon: 'crown-outline', tone: 'warning' },
  { name: 'themes', icon: 'palette-outline', tone: 'primary' },
  { name: 'history', icon: 'chart-bar', tone: 'success' },
] as const;

const ALWAYS_REFETCH = { refetchOnMountOrArgChange: true };

function PremiumIntroduction(): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  return (
    <Column>
      <GradientCard>
        <Column gap={4} align="center">
          <SupporterMark size={48} style={{ marginBottom: 4 }} />
          <AppText variant="title" color="onSky" align="center">
            {isPremium ? t('premium.thanks') : t('premium.headline')}
          </AppText>
          <AppText color="onSky" align="center">
            {t('premium.summary')}
          </AppText>
        </Column>
      </GradientCard>
      <RowGroup>
        {BENEFITS.map(({ name, icon, tone }) => (
          <ExplanationRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`premium.benefits.${name}.title`)}
            text={t(`premium.benefits.${name}.text`)}
          />
        ))}
      </RowGroup>
    </Column>
  );
}

function SupporterExtras(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        <ListRow
          icon="chart-bar"
          tone="success"
          title={t('premium.openHistory')}
          to={{ screen: 'TasbihHistory' }}
        />
      </RowGroup>
      <AppearanceSection />
    </>
  );
}

function SubscriptionPanel(): ReactNode {
  const isPremium = useIsPremium();
  const query = combineQueries(
    useGetCurrentUserQuery(undefined, ALWAYS_REFETCH),
    useGetPremiumStatusQuery(undefined, ALWAYS_REFETCH),
  );
  return (
    <QueryView isCompact query={query}>
      {([user, { subscription, availableStores }]) => (
        <Column style={{ flexGrow: 1 }}>
          {subscription && <SubscriptionCard subscription={subscription} />}
          {isPremium ? (
            <SupporterExtras />
          ) : (
            <PurchasePanel availableStores={availableStores} userId={user.id} />
          )}
        </Column>
      )}
    </QueryView>
  );
}

export function PremiumScreen(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <Screen title={t('premium.title')}>
      <Grid wideColumnCount={2} gap={16}>
        <PremiumIntroduction />
        {isSignedIn ? <SubscriptionPanel /> : <SignInInvitation isCompact />}
      </Grid>
    </Screen>
  );
}
