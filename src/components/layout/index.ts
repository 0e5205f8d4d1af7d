export { FormScreen } from './FormScreen';
export { ListScreen } from './ListScreen';
export { ScrollScreen } from './ScrollScreen';
export { useBottomInset } from './useBottomInset';
export { useContentStyle } from './useContentStyle';
