export type AccountRoutes = {
  SignIn: undefined;
  SignUp: { email: string };
  RequestReset: { email: string };
  ConfirmReset: { email: string };
  TeamPicker: undefined;
  CreateTeam: undefined;
  JoinTeam: { inviteCode?: string };
  ChangePassword: undefined;
  DeleteAccount: undefined;
};
