import { SEED_MOSQUE_ID } from '../../dev/seed/seedIds';

export const EDITOR_PATH = `/portal/${SEED_MOSQUE_ID}/prayer-times`;

export function getGridCell(page, fieldName, dateName) {
  return page.getByRole('textbox', { name: `${fieldName}, ${dateName}` });
}

export async function chooseTimetableFile(page, content, name = 'Prayer times.csv') {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
