import {
  buildPath,
  FEE_PATHS,
  type ChargeFilter,
  type Fee,
  type FeeAdjustmentInput,
  type FeeCharge,
  type FeeChargeDetail,
  type FeeInput,
  type FeePayment,
  type FeePaymentInput,
  type FeePreviewInput,
  type FeePreviewPeriod,
  type FeeRevisionInput,
  type FeeSummary,
  type Page,
  type SchoolRecordKey,
} from '@riwaq/core';
import { t } from 'i18next';
import { submitWrite, type WriteThunk } from '../store/writeQueue/submitWrite';
import { baseApi, CURSOR_PAGINATION } from './baseApi';

type SchoolFilter<Filter> = Filter & { organizationId: string };

// A change to enrolments or terms also changes charges.
const PROVIDED_TAGS = ['Fee', 'Student'];

const feesApi = baseApi.enhanceEndpoints({ addTagTypes: PROVIDED_TAGS }).injectEndpoints({
  endpoints: build => ({
    getFees: build.query<Fee[], string>({
      query: organizationId => buildPath(FEE_PATHS.fees, { organizationId }),
      providesTags: PROVIDED_TAGS,
    }),
    getFeeSummary: build.query<FeeSummary, string>({
      query: organizationId => buildPath(FEE_PATHS.summary, { organizationId }),
      providesTags: PROVIDED_TAGS,
    }),
    previewFee: build.query<FeePreviewPeriod[], SchoolFilter<FeePreviewInput>>({
      query: ({ organizationId, ...data }) => ({
        method: 'POST',
        url: buildPath(FEE_PATHS.preview, { organizationId }),
        data,
      }),
      providesTags: PROVIDED_TAGS,
    }),
    listCharges: build.infiniteQuery<Page<FeeCharge>, SchoolFilter<ChargeFilter>, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { organizationId, ...filter }, pageParam }) => ({
        url: buildPath(FEE_PATHS.charges, { organizationId }),
        params: { ...filter, cursor: pageParam },
      }),
      providesTags: PROVIDED_TAGS,
    }),
    listPayments: build.infiniteQuery<Page<FeePayment>, SchoolFilter<{ query: string }>, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { organizationId, query }, pageParam }) => ({
        url: buildPath(FEE_PATHS.payments, { organizationId }),
        params: { query, cursor: pageParam },
      }),
      providesTags: PROVIDED_TAGS,
    }),
    getCharge: build.query<FeeChargeDetail, SchoolRecordKey>({
      query: key => buildPath(FEE_PATHS.charge, key),
      providesTags: PROVIDED_TAGS,
    }),
    getStudentCharges: build.query<FeeCharge[], SchoolFilter<{ studentId: string }>>({
      query: ids => buildPath(FEE_PATHS.studentCharges, ids),
      providesTags: PROVIDED_TAGS,
    }),
    getFamilyCharges: build.query<FeeCharge[], string>({
      query: organizationId => buildPath(FEE_PATHS.familyCharges, { organizationId }),
      providesTags: PROVIDED_TAGS,
    }),
  }),
});

export const {
  useGetFeesQuery,
  useGetFeeSummaryQuery,
  usePreviewFeeQuery,
  useListChargesInfiniteQuery,
  useListPaymentsInfiniteQuery,
  useGetChargeQuery,
  useGetStudentChargesQuery,
  useGetFamilyChargesQuery,
} = feesApi;

const invalidatedTags = ['Fee'];

export function createFee(key: SchoolRecordKey, fee: FeeInput): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(FEE_PATHS.fee, key),
    body: fee,
    label: t('school.writes.save', { name: fee.name }),
    invalidatedTags,
  });
}

export function reviseFee(key: SchoolRecordKey, revision: FeeRevisionInput): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(FEE_PATHS.revision, key),
    body: revision,
    label: t('school.writes.save', { name: revision.name }),
    invalidatedTags,
  });
}

export function setFeeStopped(key: SchoolRecordKey, name: string, isStopped: boolean): WriteThunk {
  return submitWrite({
    method: isStopped ? 'PUT' : 'DELETE',
    path: buildPath(FEE_PATHS.stop, key),
    label: t(isStopped ? 'fees.stop.write' : 'fees.resume.write', { name }),
    invalidatedTags,
  });
}

export function deleteFee(key: SchoolRecordKey, name: string): WriteThunk {
  return submitWrite({
    method: 'DELETE',
    path: buildPath(FEE_PATHS.fee, key),
    label: t('school.writes.remove', { name }),
    invalidatedTags,
  });
}

export function recordPayment(
  key: SchoolRecordKey,
  payment: FeePaymentInput,
  studentName: string,
): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(FEE_PATHS.payment, key),
    body: payment,
    label: t('fees.payment.write', { name: studentName }),
    invalidatedTags,
  });
}

export function reversePayment(
  organizationId: string,
  { id, studentName }: FeePayment,
  reversal: FeeAdjustmentInput,
): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(FEE_PATHS.reversal, { organizationId, id }),
    body: reversal,
    label: t('fees.reversal.write', { name: studentName }),
    invalidatedTags,
  });
}

export function waiveCharge(
  organizationId: string,
  { id, studentName }: FeeCharge,
  waiver: FeeAdjustmentInput,
): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(FEE_PATHS.waiver, { organizationId, id }),
    body: waiver,
    label: t('fees.waiver.write', { name: studentName }),
    invalidatedTags,
  });
}

export function removeWaiver(organizationId: string, { id, studentName }: FeeCharge): WriteThunk {
  return submitWrite({
    method: 'DELETE',
    path: buildPath(FEE_PATHS.waiver, { organizationId, id }),
    label: t('fees.waiver.removeWrite', { name: studentName }),
    invalidatedTags,
  });
}
