export const API_BASE_PATH = '/api';

/** One invalid input field. `messageKey` names a text in the app's `validation` catalogue. */
export interface FieldIssue {
  path: string;
  messageKey: string;
  limit?: number;
}

export interface ApiErrorDetails {
  issues?: FieldIssue[];
  [name: string]: unknown;
}

/** `message` is technical. The app shows the translation of `code`, filled from `details`. */
export interface ApiErrorBody {
  error: { code: string; message: string; details: ApiErrorDetails };
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
