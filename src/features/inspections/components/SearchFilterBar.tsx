import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { zInspectionKind, zSubjectType } from '@/src/api/generated/schemas/zod.gen';
import { type Option, PillRow, SelectPill } from '@/src/components/ui';

import type { InspectionSearch } from '../hooks/useInspectionSearch';
import { getLoadedYears, listOfferedYears } from '../rules/coverage';

function prependAnyOption<Value>(
  label: string,
  options: Option<Value>[],
): Option<Value | undefined>[] {
  return [{ value: undefined, label }, ...options];
}

export function SearchFilterBar({ search }: { search: InspectionSearch }): ReactElement {
  const { t } = useTranslation('inspections');
  const { scope, filters } = search.criteria;
  const coverage = search.coverage.data;

  const loadedYears = coverage ? getLoadedYears(coverage, scope) : [];
  const years = listOfferedYears(loadedYears, scope, dayjs().year()).map((year) => ({
    value: year,
    label: String(year),
    description: coverage && !loadedYears.includes(year) ? t('filters.yearNotLoaded') : undefined,
  }));
  const regions = (coverage?.regions ?? []).map((region) => ({ value: region, label: region }));
  const kinds = zInspectionKind.options.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }));
  const subjectTypes = zSubjectType.options.map((subjectType) => ({
    value: subjectType,
    label: t(`filters.subjectTypes.${subjectType}`),
  }));

  return (
    <PillRow>
      <SelectPill
        label={t('filters.year')}
        options={scope === 'plan' ? years : prependAnyOption(t('filters.allYears'), years)}
        value={filters.year}
        onChange={(year) => search.setFilters({ ...filters, year })}
      />
      <SelectPill
        label={t('filters.region')}
        options={prependAnyOption(t('filters.allRegions'), regions)}
        value={filters.region}
        onChange={(region) => search.setFilters({ ...filters, region })}
      />
      <SelectPill
        label={t('filters.kind')}
        options={prependAnyOption(t('filters.allKinds'), kinds)}
        value={filters.kind}
        onChange={(kind) => search.setFilters({ ...filters, kind })}
      />
      {scope === 'plan' && (
        <SelectPill
          label={t('filters.subjectType')}
          options={prependAnyOption(t('filters.subjectTypes.all'), subjectTypes)}
          value={filters.subjectType}
          onChange={(subjectType) => search.setFilters({ ...filters, subjectType })}
        />
      )}
    </PillRow>
  );
}
