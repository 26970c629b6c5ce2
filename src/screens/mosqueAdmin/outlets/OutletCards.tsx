import {
  buildOutletPath,
  buildPath,
  OUTLET_PATHS,
  OUTLET_TEXTS,
  type OrganizationDetail,
  type OutletName,
  type OutletOptions,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/layout/Flex';
import { useExportMonthPdf } from '../../../hooks/useExportMonthPdf';
import { useToday } from '../../../hooks/useNow';
import { useSharing } from '../../../hooks/useSharing';
import { useAppServices } from '../../../platform/appServices';
import { DisplayPreview } from './DisplayPreview';
import { CopyRow, OutletCard } from './OutletCard';

interface OutletProps {
  organization: OrganizationDetail;
  options: OutletOptions;
}

function useOutletUrl(outlet: OutletName, { organization, options }: OutletProps): string {
  return useAppServices().serverUrl + buildOutletPath(outlet, organization.slug, options);
}

export function DisplayCard(props: OutletProps): ReactNode {
  const { t } = useTranslation();
  const url = useOutletUrl('display', props);
  return (
    <OutletCard
      icon="monitor"
      tone="primary"
      title={t('outlets.display.title')}
      description={t('outlets.display.description')}
      previewUrl={url}
    >
      <DisplayPreview {...props} />
      <CopyRow text={url} label={t('outlets.copyLink')} variant="primary" />
    </OutletCard>
  );
}

export function PublicPageCard(props: OutletProps): ReactNode {
  const { t } = useTranslation();
  const url = useOutletUrl('publicPage', props);
  return (
    <OutletCard
      icon="web"
      tone="info"
      title={t('outlets.publicPage.title')}
      description={t(`outlets.publicPage.${props.organization.type}Description`)}
      previewUrl={url}
    >
      <CopyRow text={url} label={t('outlets.copyLink')} />
    </OutletCard>
  );
}

export function EmbedCard(props: OutletProps): ReactNode {
  const { t } = useTranslation();
  const url = useOutletUrl('embed', props);
  const frameTitle = OUTLET_TEXTS[props.options.language].prayerTimes;
  const markup = `<iframe src="${url}" title="${frameTitle}" width="400" height="620" style="max-width:100%;border:0;border-radius:16px"></iframe>`;
  return (
    <OutletCard
      icon="code-tags"
      tone="success"
      title={t('outlets.embed.title')}
      description={t('outlets.embed.description')}
      previewUrl={url}
    >
      <CopyRow text={markup} label={t('outlets.copyCode')} />
    </OutletCard>
  );
}

export function CalendarCard(props: OutletProps): ReactNode {
  const { t } = useTranslation();
  const url = useOutletUrl('calendar', props);
  return (
    <OutletCard
      icon="calendar-sync-outline"
      tone="danger"
      title={t('outlets.calendar.title')}
      description={t('outlets.calendar.description')}
    >
      <CopyRow text={url} label={t('outlets.copyLink')} />
    </OutletCard>
  );
}

export function PrintCard({ organization, options }: OutletProps): ReactNode {
  const { t } = useTranslation();
  const { exportFile } = useSharing();
  const exportMonthPdf = useExportMonthPdf(options);
  const today = useToday(organization.timetable.timeZone);

  function exportPoster(): Promise<void> {
    return exportFile({
      path: buildPath(OUTLET_PATHS.posterPdf, { organizationId: organization.id }),
      params: options,
      name: `${organization.name} ${t('outlets.print.poster')}`,
      format: 'pdf',
    });
  }

  return (
    <OutletCard
      icon="printer-outline"
      tone="warning"
      title={t('outlets.print.title')}
      description={t('outlets.print.description')}
    >
      <Row isWrapping>
        <Button
          isCompact
          isExpanded
          variant="secondary"
          icon="qrcode"
          label={t('outlets.print.poster')}
          onPress={exportPoster}
        />
        {organization.type === 'mosque' && (
          <Button
            isCompact
            isExpanded
            variant="secondary"
            icon="calendar-month-outline"
            label={t('outlets.print.month')}
            onPress={() => exportMonthPdf(organization, today)}
          />
        )}
      </Row>
    </OutletCard>
  );
}
