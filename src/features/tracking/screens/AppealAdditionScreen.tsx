import type { ReactElement } from 'react';

import { useAppeal } from '@/src/features/appeals';
import type { ScreenProps } from '@/src/types/routes';

import { AdditionEditor } from '../components/addition/AdditionEditor';
import { QueryPlaceholder } from '../components/addition/QueryPlaceholder';

export function AppealAdditionScreen({ route }: ScreenProps<'AppealAddition'>): ReactElement {
  const appealQuery = useAppeal(route.params.appealId);

  return appealQuery.data ? (
    <AdditionEditor appeal={appealQuery.data} />
  ) : (
    <QueryPlaceholder error={appealQuery.error} onRetry={appealQuery.refetch} />
  );
}
