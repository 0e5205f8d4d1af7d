import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Office } from '@/src/api/generated/sdk';
import { QueryContent } from '@/src/components/query';
import { SelectField, Sheet, SkeletonCards } from '@/src/components/ui';

import { useOffices } from '../hooks/useOffices';
import { OfficePicker } from './OfficePicker';

interface OfficeFieldProps {
  label: string;
  /** Empty until an office is selected. */
  officeId: string;
  onChange: (officeId: string) => void;
  /** Limits the offices that are listed. */
  isSelectable?: (office: Office) => boolean;
}

/** A form field that selects an office from the cached directory. */
export function OfficeField({
  label,
  officeId,
  onChange,
  isSelectable,
}: OfficeFieldProps): ReactElement {
  const { t } = useTranslation('offices');
  const officesQuery = useOffices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isLoaded = officesQuery.data !== undefined;
  const selectedOffice = officesQuery.data?.find((office) => office.id === officeId);

  function selectOffice(selectedOfficeId: string): void {
    onChange(selectedOfficeId);
    setIsSheetVisible(false);
  }

  return (
    <>
      <SelectField
        label={label}
        value={selectedOffice?.name}
        placeholder={t('placeholder')}
        error={isLoaded && officeId !== '' && !selectedOffice ? t('unlisted') : undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={label}
        hasOwnList={isLoaded}
        isFullHeight
        onClose={() => setIsSheetVisible(false)}
      >
        <QueryContent query={officesQuery} skeleton={<SkeletonCards />}>
          {(offices) => (
            <OfficePicker
              offices={isSelectable ? offices.filter(isSelectable) : offices}
              selectedOffice={selectedOffice}
              onSelect={selectOffice}
            />
          )}
        </QueryContent>
      </Sheet>
    </>
  );
}
