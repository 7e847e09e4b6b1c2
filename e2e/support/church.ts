import { openLink, tapControl } from './app';

export async function openReadings(page, date) {
  await openLink(page, `nofri://day/${date}`);
  await tapControl(page, /^Readings,/);
}

export async function searchFeasts(page, query) {
  await tapControl(page, 'Search');
  await tapControl(page, 'Feasts and saints', 'radio');
  await page.getByRole('searchbox').fill(query);
}
