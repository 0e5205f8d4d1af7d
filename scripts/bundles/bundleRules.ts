import { fontFamilies } from '../../src/constants/theme';

export interface Bundle {
  /** The size of the Hermes bytecode file. */
  sizeBytes: number;
  /** Module paths from the repository root, each with a leading slash. */
  sourcePaths: string[];
  fontNames: string[];
}

const MAX_BUNDLE_BYTES = 7 * 1024 * 1024;
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|testing|e2e)\//;
const USED_FONT_NAMES: string[] = [...Object.values(fontFamilies), 'MaterialIcons'];

export function listViolations({ sizeBytes, sourcePaths, fontNames }: Bundle): string[] {
  const violations = [
    ...sourcePaths
      .filter((path) => DEVELOPMENT_PATH_PATTERN.test(path))
      .map((path) => `contains development module ${path}`),
    ...fontNames
      .filter((name) => !USED_FONT_NAMES.includes(name))
      .map((name) => `ships font ${name}, which the theme does not use`),
    ...USED_FONT_NAMES.filter((name) => !fontNames.includes(name)).map(
      (name) => `lacks font ${name}, which the theme uses`,
    ),
  ];
  // Without this, a change in the source map's path format would let any module through.
  if (!sourcePaths.includes('/index.tsx')) {
    violations.push('has no /index.tsx among the sources of its source map');
  }
  if (sizeBytes > MAX_BUNDLE_BYTES) {
    violations.push(`size ${sizeBytes} bytes exceeds limit ${MAX_BUNDLE_BYTES}`);
  }
  return violations;
}
