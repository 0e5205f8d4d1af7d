import '@react-native-segmented-control/segmented-control';

// The library's Flow types declare this prop, and its TypeScript types omit it.
declare module '@react-native-segmented-control/segmented-control' {
  interface SegmentedControlProps {
    testIDS?: string[];
  }
}
