export interface ActivityRoutes {
  /** `activityId` opens that activity's form. */
  Activities: { activityId?: string } | undefined;
}
