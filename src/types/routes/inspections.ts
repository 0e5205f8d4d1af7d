export type InspectionsRoutes = {
  InspectionDetail: { inspectionId: string };
  InspectionResults: { taxId: string };
  InspectionPlan: undefined;
  /** `taxId` fills in the field for a new subscription. */
  Subscriptions: { taxId?: string } | undefined;
};
