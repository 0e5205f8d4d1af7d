import { defineStaffScenes, openStaffPage } from '../support';

const CONFLICTS_PATH = '/admin/appointments/conflicts';

defineStaffScenes('staff-appointments', {
  visitors: async ({ page }) => {
    await openStaffPage(page, 'officer', '/admin/appointments');
    await page.getByRole('main').getByRole('listitem').getByRole('link').first().click();
    await page.waitForURL(/date=/);
  },
  'visitors-empty': ({ page }) =>
    openStaffPage(page, 'officer', '/admin/appointments?date=2020-01-01'),
  'visitors-unstaffed-office': async ({ page }) => {
    await openStaffPage(page, 'officer', '/admin/appointments');
    await page.getByRole('link', { name: /Липовская/ }).click();
    await page.waitForURL(/office=/);
  },
  conflicts: ({ page }) => openStaffPage(page, 'officer', CONFLICTS_PATH),
  cancellation: async ({ page }) => {
    await openStaffPage(page, 'officer', CONFLICTS_PATH);
    await page.getByRole('article').getByRole('link').first().click();
    await page.waitForURL(/cancel/);
  },
  schedule: ({ page }) => openStaffPage(page, 'officer', '/admin/schedule'),
  'closed-days': ({ page }) => openStaffPage(page, 'officer', '/admin/schedule/closed-days'),
  'own-office': ({ page }) => openStaffPage(page, 'officer', '/admin/own-office'),
});
