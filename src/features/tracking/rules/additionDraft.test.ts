import { replaceDraftText } from './additionDraft';

const DRAFT = { messageId: 'first', text: 'Долг выплатили.', attachments: [] };

test('replaceDraftText gives other content a new id', () => {
  expect(replaceDraftText(DRAFT, 'Долг не выплатили.').messageId).not.toBe('first');
});

test('replaceDraftText keeps the id when only the surrounding white space changes', () => {
  expect(replaceDraftText(DRAFT, ' Долг выплатили.\n').messageId).toBe('first');
});
