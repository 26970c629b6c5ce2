import { View } from '@react-pdf/renderer';
import {
  formatBillingPeriod,
  formatCalendarDate,
  formatMoney,
  formatReceiptNumber,
  LIGHT_PALETTE,
  type CalendarDate,
  type FeeCharge,
  type FeePayment,
  type Language,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { PdfPage } from '../../pdf/PdfPage';
import { PdfRow } from '../../pdf/PdfRow';
import { PdfText } from '../../pdf/PdfText';
import { renderPdf } from '../../pdf/renderPdf';
import { RECEIPT_TEXTS } from './receiptTexts';

interface Receipt {
  organizationName: string;
  today: CalendarDate;
  payment: FeePayment;
  charge: FeeCharge;
  currency: string;
  language: Language;
}

const LINE_STYLE = {
  padding: 8,
  gap: 12,
  borderBottomWidth: 0.5,
  borderBottomColor: LIGHT_PALETTE.border,
};

function ReceiptLine({ label, value }: { label: string; value: string | null }): ReactNode {
  if (!value) {
    return null;
  }
  return (
    <PdfRow style={LINE_STYLE}>
      <View style={{ flex: 1 }}>
        <PdfText size={11} color={LIGHT_PALETTE.secondary}>
          {label}
        </PdfText>
      </View>
      <View style={{ flex: 3 }}>
        <PdfText size={11} isBold align="end">
          {value}
        </PdfText>
      </View>
    </PdfRow>
  );
}

function ReceiptAmount({ payment, currency, language }: Receipt): ReactNode {
  const texts = RECEIPT_TEXTS[language];
  const { amount, reversedOn, reversalReason } = payment;
  const color = reversedOn ? LIGHT_PALETTE.danger : LIGHT_PALETTE.success;
  const backgroundColor = reversedOn ? LIGHT_PALETTE.dangerTint : LIGHT_PALETTE.successTint;
  return (
    <View style={{ padding: 20, gap: 2, borderRadius: 12, backgroundColor }}>
      <PdfText size={34} isBold color={color} align="center">
        {formatMoney(amount, currency, language)}
      </PdfText>
      <PdfText size={12} color={color} align="center">
        {reversedOn
          ? `${texts.reversed} ${formatCalendarDate(reversedOn, 'dayMonthYear', language)}: ${reversalReason}`
          : texts.received}
      </PdfText>
    </View>
  );
}

export function renderReceiptPdf(receipt: Receipt): Promise<Buffer> {
  const { organizationName, today, payment, charge, currency, language } = receipt;
  const texts = RECEIPT_TEXTS[language];
  const title = `${texts.title} ${formatReceiptNumber(payment.receiptNumber)}`;
  return renderPdf(
    { title, language },
    <PdfPage
      organizationName={organizationName}
      title={title}
      subtitle={formatCalendarDate(payment.paidOn, 'dayMonthYear', language)}
    >
      <ReceiptAmount {...receipt} />
      <View>
        <ReceiptLine label={texts.student} value={charge.studentName} />
        <ReceiptLine label={texts.className} value={charge.className} />
        <ReceiptLine label={texts.fee} value={charge.feeName} />
        <ReceiptLine label={texts.period} value={formatBillingPeriod(charge, language)} />
        <ReceiptLine label={texts.method} value={texts.methods[payment.method]} />
        <ReceiptLine label={texts.note} value={payment.note} />
        <ReceiptLine label={texts.recorder} value={payment.recorderName} />
      </View>
      <View>
        <View style={{ padding: 8 }}>
          <PdfText size={12} isBold color={LIGHT_PALETTE.primary}>
            {`${texts.statement} ${formatCalendarDate(today, 'dayMonthYear', language)}`}
          </PdfText>
        </View>
        <ReceiptLine label={texts.charged} value={formatMoney(charge.amount, currency, language)} />
        <ReceiptLine
          label={texts.paid}
          value={formatMoney(charge.paidAmount, currency, language)}
        />
        <ReceiptLine
          label={texts.balance}
          value={formatMoney(charge.balance, currency, language)}
        />
      </View>
    </PdfPage>,
  );
}
