import type { Tone } from '@/src/constants/theme';

// The register publishes a status as free Russian text.
const STATUS_TONES: readonly [RegExp, Tone][] = [
  [/^заверш/i, 'success'],
  [/^ожидает|^в процессе/i, 'info'],
  [/предостережение|возражение|обжалован/i, 'warning'],
];

export function getStatusTone(status: string): Tone {
  return STATUS_TONES.find(([pattern]) => pattern.test(status))?.[1] ?? 'neutral';
}
