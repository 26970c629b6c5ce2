/** Needs `test.use({ webBuild: 'development' })`. */
export async function runDeveloperCommand(page, label) {
  await page.getByRole('button', { name: 'Developer menu' }).click();
  await page.getByRole('button', { name: label, exact: true }).click();
}
