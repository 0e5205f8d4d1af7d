import type { ComponentType } from 'react';

/** The buttons at the trailing edge of each tab's header. */
export const HEADER_ACTIONS: readonly ComponentType[] = [];
