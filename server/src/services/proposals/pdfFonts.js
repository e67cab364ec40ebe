import {readFileSync} from 'node:fs';
import * as fontkit from 'fontkit';

function loadFont(fileName) {
  const data = readFileSync(new URL(`../../../assets/fonts/${fileName}`, import.meta.url));
  return {data, face: fontkit.create(data)};
}

// The standard PDF fonts lack most accented letters, and the brand's have only Latin ones.
const FONTS = {
  body: loadFont('PlusJakartaSans-Regular.ttf'),
  display: loadFont('SpaceGrotesk-Bold.ttf'),
  fallback: loadFont('NotoSans-Regular.ttf'),
};

export function registerFonts(document) {
  for (const [name, {data}] of Object.entries(FONTS)) document.registerFont(name, data);
}

/**
 * Returns `fontName`, or the name of the fallback font if `text` has a character that the first
 * lacks. The fallback font draws a character that it lacks too as an empty box.
 */
export function selectFont(fontName, text) {
  const {face} = FONTS[fontName];
  const hasEveryGlyph = [...text].every(character =>
    face.hasGlyphForCodePoint(character.codePointAt(0)),
  );
  return hasEveryGlyph ? fontName : 'fallback';
}
