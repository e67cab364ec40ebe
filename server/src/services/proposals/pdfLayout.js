import {fileURLToPath} from 'node:url';
import PDFDocument from 'pdfkit';

export const PAGE = {width: 595.28, height: 841.89, margin: 48, bottomMargin: 64};
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

export const COLORS = {
  textPrimary: '#101528',
  textSecondary: '#566078',
  border: '#E1E6F2',
  background: '#F5F7FC',
  primary: '#2443C4',
  heroEnd: '#131F66',
  accent: '#FFB627',
  onHero: '#FFFFFF',
};

// The standard PDF fonts lack most accented letters.
const FONT_FILE_NAMES = {body: 'PlusJakartaSans-Regular.ttf', display: 'SpaceGrotesk-Bold.ttf'};

const TEXT_STYLES = {
  title: {font: 'display', size: 24, color: COLORS.onHero},
  heading: {font: 'display', size: 15, color: COLORS.textPrimary},
  label: {font: 'display', size: 11, color: COLORS.textPrimary},
  body: {font: 'body', size: 10, color: COLORS.textPrimary},
  caption: {font: 'body', size: 8.5, color: COLORS.textSecondary},
};

/** Returns an A4 document that keeps its pages open, so that footers can count them. */
export function createDocument(info) {
  const {margin, bottomMargin} = PAGE;
  const document = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margins: {top: margin, left: margin, right: margin, bottom: bottomMargin},
    bufferPages: true,
    info,
  });
  for (const [name, fileName] of Object.entries(FONT_FILE_NAMES)) {
    const fontUrl = new URL(`../../../assets/fonts/${fileName}`, import.meta.url);
    document.registerFont(name, fileURLToPath(fontUrl));
  }
  return document;
}

function applyStyle(document, {style = 'body', color}) {
  const textStyle = TEXT_STYLES[style];
  return document
    .font(textStyle.font)
    .fontSize(textStyle.size)
    .fillColor(color ?? textStyle.color);
}

/** Line breaks in users' text could make one block taller than a page, so they become spaces. */
const normalizeText = text => text.normalize('NFC').replace(/\s+/g, ' ');

export function measureText(document, text, {width = CONTENT_WIDTH, ...options}) {
  return applyStyle(document, options).heightOfString(normalizeText(text), {width});
}

/** Draws wrapped `text`, by default at the cursor, and leaves the cursor below it. */
export function drawText(document, text, options = {}) {
  const {x = PAGE.margin, y = document.y, width = CONTENT_WIDTH, align, height} = options;
  applyStyle(document, options).text(normalizeText(text), x, y, {
    width,
    align,
    ...(height && {height, ellipsis: true}),
  });
}

export function drawRule(document, y) {
  document
    .moveTo(PAGE.margin, y)
    .lineTo(PAGE.width - PAGE.margin, y)
    .lineWidth(0.75)
    .stroke(COLORS.border);
}

/** Starts a new page unless `height` fits below the cursor. Returns true if it started one. */
export function reserveHeight(document, height) {
  const isPageFull = document.y + height > PAGE.height - PAGE.bottomMargin;
  if (isPageFull) document.addPage();
  return isPageFull;
}
