import {
  FEE_PATHS,
  feeAdjustmentSchema,
  feePaymentSchema,
  formatReceiptNumber,
  paymentCursorSchema,
  paymentListQuerySchema,
  receiptQuerySchema,
  schoolRecordParamsSchema,
} from '@riwaq/core';
import type { Router } from 'express';
import { requireRole } from '../../http/authorization';
import { requireFound } from '../../http/httpErrors';
import { createPage, decodeCursor } from '../../http/pagination';
import { createRateLimiter } from '../../http/rateLimiter';
import { PDF_RATE_LIMIT } from '../../http/sharedRateLimits';
import { sendPdf } from '../../pdf/sendPdf';
import type { ServerContext } from '../../serverContext';
import { requireSchoolAdmin } from '../school/schoolAuthorization';
import { getSchoolSettings } from '../school/structureQueries';
import {
  FEE_READER_ROLES,
  recordPayment,
  requireChargeDetail,
  reversePayment,
} from './chargeService';
import { findPayment, listPayments } from './paymentQueries';

export function registerPaymentRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;
  const pdfLimiter = createRateLimiter(pool, PDF_RATE_LIMIT);

  router.get(FEE_PATHS.payments, async (request, response) => {
    const { organizationId } = await requireSchoolAdmin(context, request);
    const { cursor, query = '' } = paymentListQuerySchema.parse(request.query);
    const payments = await listPayments(
      pool,
      organizationId,
      query,
      decodeCursor(cursor, paymentCursorSchema),
    );
    response.json(createPage(payments, payment => [payment.paidOn, payment.receiptNumber]));
  });

  router.put(FEE_PATHS.payment, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const { id } = schoolRecordParamsSchema.parse(request.params);
    await recordPayment(pool, access, id, feePaymentSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.put(FEE_PATHS.reversal, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const { id } = schoolRecordParamsSchema.parse(request.params);
    await reversePayment(pool, access, id, feeAdjustmentSchema.parse(request.body).reason);
    response.sendStatus(204);
  });

  router.get(FEE_PATHS.receipt, async (request, response) => {
    const access = await requireRole(context, request, FEE_READER_ROLES);
    const { organizationId, id } = schoolRecordParamsSchema.parse(request.params);
    const { language } = receiptQuerySchema.parse(request.query);
    await pdfLimiter.consumeAttempt(access.userId);
    const payment = requireFound(await findPayment(pool, organizationId, id), 'payment');
    const charge = await requireChargeDetail(pool, access, payment.chargeId);
    const { currency } = await getSchoolSettings(pool, organizationId);
    const { renderReceiptPdf } = await import('./renderReceiptPdf');
    const pdf = await renderReceiptPdf({
      organizationName: access.organizationName,
      today: access.today,
      payment,
      charge,
      currency,
      language,
    });
    sendPdf(response, `receipt-${formatReceiptNumber(payment.receiptNumber)}`, pdf);
  });
}
