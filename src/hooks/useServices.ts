import { ServicesContext } from '@/src/context/ServicesContext';
import type { Services } from '@/src/services';

import { useRequiredContext } from './useRequiredContext';

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}
