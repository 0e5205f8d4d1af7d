import { joinPages } from './pagination';

test('joinPages lists an item that is on two pages once', () => {
  const pages = [{ items: [{ id: 'a' }, { id: 'b' }] }, { items: [{ id: 'b' }, { id: 'c' }] }];

  expect(joinPages(pages)).toEqual([{ id: 'a' }, { id: 'b' }, { id: 'c' }]);
});
