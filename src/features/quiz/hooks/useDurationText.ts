import { useTranslation } from 'react-i18next';

export function useDurationText(durationSec: number): string {
  const { t } = useTranslation('quiz');
  const minutes = Math.floor(durationSec / 60);
  const seconds = durationSec % 60;
  return minutes > 0 ? t('duration.long', { minutes, seconds }) : t('duration.short', { seconds });
}
