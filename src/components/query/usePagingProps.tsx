import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, ErrorText } from '@/src/components/ui';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';

interface PagingProps {
  onEndReached?: () => void;
  ListFooterComponent?: ReactElement;
}

/** Returns the list props that load the next page: on scroll, or after a failure by a button. */
export function usePagingProps(query: UseInfiniteQueryResult | null | undefined): PagingProps {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!query?.hasNextPage) {
    return {};
  }

  const loadNextPage = (): void => {
    if (!query.isFetching) {
      void query.fetchNextPage();
    }
  };
  return {
    onEndReached: query.isFetchNextPageError ? undefined : loadNextPage,
    ListFooterComponent: (
      <Column>
        {query.isFetchNextPageError && <ErrorText message={getErrorMessage(query.error)} />}
        <Button
          variant="text"
          label={t('showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={loadNextPage}
        />
      </Column>
    ),
  };
}
