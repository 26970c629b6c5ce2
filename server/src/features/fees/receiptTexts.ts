import type { Language } from '@riwaq/core';

const ENGLISH_TEXTS = {
  title: 'Receipt',
  received: 'Received with thanks',
  reversed: 'This payment was reversed on',
  student: 'Student',
  className: 'Class',
  fee: 'Fee',
  period: 'Period',
  method: 'Paid by',
  note: 'Note',
  recorder: 'Recorded by',
  statement: 'This charge on',
  charged: 'Charged',
  paid: 'Paid so far',
  balance: 'Left to pay',
  methods: {
    cash: 'Cash',
    transfer: 'Bank transfer',
    card: 'Card',
    cheque: 'Cheque',
    other: 'Other',
  },
};

export const RECEIPT_TEXTS: Record<Language, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  ar: {
    title: 'إيصال',
    received: 'تم الاستلام مع الشكر',
    reversed: 'أُلغيت هذه الدفعة في',
    student: 'الطالب',
    className: 'الصف',
    fee: 'الرسوم',
    period: 'الفترة',
    method: 'طريقة الدفع',
    note: 'ملاحظة',
    recorder: 'المستلم',
    statement: 'حالة المطالبة في',
    charged: 'المبلغ المطلوب',
    paid: 'المدفوع حتى الآن',
    balance: 'المتبقي',
    methods: { cash: 'نقدًا', transfer: 'تحويل بنكي', card: 'بطاقة', cheque: 'شيك', other: 'أخرى' },
  },
};
