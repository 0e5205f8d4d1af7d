import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ComponentRef, type ReactElement, useRef } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { FormScreen } from '@/src/components/layout';
import type { RootNavigation } from '@/src/types/routes';

import { useBookAppointment } from '../../hooks/useBookAppointment';
import { bookingSchema, type BookingValues } from '../../rules/bookingSchema';
import { isSlotRefusal } from '../../rules/slotRefusal';
import { ConfirmSection } from './ConfirmSection';
import { OfficeAndTimeSections } from './OfficeAndTimeSections';
import { VisitorSection } from './VisitorSection';

export function BookingForm({ initialOfficeId }: { initialOfficeId: string }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const scrollRef = useRef<ComponentRef<typeof FormScreen>>(null);
  const booking = useBookAppointment();
  const form = useForm({
    defaultValues: { officeId: initialOfficeId, slotStart: '', visitorName: '', reason: '' },
    resolver: zodResolver(bookingSchema),
    mode: 'all',
  });

  function submitBooking(values: BookingValues): void {
    booking.mutate(values, {
      onSuccess: ({ id }) => navigation.replace('AppointmentConfirmation', { appointmentId: id }),
      onError(error) {
        if (isSlotRefusal(error)) {
          form.setValue('slotStart', '');
          scrollRef.current?.scrollTo({ y: 0, animated: false });
        }
      },
    });
  }

  return (
    <FormProvider {...form}>
      <FormScreen ref={scrollRef}>
        <OfficeAndTimeSections booking={booking} />
        <VisitorSection />
        <ConfirmSection booking={booking} onSubmit={() => form.handleSubmit(submitBooking)()} />
      </FormScreen>
    </FormProvider>
  );
}
