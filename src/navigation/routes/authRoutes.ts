import type { RouteTable } from '../routeTypes';

/** `next` is the path to open after success. */
type ReturnParams = { next?: string } | undefined;

export type AuthRouteParams = {
  SignIn: ReturnParams;
  SignUp: ReturnParams;
  ForgotPassword: undefined;
  ResetPassword: { token?: string } | undefined;
  VerifyEmail: { token?: string } | undefined;
};

const AUTH_ROUTE = { access: 'public', tab: null, isSidebarHidden: true } as const;

export const AUTH_ROUTES: RouteTable<AuthRouteParams> = {
  SignIn: {
    ...AUTH_ROUTE,
    path: 'sign-in',
    titleKey: 'auth.signIn',
    loadScreen: async () => (await import('../../screens/auth/SignInScreen')).SignInScreen,
  },
  SignUp: {
    ...AUTH_ROUTE,
    path: 'sign-up',
    titleKey: 'auth.createAccount',
    loadScreen: async () => (await import('../../screens/auth/SignUpScreen')).SignUpScreen,
  },
  ForgotPassword: {
    ...AUTH_ROUTE,
    path: 'forgot-password',
    titleKey: 'auth.forgot.title',
    loadScreen: async () =>
      (await import('../../screens/auth/RequestResetScreen')).RequestResetScreen,
  },
  ResetPassword: {
    ...AUTH_ROUTE,
    path: 'reset-password',
    titleKey: 'auth.reset.title',
    loadScreen: async () =>
      (await import('../../screens/auth/NewPasswordScreen')).NewPasswordScreen,
  },
  VerifyEmail: {
    ...AUTH_ROUTE,
    path: 'verify-email',
    titleKey: 'auth.verify.title',
    loadScreen: async () =>
      (await import('../../screens/auth/VerifyEmailScreen')).VerifyEmailScreen,
  },
};
