import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthRoutes = {
  SignIn: undefined;
  CreateWorkspace: undefined;
  AcceptInvitation: { server?: string; code?: string } | undefined;
  ResetPassword: { email?: string } | undefined;
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;
