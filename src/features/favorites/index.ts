export { ContentRow } from './components/ContentRow';
export { ContentStatusBanner } from './components/ContentStatusBanner';
export { FavoriteButton } from './components/FavoriteButton';
export { FavoritesSync } from './components/FavoritesSync';
export { SavedStatusChip } from './components/SavedStatusChip';
export { type ContentQuery, useContentQuery } from './hooks/useContentQuery';
export { FavoritesScreen } from './screens/FavoritesScreen';
