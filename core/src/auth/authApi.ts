export const AUTH_PATHS = {
  signUp: '/auth/signup',
  signIn: '/auth/login',
  refresh: '/auth/refresh',
  signOut: '/auth/logout',
  verificationEmail: '/auth/verification-email',
  verifyEmail: '/auth/verify-email',
  forgotPassword: '/auth/forgot-password',
  resetPassword: '/auth/reset-password',
} as const;

/** With the value `cookie`, the refresh token travels in an HttpOnly cookie instead of the body. */
export const TOKEN_TRANSPORT_HEADER = 'X-Token-Transport';

export interface SessionTokens {
  userId: string;
  accessToken: string;
  refreshToken?: string;
}
