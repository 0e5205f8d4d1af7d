import type { ReactElement } from 'react';

import { QueryPlaceholder } from '@/src/components/query';
import { useAppeal } from '@/src/features/appeals';
import type { ScreenProps } from '@/src/types/routes';

import { AdditionEditor } from '../components/addition/AdditionEditor';

export function AppealAdditionScreen({ route }: ScreenProps<'AppealAddition'>): ReactElement {
  const appealQuery = useAppeal(route.params.appealId);

  return appealQuery.data ? (
    <AdditionEditor appeal={appealQuery.data} />
  ) : (
    <QueryPlaceholder query={appealQuery} />
  );
}
