export { QueryContent } from './QueryContent';
export { QueryErrorState } from './QueryErrorState';
export { StaleDataBanner } from './StaleDataBanner';
export { usePagingProps } from './usePagingProps';
