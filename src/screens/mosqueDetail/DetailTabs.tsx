import type { OrganizationDetail } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { useIsWide } from '../../hooks/useIsWide';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { OrganizationEventsSection } from '../events/OrganizationEventsSection';
import { AboutSection } from './AboutSection';
import { FacilitiesSection } from './FacilitiesSection';
import { GallerySection } from './GallerySection';
import { ListingNotes } from './ListingNotes';
import { MediaSection } from './MediaSection';
import { StaffSection } from './StaffSection';
import { TimesSection } from './TimesSection';

interface DetailTab {
  name: 'times' | 'about' | 'events' | 'staff' | 'media';
  isAvailable: boolean;
  content: ReactNode;
}

interface DetailTabsProps {
  organization: OrganizationDetail;
  /** From the URL. An unknown name selects the first tab. */
  tabName: string | undefined;
}

/** When wide, the times and the facilities stand beside the tabs instead of inside the first one. */
export function DetailTabs({ organization, tabName }: DetailTabsProps): ReactNode {
  const { t } = useTranslation();
  const { setParams } = useAppNavigation();
  const isWide = useIsWide();
  const { id, isClaimed, staff, facilities, gallery, youtubeChannelId, mixlrUsername } =
    organization;
  const isMosque = organization.type === 'mosque';

  const allTabs: DetailTab[] = [
    {
      name: 'times',
      isAvailable: isMosque && !isWide,
      content: <TimesSection mosque={organization} />,
    },
    { name: 'about', isAvailable: true, content: <AboutSection organization={organization} /> },
    {
      name: 'events',
      isAvailable: isClaimed,
      content: <OrganizationEventsSection organizationId={id} />,
    },
    { name: 'staff', isAvailable: staff.length > 0, content: <StaffSection staff={staff} /> },
    {
      name: 'media',
      isAvailable: Boolean(youtubeChannelId ?? mixlrUsername),
      content: <MediaSection organization={organization} />,
    },
  ];
  const tabs = allTabs.filter(tab => tab.isAvailable);
  const activeTab = tabs.find(tab => tab.name === tabName) ?? tabs[0];

  return (
    <>
      {tabs.length > 1 && (
        <SegmentedControl
          accessibilityLabel={t('finder.detail.sections')}
          options={tabs.map(({ name }) => ({
            value: name,
            label: t(`finder.detail.tabs.${name}`),
          }))}
          value={activeTab?.name}
          onChange={tab => setParams({ tab })}
        />
      )}
      {activeTab?.content}
      {activeTab === tabs[0] && (
        <>
          {!isWide && <FacilitiesSection facilities={facilities} />}
          <GallerySection gallery={gallery} />
          <ListingNotes organization={organization} />
        </>
      )}
    </>
  );
}
