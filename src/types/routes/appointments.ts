export type AppointmentsRoutes = {
  BookAppointment: { officeId?: string } | undefined;
  AppointmentConfirmation: { appointmentId: string };
  AppointmentDetail: { appointmentId: string };
};
