export { QueryContent } from './QueryContent';
export { QueryErrorState } from './QueryErrorState';
export { QueryPlaceholder } from './QueryPlaceholder';
export { StaleDataBanner } from './StaleDataBanner';
export { usePagingProps } from './usePagingProps';
