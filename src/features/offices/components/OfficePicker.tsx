import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Office } from '@/src/api/generated/sdk';
import { ListRow, type Option, OptionList } from '@/src/components/ui';

import { listRegions, searchOffices, sortOfficesByLevel } from '../rules/officeSearch';
import { KIND_ICONS } from './officeIcons';

interface OfficePickerProps {
  offices: readonly Office[];
  selectedOffice: Office | undefined;
  onSelect: (officeId: string) => void;
}

function createOfficeOption({ id, name, address, kind }: Office): Option<string> {
  return { value: id, label: name, description: address, icon: KIND_ICONS[kind] };
}

/** Asks for a region, and then for one of its offices. */
export function OfficePicker({
  offices,
  selectedOffice,
  onSelect,
}: OfficePickerProps): ReactElement {
  const { t } = useTranslation('offices');
  const [region, setRegion] = useState(selectedOffice?.region);

  if (region === undefined) {
    return (
      <OptionList
        options={listRegions(offices).map((name) => ({ value: name, label: name }))}
        value={selectedOffice?.region}
        isSearchable
        onChange={setRegion}
      />
    );
  }

  return (
    <>
      <ListRow
        icon="arrow-back"
        title={region}
        description={t('changeRegion')}
        trailing={null}
        onPress={() => setRegion(undefined)}
      />
      <OptionList
        options={sortOfficesByLevel(searchOffices(offices, { region })).map(createOfficeOption)}
        value={selectedOffice?.id}
        isSearchable
        onChange={onSelect}
      />
    </>
  );
}
