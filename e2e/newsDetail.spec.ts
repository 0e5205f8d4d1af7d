import { expect, test } from './support';
import { expectLoadedImage, getSeedNewsItem, publishNewsItem } from './support/content';

test('Acceptance check 7: with photo access denied, a download explains and saves nothing', async ({
  app,
  device,
}) => {
  await device.configure({ permissionPromptAnswer: 'denied' });
  await app.open(`/news/${(await getSeedNewsItem()).id}`);

  await app.getButton('Download to gallery').click();

  await expect(app.getHeading('No access to the gallery')).toBeVisible();
  await app.getButton('Open settings').click();
  await expect
    .poll(() => device.getActivity())
    .toMatchObject({ openedUrls: ['app-settings:'], savedMediaPaths: [] });
});

test('a photo and a video published in the back office open in the app', async ({ page, app }) => {
  const title = await publishNewsItem(page, { hasVideo: true });
  await app.open();
  await page.getByRole('button', { name: title }).click();

  await app.getButton('Photo 1 of 2').click();
  await expectLoadedImage(page.getByRole('img', { name: 'Photo 1 of 2' }).last());

  await app.getButton('Next').click();
  const video = page.locator('video');
  await video.evaluate((element: HTMLVideoElement) => element.play());
  await expect(video).not.toHaveJSProperty('currentTime', 0);
});

test('a download saves each photo and the video to the gallery', async ({ page, app, device }) => {
  await app.open(`/news/${(await getSeedNewsItem()).id}`);

  await app.getButton('Download to gallery').click();

  await expect(page.getByText('4 files saved to the gallery')).toBeVisible();
  const { savedMediaPaths } = await device.getActivity();
  expect(savedMediaPaths.map((path) => path.slice(-3))).toEqual(['jpg', 'jpg', 'jpg', 'mp4']);
});

test('an interrupted download says so and leaves no file', async ({ page, app, device }) => {
  const { id, media } = await getSeedNewsItem();
  await page.route(`**${media.at(-1)?.url}`, (route) => route.abort('connectionreset'));
  await app.open(`/news/${id}`);

  await app.getButton('Download to gallery').click();

  await expect(page.getByText('Not downloaded. Check your internet connection')).toBeVisible();
  expect((await device.getActivity()).savedMediaPaths).toEqual([]);
  expect(await device.listFilePaths()).not.toContainEqual(expect.stringMatching(/^cache\//));
});

test('a download to a full disk says so and saves nothing', async ({ page, app, device }) => {
  await app.open(`/news/${(await getSeedNewsItem()).id}`);
  await device.configure({ isDiskFull: true });

  await app.getButton('Download to gallery').click();

  await expect(page.getByText('Not downloaded. There is no space left')).toBeVisible();
  expect((await device.getActivity()).savedMediaPaths).toEqual([]);
});

test('a shared link opens a public page that links back to the item', async ({
  page,
  app,
  device,
}) => {
  const { id } = await getSeedNewsItem();
  await app.open(`/news/${id}`);

  await app.getButton('Share').click();

  const { sharedLinks } = await device.getActivity();
  await page.goto(String(sharedLinks[0]?.url));
  await expect(page.locator(`a[href="otklik://news/${id}"]`).first()).toBeVisible();
});

test('a double tap zooms a photo, and the button zooms out', async ({ page, app }) => {
  await app.open(`/news/${(await getSeedNewsItem()).id}`);
  await app.getButton('Photo 2 of 4').click();
  const photo = page.getByRole('img', { name: 'Photo 2 of 4' }).last();
  const getPhotoWidth = async () => (await photo.boundingBox())?.width;
  await expect(photo).toBeInViewport({ ratio: 1 });

  await page.mouse.dblclick(195, 420);
  await expect.poll(getPhotoWidth).toBe(975);

  await app.getButton('Zoom out').click();
  await expect.poll(getPhotoWidth).toBe(390);
});

test('a pinch zooms a photo', async ({ page, context, app }) => {
  await app.open(`/news/${(await getSeedNewsItem()).id}`);
  await app.getButton('Photo 1 of 4').click();
  const photo = page.getByRole('img', { name: 'Photo 1 of 4' }).last();
  await expect(photo).toBeInViewport({ ratio: 1 });
  const session = await context.newCDPSession(page);

  for (const distance of [20, 40, 60, 80, 100, 120]) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-distance, distance].map((offset, id) => ({ id, x: 195, y: 420 + offset })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(app.getButton('Zoom out')).toBeVisible();
  expect((await photo.boundingBox())?.width).toBeGreaterThan(390);
});
