export type AccountRoutes = {
  SignIn: undefined;
  TeamPicker: undefined;
};
