import { View } from '@react-pdf/renderer';
import {
  formatCalendarDate,
  formatHijriDayMonth,
  formatOutletTime,
  FRIDAY,
  getDateParts,
  getWeekday,
  LIGHT_PALETTE,
  OUTLET_TEXTS,
  type OutletOptions,
  type OutletTexts,
  type PrayerDay,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { PdfRow } from '../../../pdf/PdfRow';
import { PdfText } from '../../../pdf/PdfText';
import { listMonthColumnGroups, type MonthColumn, type MonthColumnGroup } from './monthColumns';

interface MonthTableProps {
  days: PrayerDay[];
  hijriOffsetDays: number;
  options: OutletOptions;
}

interface DayRowProps extends Omit<MonthTableProps, 'days'> {
  day: PrayerDay;
  columns: MonthColumn[];
}

const { primary, primaryTint, secondary, text, border } = LIGHT_PALETTE;
const DATE_CELL_STYLE = { width: 62, paddingHorizontal: 6 };
const HIJRI_CELL_STYLE = { width: 78 };

function HeaderRow({
  groups,
  texts,
}: {
  groups: MonthColumnGroup[];
  texts: OutletTexts;
}): ReactNode {
  return (
    <PdfRow
      style={{
        height: 30,
        alignItems: 'flex-start',
        borderBottomWidth: 1.2,
        borderBottomColor: primary,
      }}
    >
      <View style={DATE_CELL_STYLE}>
        <PdfText isBold color={primary}>
          {texts.date}
        </PdfText>
      </View>
      <View style={HIJRI_CELL_STYLE}>
        <PdfText isBold color={primary}>
          {texts.hijriDate}
        </PdfText>
      </View>
      {groups.map(({ name, columns }) => (
        <View key={name} style={{ flex: columns.length }}>
          <PdfText isBold color={primary} align="center">
            {texts.prayerNames[name]}
          </PdfText>
          <PdfRow>
            {columns.map(({ kind }, index) => (
              <View key={index} style={{ flex: 1 }}>
                {kind && (
                  <PdfText size={7} color={secondary} align="center">
                    {texts[kind]}
                  </PdfText>
                )}
              </View>
            ))}
          </PdfRow>
        </View>
      ))}
    </PdfRow>
  );
}

function DayRow({ day, columns, hijriOffsetDays, options }: DayRowProps): ReactNode {
  const { language } = options;
  const isFriday = getWeekday(day.date) === FRIDAY;
  const weekday = formatCalendarDate(day.date, 'weekdayShort', language);
  const rowStyle = isFriday
    ? { backgroundColor: primaryTint, borderRadius: 4 }
    : { borderBottomWidth: 0.5, borderBottomColor: border };

  return (
    <PdfRow style={{ flex: 1, ...rowStyle }}>
      <PdfRow style={DATE_CELL_STYLE}>
        <View style={{ width: 16 }}>
          <PdfText size={9} isBold color={isFriday ? primary : text}>
            {String(getDateParts(day.date).day)}
          </PdfText>
        </View>
        <PdfText size={8} isBold={isFriday} color={isFriday ? primary : secondary}>
          {day.source === 'calculated' ? `${weekday}*` : weekday}
        </PdfText>
      </PdfRow>
      <View style={HIJRI_CELL_STYLE}>
        <PdfText size={7.5} color={secondary} maxLines={1}>
          {formatHijriDayMonth(day.date, hijriOffsetDays, language)}
        </PdfText>
      </View>
      {columns.map(({ kind, getTime }, index) => (
        <View key={index} style={{ flex: 1 }}>
          <PdfText
            size={9}
            isBold={kind === 'iqamah'}
            color={kind ? text : secondary}
            align="center"
          >
            {formatOutletTime(getTime(day)?.time, options)}
          </PdfText>
        </View>
      ))}
    </PdfRow>
  );
}

/** Its rows share the height that the page leaves. */
export function MonthTable({ days, ...rowProps }: MonthTableProps): ReactNode {
  const groups = listMonthColumnGroups(days);
  const columns = groups.flatMap(group => group.columns);
  return (
    <View style={{ flex: 1 }}>
      <HeaderRow groups={groups} texts={OUTLET_TEXTS[rowProps.options.language]} />
      {days.map(day => (
        <DayRow key={day.date} day={day} columns={columns} {...rowProps} />
      ))}
    </View>
  );
}
