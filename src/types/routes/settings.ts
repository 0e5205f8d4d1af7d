export type SettingsRoutes = {
  TabEditor: undefined;
  About: undefined;
};
