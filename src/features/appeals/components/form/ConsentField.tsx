import { type ReactElement, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/src/components/query';
import { AppText, Button, Checkbox, Column, Row, Sheet, SkeletonCards } from '@/src/components/ui';
import { useLanguage } from '@/src/hooks/useLanguage';

import { useOperator } from '../../hooks/useOperator';
import type { AppealValues } from '../../storage/localAppeal';

export function ConsentField(): ReactElement {
  const { t } = useTranslation('appealForm');
  const language = useLanguage();
  const operatorQuery = useOperator();
  const { setValue } = useFormContext<AppealValues>();
  const { value, onChange } = useController<AppealValues, 'consent'>({ name: 'consent' }).field;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const consentVersion = operatorQuery.data?.consentVersion;

  function changeConsent(isGiven: boolean): void {
    // `consentVersion` is recorded now, because the appeal may be sent days later.
    setValue('consentVersion', isGiven ? consentVersion : undefined);
    onChange(isGiven);
  }

  return (
    <Column gap="xxs">
      <Checkbox label={t('consent.label')} isChecked={value} onChange={changeConsent} />
      <Row>
        <Button
          variant="text"
          icon="article"
          label={t('consent.read')}
          onPress={() => setIsSheetVisible(true)}
        />
      </Row>
      <Sheet
        isVisible={isSheetVisible}
        title={t('consent.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <QueryContent query={operatorQuery} skeleton={<SkeletonCards count={1} />}>
          {({ consentText }) => <AppText selectable>{consentText[language]}</AppText>}
        </QueryContent>
      </Sheet>
    </Column>
  );
}
