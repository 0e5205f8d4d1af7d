import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/src/components/ui';

import { useContactActions } from '../hooks/useContactActions';

interface OfficeContactsProps {
  phones: readonly string[];
  email?: string;
}

/** A button for each phone, as it is written, and for the e-mail address. */
export function OfficeContacts({ phones, email = '' }: OfficeContactsProps): ReactElement | null {
  const { t } = useTranslation('offices');
  const { callPhone, composeEmail } = useContactActions();

  if (phones.length === 0 && email === '') {
    return null;
  }

  return (
    <RowGroup>
      {[...new Set(phones)].map((phone) => (
        <ListRow
          key={phone}
          icon="call"
          title={phone}
          description={t('detail.call')}
          trailing={null}
          onPress={() => callPhone(phone)}
        />
      ))}
      {email !== '' && (
        <ListRow
          icon="mail-outline"
          title={email}
          description={t('detail.email')}
          trailing={null}
          onPress={() => composeEmail(email)}
        />
      )}
    </RowGroup>
  );
}
