import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeaderboardEntry } from '@/src/api/generated/sdk';
import { Banner, Column, SectionTitle } from '@/src/components/ui';
import { useOpenSection } from '@/src/hooks/useOpenSection';
import { useSession } from '@/src/hooks/useSession';

import { DisplayNameDialog } from './DisplayNameDialog';
import { LeaderboardRow } from './LeaderboardRow';

/** The person's own row and display name, or what to do to get a rank. */
export function OwnRankSection({ entry }: { entry: LeaderboardEntry | undefined }): ReactElement {
  const { t } = useTranslation(['quiz', 'common']);
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const { user } = useSession();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  if (!user) {
    return (
      <Banner
        tone="accent"
        message={t('leaderboard.guestHint')}
        action={{ label: t('common:signIn'), onPress: () => navigation.navigate('SignIn') }}
      />
    );
  }
  const { displayName } = entry ?? user;
  return (
    <Column>
      <SectionTitle
        title={t('leaderboard.ownTitle')}
        action={{ label: t('displayName.change'), onPress: () => setIsDialogVisible(true) }}
      />
      {entry ? (
        <LeaderboardRow entry={entry} />
      ) : (
        <Banner
          tone="accent"
          message={t('leaderboard.unrankedHint', { displayName })}
          action={{ label: t('sets.choose'), onPress: () => openSection('Quiz') }}
        />
      )}
      {isDialogVisible && (
        <DisplayNameDialog initialName={displayName} onClose={() => setIsDialogVisible(false)} />
      )}
    </Column>
  );
}
