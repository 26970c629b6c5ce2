import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/layout/Flex';
import { Grid } from '../../components/layout/Grid';
import { Screen } from '../../components/layout/Screen';
import { VerifyEmailNotice } from '../../components/states/VerifyEmailNotice';
import { useIsSignedIn } from '../../hooks/useCurrentUser';
import { AppearanceSection } from './AppearanceSection';
import { AppInformationSection } from './AppInformationSection';
import { DataSection } from './DataSection';
import { GuestCard } from './GuestCard';
import { OrganizationsSection } from './OrganizationsSection';
import { PreferencesSection } from './PreferencesSection';
import { PremiumLinkCard } from './PremiumLinkCard';
import { ProfileCard } from './ProfileCard';
import { SecuritySection } from './SecuritySection';
import { SignOutButton } from './SignOutButton';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <Screen title={isSignedIn ? t('navigation.account') : t('navigation.settings')}>
      <Grid wideColumnCount={2} gap={16}>
        {isSignedIn ? <ProfileCard /> : <GuestCard />}
        <PremiumLinkCard />
      </Grid>
      <VerifyEmailNotice />
      <Grid wideColumnCount={2} gap={16}>
        <Column>
          <AppearanceSection />
          <PreferencesSection />
          {isSignedIn && <OrganizationsSection />}
        </Column>
        <Column>
          {isSignedIn && <SecuritySection />}
          {isSignedIn && <DataSection />}
          <AppInformationSection />
          {isSignedIn && <SignOutButton />}
        </Column>
      </Grid>
    </Screen>
  );
}
