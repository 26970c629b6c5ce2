import {
  buildPath,
  STUDENT_PATHS,
  type Invitation,
  type StudentAccountKey,
  type StudentAccounts,
  type StudentInvitationInput,
  type UninvitedGuardians,
} from '@riwaq/core';
import { baseApi } from './baseApi';
import type { StudentKey } from './studentRecordsApi';

type InvitationArguments = StudentInvitationInput & {
  organizationId: string;
  invitationId: string;
};

const studentAccountsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Student', 'Team'] })
  .injectEndpoints({
    endpoints: build => ({
      getStudentAccounts: build.query<StudentAccounts, StudentKey>({
        query: key => buildPath(STUDENT_PATHS.accounts, key),
        providesTags: ['Team'],
      }),
      createStudentInvitation: build.mutation<Invitation, InvitationArguments>({
        query: ({ organizationId, invitationId, ...data }) => ({
          method: 'PUT',
          url: buildPath(STUDENT_PATHS.invitation, { organizationId, invitationId }),
          data,
        }),
        invalidatesTags: ['Team'],
      }),
      unlinkStudentAccount: build.mutation<void, StudentAccountKey & { organizationId: string }>({
        query: key => ({ method: 'DELETE', url: buildPath(STUDENT_PATHS.account, key) }),
        invalidatesTags: ['Team'],
      }),
      getUninvitedGuardians: build.query<UninvitedGuardians, string>({
        query: organizationId => buildPath(STUDENT_PATHS.guardianInvitations, { organizationId }),
        providesTags: ['Student', 'Team'],
      }),
      inviteGuardians: build.mutation<UninvitedGuardians, string>({
        query: organizationId => ({
          method: 'POST',
          url: buildPath(STUDENT_PATHS.guardianInvitations, { organizationId }),
        }),
        invalidatesTags: ['Team'],
      }),
    }),
  });

export const {
  useGetStudentAccountsQuery,
  useCreateStudentInvitationMutation,
  useUnlinkStudentAccountMutation,
  useGetUninvitedGuardiansQuery,
  useInviteGuardiansMutation,
} = studentAccountsApi;
