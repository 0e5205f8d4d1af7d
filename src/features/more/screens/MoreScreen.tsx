import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/src/components/layout';
import { ActionCard, SectionTitle } from '@/src/components/ui';
import { useSections } from '@/src/hooks/useSections';
import { useSession } from '@/src/hooks/useSession';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['navigation', 'common']);
  const navigation = useNavigation();
  const { user } = useSession();
  const { otherSections } = useSections();

  return (
    <ScrollScreen>
      {user ? (
        <ActionCard
          icon="person"
          title={t('more.account')}
          description={user.email}
          maxDescriptionLines={1}
          onPress={() => navigation.navigate('Account')}
        />
      ) : (
        <ActionCard
          icon="login"
          title={t('common:signIn')}
          description={t('more.signInHint')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      <SectionTitle title={t('more.sections')} />
      {otherSections.map(({ name, icon }) => (
        <ActionCard
          key={name}
          icon={icon}
          title={t(`sections.${name}.title`)}
          description={t(`sections.${name}.description`)}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </ScrollScreen>
  );
}
