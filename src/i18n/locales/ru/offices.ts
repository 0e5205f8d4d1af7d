export const offices = {
  placeholder: 'Выберите регион и орган',
  changeRegion: 'Сменить регион',
  unlisted: 'Выбранного ранее органа больше нет в справочнике. Выберите другой.',
};
