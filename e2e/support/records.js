import {readFile} from 'node:fs/promises';

/** Presses Export in Settings. Resolves to the download's name and text. */
export async function exportFile(app) {
  await app.openTab('Settings');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.press('Export as JSON'),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

/** Presses Import in Settings. Resolves to the file chooser. */
export async function openPicker(app) {
  await app.openTab('Settings');
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press('Import from a file'),
  ]);
  return chooser;
}

export async function pickForImport(app, content) {
  const chooser = await openPicker(app);
  await chooser.setFiles({
    name: 'records.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}

export async function importFile(app, content) {
  await pickForImport(app, content);
  await app.text('added or updated').waitFor();
}
