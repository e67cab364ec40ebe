const DEFAULT_HEIGHT = 30;
const LINE_GAP = 10;

/** Returns recognised lines stacked in one column. An entry is a text or a partial line. */
export function createLines(entries) {
  let nextTop = 0;
  return entries.map(entry => {
    const line = {
      confidence: 1,
      left: 0,
      top: nextTop,
      width: 300,
      height: DEFAULT_HEIGHT,
      ...(typeof entry === 'string' ? {text: entry} : entry),
    };
    nextTop = line.top + line.height + LINE_GAP;
    return line;
  });
}
