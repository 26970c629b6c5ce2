import type { OrganizationSummary } from '../organizations/organizationTypes';

export const ACCOUNT_PATHS = {
  name: '/me/name',
  email: '/me/email',
  password: '/me/password',
  language: '/me/language',
  export: '/me/export',
  deletion: '/me/deletion',
} as const;

/** The user's rows, keyed by table name. */
export type AccountExport = Record<string, object[]>;

export interface AccountDeletionPreview {
  /** Each needs another admin before the account can be deleted. */
  soleAdminOrganizations: Pick<OrganizationSummary, 'id' | 'name' | 'type'>[];
  /** Deleting the account does not stop the store from charging for it. */
  hasRenewingSubscription: boolean;
}
