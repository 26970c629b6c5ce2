import {
  buildPath,
  TEAM_PATHS,
  type Invitation,
  type InvitationInput,
  type Page,
  type ReceivedInvitation,
  type Role,
  type TeamMember,
} from '@riwaq/core';
import { baseApi, CURSOR_PAGINATION } from './baseApi';

type InvitationKey = { organizationId: string; invitationId: string };
type MemberFilter = { organizationId: string; query: string; role?: Role };

const teamApi = baseApi.enhanceEndpoints({ addTagTypes: ['Team', 'CurrentUser'] }).injectEndpoints({
  endpoints: build => ({
    listTeamMembers: build.infiniteQuery<Page<TeamMember>, MemberFilter, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { organizationId, ...filter }, pageParam: cursor }) => ({
        url: buildPath(TEAM_PATHS.members, { organizationId }),
        params: { ...filter, cursor },
      }),
      providesTags: ['Team'],
    }),
    removeMemberRole: build.mutation<void, { organizationId: string; userId: string; role: Role }>({
      query: key => ({ method: 'DELETE', url: buildPath(TEAM_PATHS.memberRole, key) }),
      invalidatesTags: ['Team', 'CurrentUser'],
    }),
    listInvitations: build.infiniteQuery<Page<Invitation>, string, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: organizationId, pageParam: cursor }) => ({
        url: buildPath(TEAM_PATHS.invitations, { organizationId }),
        params: { cursor },
      }),
      providesTags: ['Team'],
    }),
    createInvitation: build.mutation<Invitation, InvitationKey & InvitationInput>({
      query: ({ role, email, ...key }) => ({
        method: 'PUT',
        url: buildPath(TEAM_PATHS.invitation, key),
        data: { role, email },
      }),
      invalidatesTags: ['Team'],
    }),
    revokeInvitation: build.mutation<void, InvitationKey>({
      query: key => ({ method: 'DELETE', url: buildPath(TEAM_PATHS.invitation, key) }),
      invalidatesTags: ['Team'],
    }),
    confirmInvitation: build.mutation<void, InvitationKey>({
      query: key => ({ method: 'PUT', url: buildPath(TEAM_PATHS.confirmation, key) }),
      invalidatesTags: ['Team', 'CurrentUser'],
    }),
    getReceivedInvitation: build.query<ReceivedInvitation, string>({
      query: code => buildPath(TEAM_PATHS.receivedInvitation, { code }),
      providesTags: ['Team'],
    }),
    redeemInvitation: build.mutation<ReceivedInvitation, string>({
      query: code => ({ method: 'PUT', url: buildPath(TEAM_PATHS.redemption, { code }) }),
      invalidatesTags: ['Team'],
    }),
    listRedeemedInvitations: build.query<ReceivedInvitation[], void>({
      query: () => TEAM_PATHS.redeemedInvitations,
      providesTags: ['Team'],
    }),
  }),
});

export const {
  useListTeamMembersInfiniteQuery,
  useRemoveMemberRoleMutation,
  useListInvitationsInfiniteQuery,
  useCreateInvitationMutation,
  useRevokeInvitationMutation,
  useConfirmInvitationMutation,
  useGetReceivedInvitationQuery,
  useLazyGetReceivedInvitationQuery,
  useRedeemInvitationMutation,
  useListRedeemedInvitationsQuery,
} = teamApi;
