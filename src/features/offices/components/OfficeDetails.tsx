import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Office } from '@/src/api/generated/sdk';
import { AppText, Card, Chip, DetailRow, ListRow, RowGroup } from '@/src/components/ui';
import { useGuardedNavigate } from '@/src/hooks/useGuardedNavigate';

import { OfficeContacts } from './OfficeContacts';
import { KIND_ICONS } from './officeIcons';
import { RouteButton } from './RouteButton';

export function OfficeDetails({ office }: { office: Office }): ReactElement {
  const { t } = useTranslation(['offices', 'appointments']);
  const navigate = useGuardedNavigate();

  return (
    <>
      <Card>
        <Chip tone="accent" icon={KIND_ICONS[office.kind]} label={office.region} />
        <AppText role="heading" variant="title">
          {office.name}
        </AppText>
        <DetailRow label={t('detail.address')} value={office.address} />
        {office.hours !== '' && <DetailRow label={t('detail.hours')} value={office.hours} />}
        <RouteButton office={office} />
      </Card>
      <OfficeContacts phones={office.phones} email={office.email} />
      <RowGroup>
        <ListRow
          icon="edit"
          title={t('detail.write')}
          description={t('detail.writeHint')}
          onPress={() =>
            navigate('AppealForm', { type: 'general', prefill: { recipientOfficeId: office.id } })
          }
        />
        {office.acceptsBookings ? (
          <ListRow
            icon="event"
            title={t('appointments:book.title')}
            description={t('appointments:book.description')}
            onPress={() => navigate('BookAppointment', { officeId: office.id })}
          />
        ) : (
          <ListRow icon="event-busy" tone="neutral" title={t('appointments:unavailable.title')} />
        )}
      </RowGroup>
    </>
  );
}
