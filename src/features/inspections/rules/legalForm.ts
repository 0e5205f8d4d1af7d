const LEGAL_FORM_ABBREVIATIONS: readonly [RegExp, string][] = [
  [/^общество\s+с\s+ограниченной\s+ответственностью\s*/i, 'ООО '],
  [/^публичное\s+акционерное\s+общество\s*/i, 'ПАО '],
  [/^открытое\s+акционерное\s+общество\s*/i, 'ОАО '],
  [/^закрытое\s+акционерное\s+общество\s*/i, 'ЗАО '],
  [/^акционерное\s+общество\s*/i, 'АО '],
  [/^индивидуальный\s+предприниматель\s*/i, 'ИП '],
];

/** Abbreviates a leading legal form, which would otherwise fill the first lines of each card. */
export function abbreviateLegalForm(name: string): string {
  return LEGAL_FORM_ABBREVIATIONS.reduce(
    (result, [pattern, abbreviation]) => result.replace(pattern, abbreviation),
    name,
  );
}
