import { tapControl } from './app';

export async function openImport(page) {
  await tapControl(page, 'Calendars', 'tab');
  await tapControl(page, 'Import a calendar file');
}

export async function openBackup(page) {
  await tapControl(page, 'Settings', 'tab');
  await tapControl(page, 'Backup and restore');
}

export async function openRestore(page) {
  await openBackup(page);
  await tapControl(page, /^Restore from a file/);
}

export async function chooseFile(page, name, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapControl(page, 'Choose a file');
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) });
}
