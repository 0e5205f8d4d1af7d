import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/src/components/layout';
import { AppText, Banner, Button, Dialog, ListRow, RowGroup } from '@/src/components/ui';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';

import { ExportCard } from '../components/ExportCard';
import { UnsentWarning } from '../components/UnsentWarning';
import { useDataExport } from '../hooks/useDataExport';
import { useDeleteAccount } from '../hooks/useDeleteAccount';

const CONSEQUENCE_GROUPS = [
  {
    name: 'removed',
    items: [
      { name: 'profile', icon: 'person-off' },
      { name: 'appointments', icon: 'event-busy' },
      { name: 'localData', icon: 'phonelink-erase' },
    ],
  },
  {
    name: 'kept',
    items: [
      { name: 'filedAppeals', icon: 'inventory-2' },
      { name: 'openAppeals', icon: 'local-post-office' },
    ],
  },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const getErrorMessage = useErrorMessage();
  const deletion = useDeleteAccount();
  // A deletion would abort the download, and the data could not be exported again.
  const { isExporting, error: exportError } = useDataExport();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function openDialog(): void {
    deletion.reset();
    setIsDialogVisible(true);
  }

  return (
    <ScrollScreen>
      <AppText>{t('deletion.introduction')}</AppText>
      <ExportCard />
      {CONSEQUENCE_GROUPS.map((group) => (
        <RowGroup key={group.name} title={t(`deletion.${group.name}`)}>
          {group.items.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              tone="neutral"
              title={t(`deletion.${name}.title`)}
              description={t(`deletion.${name}.description`)}
            />
          ))}
        </RowGroup>
      ))}
      <UnsentWarning consequence={t('deletion.unsentConsequence')} />
      {isExporting && (
        <AppText variant="caption" align="center">
          {t('deletion.awaitExport')}
        </AppText>
      )}
      <Button
        variant="dangerOutline"
        label={t('deletion.action')}
        isDisabled={isExporting}
        onPress={openDialog}
      />
      <Dialog
        isVisible={isDialogVisible}
        tone="danger"
        icon="delete-forever"
        title={t('deletion.question')}
        message={t('deletion.explanation')}
        action={{
          label: t('deletion.confirm'),
          isLoading: deletion.isPending,
          onPress: deletion.mutate,
        }}
        onClose={() => setIsDialogVisible(false)}
      >
        {exportError && <Banner tone="warning" message={t('export.failed')} />}
        {deletion.isError && <Banner tone="danger" message={getErrorMessage(deletion.error)} />}
      </Dialog>
    </ScrollScreen>
  );
}
