import { createTestAppeal } from '@/testing/appeals/testAppeals';

import { createEscalationPrefill } from './escalation';

test('the escalation of an overdue appeal names the missed date', () => {
  const appeal = createTestAppeal({ status: 'inReview', isOverdue: true, dueDate: '2027-04-12' });

  expect(createEscalationPrefill(appeal, 'ru').text).toContain('истёк 12 апреля 2027 года');
});

test.each([
  { companyName: 'ООО «Колос»', taxId: '0077001007' },
  { linkOrLocation: 'Доска объявлений' },
])('an escalation keeps the fields of its type: %o', (fields) => {
  expect(createEscalationPrefill(createTestAppeal(fields), 'ru')).toMatchObject(fields);
});
