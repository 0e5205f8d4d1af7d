import type { Page } from '@playwright/test';

import { createEmailAddress, defineStaffScenes, openStaffPage } from '../support';

async function openFirstRow(page: Page, listPath: string) {
  await openStaffPage(page, 'admin', listPath);
  await page.getByRole('table').getByRole('link').first().click();
  await page.waitForURL(`**${listPath}/*`);
}

defineStaffScenes('staff-admin', {
  setup: ({ page }) => openStaffPage(page, 'admin', '/admin/setup'),
  members: ({ page }) => openStaffPage(page, 'admin', '/admin/staff'),
  member: ({ page }) => openFirstRow(page, '/admin/staff'),
  offices: ({ page }) => openStaffPage(page, 'admin', '/admin/offices'),
  office: ({ page }) => openFirstRow(page, '/admin/offices'),
  holidays: ({ page }) => openStaffPage(page, 'admin', '/admin/holidays'),
  topics: ({ page }) => openStaffPage(page, 'admin', '/admin/topics'),
  topic: ({ page }) => openFirstRow(page, '/admin/topics'),
  routing: ({ page }) => openStaffPage(page, 'admin', '/admin/routing'),
  operator: ({ page }) => openStaffPage(page, 'admin', '/admin/operator'),
  audit: ({ page }) => openStaffPage(page, 'admin', '/admin/audit'),
  forbidden: ({ page }) => openStaffPage(page, 'admin', '/admin/appeals'),

  menu: async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await openStaffPage(page, 'admin', '/admin/routing');
    await page.getByRole('banner').getByRole('button').click();
  },

  'member-errors': async ({ page }) => {
    await openStaffPage(page, 'admin', '/admin/staff/new');
    await page.locator('input[name="email"]').fill('ivan@example');
    await page.locator('input[name="name"]').fill('Лаптев Иван Ильич');
    await page.keyboard.press('Enter');
    await page.getByRole('alert').waitFor();
  },

  'sign-in': async ({ page, serverUrl }) => {
    await page.goto(`${serverUrl}/admin`);
  },

  'sign-in-code': async ({ page, serverUrl }) => {
    await page.goto(`${serverUrl}/admin`);
    await page.getByRole('textbox').fill(createEmailAddress());
    await page.keyboard.press('Enter');
    await page.locator('[name="code"]').fill('012345');
  },
});
