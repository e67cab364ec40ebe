/** Returns the record of what the simulated users saved and were shown. */
export function createLedger() {
  // Each saved text is unique, so it identifies its edit on the server and in an outbox.
  const savedEdits = [];
  const refusedTexts = [];
  const shownTexts = new Set();
  const writersByLeadId = new Map();
  const selfConflicts = [];
  let textCount = 0;

  function markShown(entries) {
    entries.flatMap(entry => Object.values(entry.fields)).forEach(value => shownTexts.add(value));
  }

  return {
    savedEdits,
    refusedTexts,
    shownTexts,
    selfConflicts,
    markShown,

    createText(prefix) {
      textCount += 1;
      return `${prefix}-${textCount}`;
    },

    addWriter(leadId, device) {
      writersByLeadId.set(leadId, (writersByLeadId.get(leadId) ?? new Set()).add(device));
    },

    /** Notes the conflicts and failures that `device` shows now. */
    observeDevice(device) {
      const problemEntries = device.getEntries().filter(entry => entry.status !== 'pending');
      markShown(problemEntries);
      selfConflicts.push(
        ...problemEntries.filter(entry => writersByLeadId.get(entry.leadIds[0])?.size === 1),
      );
    },
  };
}
