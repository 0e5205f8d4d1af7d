import { basename } from 'node:path';

import type { Page } from '@playwright/test';

import { expect, openStaffPage, test } from './support';
import { VIDEO_PATH } from './support/content';

const VIDEO_FILE_NAME = basename(VIDEO_PATH);
const VIDEO_WIDTH = 640;

async function previewVideo(page: Page) {
  await openStaffPage(page, 'editor', '/admin/news/new');
  await page.getByLabel('Add a video').setInputFiles(VIDEO_PATH);
  await expect(page.getByLabel('Poster')).not.toHaveValue('');
  await page.getByRole('button', { name: 'Preview' }).click();
}

test('an uploaded video gets one of its frames as the thumbnail', async ({ page }) => {
  await previewVideo(page);

  const thumbnail = page.getByRole('group', { name: VIDEO_FILE_NAME }).locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', VIDEO_WIDTH);
});

test('an uploaded video still plays after its metadata is erased', async ({ page }) => {
  await previewVideo(page);
  const video = page.getByRole('region', { name: 'Preview' }).locator('video');

  await video.evaluate((element: HTMLVideoElement) => element.play());

  await expect(video).not.toHaveJSProperty('currentTime', 0);
});
