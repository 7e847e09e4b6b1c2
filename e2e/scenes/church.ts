import { expect } from '@playwright/test';

import { getControl, openLink, tapControl } from '../support/app';
import { openReadings, searchFeasts } from '../support/church';

async function openReading(page, date, name) {
  await openReadings(page, date);
  await tapControl(page, name);
}

async function openAbout(page) {
  await tapControl(page, 'Settings', 'tab');
  await tapControl(page, 'About and sources');
}

export const scenes = [
  { name: 'digest', open: (page) => tapControl(page, /^Today · /) },
  { name: 'digest-good-friday', open: (page) => openLink(page, 'nofri://digest/2027-04-30') },
  { name: 'readings', open: (page) => openReadings(page, '2027-01-30') },
  { name: 'readings-lent', open: (page) => openReadings(page, '2027-04-16') },
  { name: 'readings-holy-week', open: (page) => openReadings(page, '2027-04-28') },
  { name: 'scripture', open: (page) => openReading(page, '2027-01-30', 'Gospel, Luke 12:32–44') },
  { name: 'scripture-psalm', open: (page) => openReading(page, '2027-01-30', /^Psalm, Psalm 32/) },
  {
    name: 'scripture-controls',
    options: { seed: { settings: { translation: 'web' } } },
    async open(page) {
      await openReading(page, '2027-01-30', /^Pauline/);
      await tapControl(page, 'Translation and text size');
    },
  },
  {
    name: 'scripture-longest-title',
    open: (page) => openReading(page, '2027-04-28', /^Prophecy, Sirach 1:14/),
  },
  {
    name: 'scripture-summary',
    open: (page) => openReading(page, '2027-04-16', /^Prophecy, Tobit/),
  },
  {
    name: 'scripture-name-only',
    open: (page) => openReading(page, '2027-04-28', /^Prophecy, Memoirs/),
  },
  { name: 'synaxarium', open: (page) => openLink(page, 'nofri://synaxarium/2027-01-30') },
  {
    name: 'synaxarium-several',
    async open(page) {
      await openLink(page, 'nofri://synaxarium/2027-01-14');
      await tapControl(page, 'Text size');
    },
  },
  {
    name: 'synaxarium-last-entry',
    async open(page) {
      await openLink(page, 'nofri://synaxarium/2026-09-11');
      await tapControl(page, 'Go to Pope Mark V');
      await expect(getControl(page, 'Pope Mark V', 'heading')).toBeInViewport();
    },
  },
  { name: 'search-empty', open: (page) => searchFeasts(page, '') },
  { name: 'search-results', open: (page) => searchFeasts(page, 'Anthony') },
  { name: 'search-invalid-date', open: (page) => searchFeasts(page, '31 Kiahk') },
  { name: 'search-no-results', open: (page) => searchFeasts(page, 'xylophone') },
  { name: 'about', open: openAbout },
  {
    name: 'about-privacy',
    async open(page) {
      await openAbout(page);
      await page.getByText(/^Nofri sells no data/).scrollIntoViewIfNeeded();
    },
  },
];
