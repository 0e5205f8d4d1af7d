import { useLanguage } from '@/src/hooks/useLanguage';

// Kept out of src/i18n, so that the production bundles do not carry them.
const LABELS = {
  en: {
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    noPreview: 'A phone shows this file here. In a browser, save it to open it.',
    saveFile: 'Save to this computer',
  },
  ru: {
    zoomIn: 'Приблизить',
    zoomOut: 'Отдалить',
    noPreview: 'На телефоне файл откроется здесь. В браузере его нужно сначала сохранить.',
    saveFile: 'Сохранить на компьютер',
  },
};

export function useFakeLabels(): typeof LABELS.en {
  return LABELS[useLanguage()];
}
