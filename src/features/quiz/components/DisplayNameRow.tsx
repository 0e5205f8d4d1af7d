import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/src/components/ui';

import { DisplayNameDialog } from './DisplayNameDialog';

export function DisplayNameRow({ displayName }: { displayName: string }): ReactElement {
  const { t } = useTranslation('quiz');
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <ListRow
        icon="badge"
        title={t('displayName.title')}
        description={displayName}
        onPress={() => setIsDialogVisible(true)}
      />
      {isDialogVisible && (
        <DisplayNameDialog initialName={displayName} onClose={() => setIsDialogVisible(false)} />
      )}
    </>
  );
}
