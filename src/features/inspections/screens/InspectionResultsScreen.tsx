import type { ReactElement } from 'react';

import type { ScreenProps } from '@/src/types/routes';

import { InspectionSearchList } from '../components/InspectionSearchList';
import { useInspectionSearch } from '../hooks/useInspectionSearch';

function TaxIdSearch({ taxId }: { taxId: string }): ReactElement {
  return <InspectionSearchList search={useInspectionSearch('register', taxId)} />;
}

export function InspectionResultsScreen({ route }: ScreenProps<'InspectionResults'>): ReactElement {
  // A second notification changes the parameter of the open screen; the key restarts the search.
  return <TaxIdSearch key={route.params.taxId} taxId={route.params.taxId} />;
}
