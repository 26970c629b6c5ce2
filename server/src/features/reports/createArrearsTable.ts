import {
  formatCalendarDate,
  formatMoney,
  formatSectionName,
  getDateParts,
  toMoneyText,
  type CalendarDate,
  type Language,
  type ReportScope,
  type ReportTable,
} from '@riwaq/core';
import { createCell, createFigureColumn, createTextColumn } from './reportCells';
import { REPORT_TEXTS } from './reportTexts';
import type { StudentArrears } from './tableReportQueries';

function formatShortDate(date: CalendarDate, language: Language): string {
  return `${formatCalendarDate(date, 'dayMonthShort', language)} ${getDateParts(date).year}`;
}

export function createArrearsTable(
  students: StudentArrears[],
  currency: string,
  scope: ReportScope,
  language: Language,
): ReportTable {
  const texts = REPORT_TEXTS[language];
  const totalBalance = students.reduce((total, student) => total + student.balance, 0);
  const chargeCount = students.reduce((total, student) => total + student.chargeCount, 0);
  return {
    title: texts.feeArrears,
    ...scope,
    figures: [
      { label: texts.overdue, text: formatMoney(totalBalance, currency, language) },
      { label: texts.students, text: String(students.length) },
      { label: texts.overdueCharges, text: String(chargeCount) },
    ],
    columns: [
      createTextColumn(texts.student),
      createTextColumn(texts.section),
      createTextColumn(texts.guardian, 2.4),
      createTextColumn(texts.phone, 2.8),
      createTextColumn(texts.dueSince, 2.3),
      createFigureColumn(texts.overdue, 1.9),
    ],
    rows: students.map(student => ({
      studentId: student.id,
      cells: [
        createCell(student.name),
        createCell(formatSectionName(student)),
        createCell(student.guardianName),
        createCell(student.guardianPhone),
        {
          text: formatShortDate(student.oldestDueDate, language),
          value: student.oldestDueDate,
        },
        {
          text: formatMoney(student.balance, currency, language),
          value: Number(toMoneyText(student.balance, currency)),
        },
      ],
    })),
  };
}
