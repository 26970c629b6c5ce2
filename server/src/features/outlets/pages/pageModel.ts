import {
  getOutletStatus,
  OUTLET_TEXTS,
  type OutletPageQuery,
  type OutletStatus,
  type OutletTexts,
} from '@riwaq/core';
import type { OutletContent } from '../outletContent';
import { PAGE_TEXTS, type PageTexts } from './pageTexts';

/** The input of every section of a page. */
export interface PageModel extends OutletContent, OutletStatus {
  query: OutletPageQuery;
  texts: OutletTexts & PageTexts;
}

export function createPageModel(content: OutletContent, query: OutletPageQuery): PageModel {
  return {
    ...content,
    ...getOutletStatus(content.organization.timetable, content.now, query.language),
    query,
    texts: { ...OUTLET_TEXTS[query.language], ...PAGE_TEXTS[query.language] },
  };
}

/** A relative link to the same page with `changes` applied to its query. */
export function buildQueryLink(query: OutletPageQuery, changes: Partial<OutletPageQuery>): string {
  return `?${new URLSearchParams({ ...query, ...changes })}`;
}
