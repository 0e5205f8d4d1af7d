export { createLinking } from './createLinking';
export { FloatingTabBar } from './FloatingTabBar';
export { LeaveDialog } from './LeaveDialog';
export { RootStack } from './RootStack';
export { ScreenErrorBoundary } from './ScreenErrorBoundary';
export { StartupFailureNotice } from './StartupFailureNotice';
export { TabHeader } from './TabHeader';
export { useNavigationTheme } from './useNavigationTheme';
