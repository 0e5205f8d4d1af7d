import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListRow, RowGroup, Spinner } from '@/src/components/ui';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';

import { useDataExport } from '../hooks/useDataExport';

export function ExportCard({ title }: { title?: string }): ReactElement {
  const { t } = useTranslation('account');
  const getErrorMessage = useErrorMessage();
  const { isExporting, error, startExport } = useDataExport();

  return (
    <>
      <RowGroup title={title}>
        <ListRow
          icon="download"
          title={t('export.title')}
          description={t('export.description')}
          trailing={isExporting ? <Spinner /> : undefined}
          onPress={isExporting ? undefined : startExport}
        />
      </RowGroup>
      {error && (
        <Banner tone="danger" title={t('export.failed')} message={getErrorMessage(error)} />
      )}
    </>
  );
}
