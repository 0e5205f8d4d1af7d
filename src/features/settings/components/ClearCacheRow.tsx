import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, ListRow } from '@/src/components/ui';
import { useFormatters } from '@/src/hooks/useFormatters';

import { useCache } from '../hooks/useCache';

export function ClearCacheRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { formatByteSize } = useFormatters();
  const { sizeBytes, clearCache } = useCache();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function confirmClearing(): void {
    setIsDialogVisible(false);
    clearCache();
  }

  return (
    <>
      <ListRow
        icon="cleaning-services"
        title={t('cache.title')}
        description={sizeBytes === undefined ? t('common:loading') : formatByteSize(sizeBytes)}
        onPress={() => setIsDialogVisible(true)}
      />
      <Dialog
        isVisible={isDialogVisible}
        icon="cleaning-services"
        title={t('cache.question')}
        message={t('cache.explanation')}
        action={{ label: t('common:clear'), onPress: confirmClearing }}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
