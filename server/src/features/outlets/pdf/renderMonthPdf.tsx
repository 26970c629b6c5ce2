import { View } from '@react-pdf/renderer';
import {
  FIXED_COLORS,
  formatCalendarDate,
  formatShortDateRange,
  formatWallClockTime,
  LIGHT_PALETTE,
  listCongregationSummaries,
  listDates,
  OUTLET_TEXTS,
  resolvePrayerDay,
  translateUnnamedMosque,
  type CongregationSummary,
  type DateRange,
  type OrganizationSummary,
  type OutletOptions,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { PdfBrand } from '../../../pdf/PdfBrand';
import { PdfRow } from '../../../pdf/PdfRow';
import { PdfSinglePage } from '../../../pdf/PdfSinglePage';
import { PdfSkyHeader } from '../../../pdf/PdfSkyHeader';
import { PdfText } from '../../../pdf/PdfText';
import { renderPdf } from '../../../pdf/renderPdf';
import { listMonthNotes } from '../monthNotes';
import { MonthTable } from './MonthTable';
import { PdfQrCode } from './PdfQrCode';

interface MonthPdfInput {
  organization: OrganizationSummary;
  month: DateRange;
  /** Null while the organization is not listed. */
  publicPageUrl: string | null;
  options: OutletOptions;
}

/** Two rows of tiles, which leaves the table enough height for 31 days. */
const MAX_CONGREGATION_COUNT = 6;
const LONG_NAME_LENGTH = 30;

function CongregationTile({
  summary,
  options,
}: {
  summary: CongregationSummary;
  options: OutletOptions;
}): ReactNode {
  const { language, timeFormat } = options;
  return (
    <View
      style={{
        flexGrow: 1,
        flexBasis: '30%',
        paddingVertical: 6,
        paddingHorizontal: 10,
        borderRadius: 8,
        backgroundColor: LIGHT_PALETTE.background,
      }}
    >
      <PdfRow style={{ gap: 6 }}>
        <View style={{ flex: 1 }}>
          <PdfText isBold color={LIGHT_PALETTE.primary} maxLines={1}>
            {summary.name}
          </PdfText>
        </View>
        <PdfText size={7.5} color={LIGHT_PALETTE.secondary}>
          {formatShortDateRange(summary, language)}
        </PdfText>
      </PdfRow>
      <PdfRow style={{ columnGap: 10, flexWrap: 'wrap' }}>
        {summary.times.map(time => (
          <PdfText key={time} size={11} isBold>
            {formatWallClockTime(time, timeFormat, language)}
          </PdfText>
        ))}
      </PdfRow>
    </View>
  );
}

export function renderMonthPdf({
  organization,
  month,
  publicPageUrl,
  options,
}: MonthPdfInput): Promise<Buffer> {
  const { language } = options;
  const { name, address, timetable } = translateUnnamedMosque(organization, language);
  const days = listDates(month).map(date => resolvePrayerDay(timetable, date));
  const congregations = listCongregationSummaries(days, language).slice(0, MAX_CONGREGATION_COUNT);
  const heading = `${OUTLET_TEXTS[language].prayerTimes} · ${formatCalendarDate(month.startDate, 'monthYear', language)}`;

  return renderPdf(
    { title: `${name} · ${heading}`, language },
    <PdfSinglePage>
      <PdfSkyHeader height={112} skylineScale={0.76}>
        <PdfText size={13} isBold color={FIXED_COLORS.gold}>
          {heading}
        </PdfText>
        <PdfText
          size={name.length > LONG_NAME_LENGTH ? 15 : 23}
          isBold
          color={FIXED_COLORS.onSky}
          maxLines={2}
        >
          {name}
        </PdfText>
        <PdfText size={9} color={FIXED_COLORS.onSky} maxLines={1}>
          {address}
        </PdfText>
      </PdfSkyHeader>
      <MonthTable days={days} hijriOffsetDays={timetable.hijriOffsetDays} options={options} />
      <PdfRow style={{ gap: 6, flexWrap: 'wrap', alignItems: 'stretch' }}>
        {congregations.map((summary, index) => (
          <CongregationTile key={index} summary={summary} options={options} />
        ))}
      </PdfRow>
      <PdfRow style={{ gap: 10 }}>
        {publicPageUrl && <PdfQrCode url={publicPageUrl} size={46} />}
        <View style={{ flex: 1, gap: 1 }}>
          {publicPageUrl && (
            <PdfText size={9} isBold maxLines={1}>
              {publicPageUrl.replace(/\?.*/, '')}
            </PdfText>
          )}
          {listMonthNotes(timetable, days, language).map(note => (
            <PdfText key={note} size={8} color={LIGHT_PALETTE.secondary}>
              {note}
            </PdfText>
          ))}
        </View>
        <PdfBrand size={18} />
      </PdfRow>
    </PdfSinglePage>,
  );
}
