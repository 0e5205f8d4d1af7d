import type { ReactElement } from 'react';

import { DocumentBrowser } from '../components/DocumentBrowser';

export function LibraryScreen(): ReactElement {
  return <DocumentBrowser collection="library" />;
}

export function SamplesScreen(): ReactElement {
  return <DocumentBrowser collection="samples" />;
}
