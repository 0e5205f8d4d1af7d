import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Dialog, type IconName, ListRow } from '@/src/components/ui';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';

import { type SignOutScope, useSignOut } from '../hooks/useSignOut';
import { UnsentWarning } from './UnsentWarning';

const ICONS: Record<SignOutScope, IconName> = { thisDevice: 'logout', allDevices: 'devices' };

export function SignOutRow({ scope }: { scope: SignOutScope }): ReactElement {
  const { t } = useTranslation('account');
  const getErrorMessage = useErrorMessage();
  const signOut = useSignOut(scope);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function openDialog(): void {
    signOut.reset();
    setIsDialogVisible(true);
  }

  return (
    <>
      <ListRow icon={ICONS[scope]} title={t(`signOut.${scope}.title`)} onPress={openDialog} />
      <Dialog
        isVisible={isDialogVisible}
        icon={ICONS[scope]}
        title={t(`signOut.${scope}.question`)}
        message={t(`signOut.${scope}.explanation`)}
        action={{
          label: t('signOut.confirm'),
          isLoading: signOut.isPending,
          onPress: signOut.mutate,
        }}
        onClose={() => setIsDialogVisible(false)}
      >
        <UnsentWarning consequence={t('signOut.unsentConsequence')} />
        {signOut.isError && <Banner tone="danger" message={getErrorMessage(signOut.error)} />}
      </Dialog>
    </>
  );
}
