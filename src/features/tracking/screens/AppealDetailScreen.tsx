import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ScrollScreen } from '@/src/components/layout';
import { QueryContent, StaleDataBanner } from '@/src/components/query';
import { SkeletonDetails } from '@/src/components/ui';
import { createAppealKey, useAppeal } from '@/src/features/appeals';
import { useAccountId } from '@/src/hooks/useAccountId';
import type { ScreenProps } from '@/src/types/routes';

import { AppealDetails } from '../components/detail/AppealDetails';

export function AppealDetailScreen({ route }: ScreenProps<'AppealDetail'>): ReactElement {
  const { appealId } = route.params;
  const queryClient = useQueryClient();
  const queryKey = createAppealKey(useAccountId(), appealId);
  const appealQuery = useAppeal(appealId);

  return (
    <ScrollScreen key={appealId} onRefresh={() => queryClient.invalidateQueries({ queryKey })}>
      <StaleDataBanner query={appealQuery} />
      <QueryContent query={appealQuery} skeleton={<SkeletonDetails />}>
        {(appeal) => <AppealDetails appeal={appeal} />}
      </QueryContent>
    </ScrollScreen>
  );
}
