import { BUSY_SEED, FAMILY_SEED } from '../../dev/sample-data/family';
import { tapControl } from '../support/app';

const options = { seed: FAMILY_SEED };

export async function openWidgetHelp(page) {
  await tapControl(page, 'Settings', 'tab');
  await tapControl(page, 'Widgets');
}

async function openAndroidHelp(page) {
  await page.evaluate(() => {
    Object.assign(window.previewServices.widgets, {
      platform: 'android',
      requestPin: () => Promise.resolve(false),
    });
  });
  await openWidgetHelp(page);
}

async function openMediumSize(page) {
  await openWidgetHelp(page);
  await tapControl(page, 'Medium', 'radio');
}

async function scrollToEnd(page) {
  await page.getByText(/never your practices/).scrollIntoViewIfNeeded();
}

export const scenes = [
  { name: 'small', options, open: openWidgetHelp },
  { name: 'medium', options, open: openMediumSize },
  { name: 'long-text', options: { now: '2027-04-12T14:00:00Z' }, open: openWidgetHelp },
  { name: 'medium-long-text', options: { now: '2027-04-12T14:00:00Z' }, open: openMediumSize },
  { name: 'expired', options: { now: '2100-01-02T14:00:00Z' }, open: openWidgetHelp },
  { name: 'android-busy', options: { seed: BUSY_SEED }, open: openAndroidHelp },
  {
    name: 'ios-steps',
    options,
    async open(page) {
      await openWidgetHelp(page);
      await scrollToEnd(page);
    },
  },
  {
    name: 'android-steps',
    options,
    async open(page) {
      await openAndroidHelp(page);
      await tapControl(page, 'Add Coptic day to the home screen');
      await scrollToEnd(page);
    },
  },
];
