import type { Inspection, InspectionPage } from '@/src/api/generated/sdk';

export const TEST_TAX_ID = '0000000018';

export const TEST_COVERAGE = {
  updatedAt: '2026-03-15T12:00:00Z',
  years: [2001],
  planYears: [2001],
  regions: ['Камчатский край', 'Москва'],
};

export function createTestInspection(subjectName = 'ООО «Заря»'): Inspection {
  return {
    id: subjectName,
    registryNo: '00000000000000000001',
    subjectName,
    taxId: TEST_TAX_ID,
    region: 'Москва',
    kind: 'inspection',
    supervisingBody: '',
    startDate: '2001-01-31',
    legalBasis: 'Пожарная безопасность',
    status: 'Завершено',
  };
}

export function createPageResponse(
  names: string[],
  page = 1,
  hasMore = false,
): { data: InspectionPage } {
  return { data: { items: names.map(createTestInspection), page, hasMore } };
}
