/** Opens Import and export from the More tab. */
export async function openImportExport(app) {
  await app.openTab('More');
  await app.press('Import and export');
}

/** Chooses a file with the text `content` in the first step of an import. */
export async function chooseImportFile(app, content, name = 'leads.csv') {
  await app.withAdapters(
    ({documentPicker}, file) => documentPicker.setNextFile(new File([file.content], file.name)),
    {content, name},
  );
  await app.press('Choose file');
}
