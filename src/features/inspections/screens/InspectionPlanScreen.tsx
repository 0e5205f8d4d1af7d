import type { ReactElement } from 'react';

import { InspectionSearchList } from '../components/InspectionSearchList';
import { useInspectionSearch } from '../hooks/useInspectionSearch';

export function InspectionPlanScreen(): ReactElement {
  return <InspectionSearchList search={useInspectionSearch('plan')} />;
}
