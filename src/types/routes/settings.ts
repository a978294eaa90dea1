export interface SettingsRoutes {
  Settings: { page?: string } | undefined;
}
