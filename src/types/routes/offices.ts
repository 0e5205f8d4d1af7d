export type OfficesRoutes = {
  OfficeDetail: { officeId: string };
};
