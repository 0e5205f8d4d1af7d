import { expect, test } from './support';
import { getSeedStory, swipeElement } from './support/content';

test('a swipe down closes a story', async ({ app }) => {
  await app.open();
  await app.getButton('Как обратиться, new story').click();

  await swipeElement(app.getButton('Next slide'), 0, 250);

  await expect(app.getHeading('Latest')).toBeVisible();
});

test('a story stays viewed after a restart', async ({ page, app }) => {
  const { id, title, slides } = await getSeedStory();
  // The second picture is prefetched once the first is on the screen.
  await Promise.all([page.waitForRequest(`**${slides[1]?.imageUrl}`), app.open(`/stories/${id}`)]);
  await app.getButton('Close').click();
  await app.getButton(`${title}, viewed story`).waitFor();

  await app.open();

  await expect(app.getButton(`${title}, viewed story`)).toBeVisible();
});

test('a slide advances by itself', async ({ page, app }) => {
  await app.open(`/stories/${(await getSeedStory()).id}`);

  await expect(page.getByRole('img', { name: 'Slide 2 of' })).toBeVisible();
});
