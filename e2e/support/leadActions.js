/** Finds the lead called `name` on the Leads tab and opens it. */
export async function openLeadByName(app, name) {
  await app.openTab('Leads');
  await app.fill('Name, company or phone', name);
  await app.press(new RegExp(name));
  await app.getByRole('heading', {name}).waitFor();
}
