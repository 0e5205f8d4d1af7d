import type { ReactElement } from 'react';

import { ScrollScreen } from '@/src/components/layout';
import { QueryContent, StaleDataBanner } from '@/src/components/query';
import { SkeletonDetails } from '@/src/components/ui';
import type { ScreenProps } from '@/src/types/routes';

import { InspectionFacts } from '../components/InspectionFacts';
import { InspectionSummary } from '../components/InspectionSummary';
import { SubscriptionCard } from '../components/SubscriptionCard';
import { useInspection } from '../hooks/useInspection';

export function InspectionDetailScreen({ route }: ScreenProps<'InspectionDetail'>): ReactElement {
  const query = useInspection(route.params.inspectionId);

  return (
    <ScrollScreen onRefresh={query.refetch}>
      <StaleDataBanner query={query} />
      <QueryContent query={query} skeleton={<SkeletonDetails />}>
        {(inspection) => (
          <>
            <InspectionSummary inspection={inspection} />
            <InspectionFacts inspection={inspection} />
            {inspection.taxId ? <SubscriptionCard taxId={inspection.taxId} /> : null}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
