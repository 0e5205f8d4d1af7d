import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/src/components/query';
import { OptionList, SelectField, Sheet, SkeletonCards } from '@/src/components/ui';
import { useLanguage } from '@/src/hooks/useLanguage';

import { useTopics } from '../../hooks/useTopics';
import type { AppealValues } from '../../storage/localAppeal';

export function TopicField(): ReactElement {
  const { t } = useTranslation(['appealForm', 'problems']);
  const language = useLanguage();
  const topicsQuery = useTopics();
  const { value: topicId, onChange } = useController<AppealValues, 'topic'>({
    name: 'topic',
  }).field;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isLoaded = topicsQuery.data !== undefined;
  const selectedTopic = topicsQuery.data?.find(({ id }) => id === topicId);

  function selectTopic(selectedTopicId: string): void {
    onChange(selectedTopicId);
    setIsSheetVisible(false);
  }

  return (
    <>
      <SelectField
        label={t('fields.topic')}
        value={selectedTopic?.title[language]}
        placeholder={t('topicPlaceholder')}
        error={
          isLoaded && topicId !== '' && !selectedTopic ? t('problems:topic_unavailable') : undefined
        }
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('fields.topic')}
        hasOwnList={isLoaded}
        onClose={() => setIsSheetVisible(false)}
      >
        <QueryContent query={topicsQuery} skeleton={<SkeletonCards count={2} />}>
          {(topics) => (
            <OptionList
              options={topics.map(({ id, title }) => ({ value: id, label: title[language] }))}
              value={topicId}
              isSearchable={false}
              onChange={selectTopic}
            />
          )}
        </QueryContent>
      </Sheet>
    </>
  );
}
