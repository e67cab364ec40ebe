export async function openMoreRow(app, title) {
  await app.openTab('More');
  await app.press(new RegExp(`^${title}`));
}

/** Opens the screen of the Administration row `title`, from any tab. */
export async function openAdministration(app, title) {
  await openMoreRow(app, 'Administration');
  await app.press(new RegExp(`^${title}`));
}

/** Presses `buttonName`, and answers its picker with a path or `{name, mimeType, buffer}`. */
export async function chooseFile(app, buttonName, file) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press(buttonName);
  await (await fileChooser).setFiles(file);
}
