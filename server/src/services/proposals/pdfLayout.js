import {removeInvisibleCharacters} from '@sunward/domain';
import PDFDocument from 'pdfkit';
import {registerFonts, selectFont} from './pdfFonts.js';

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

const EMOJI_PATTERN = /\p{RGI_Emoji}/gv;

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
  registerFonts(document);
  return document;
}

function applyStyle(document, text, {style = 'body', color}) {
  const textStyle = TEXT_STYLES[style];
  return document
    .font(selectFont(textStyle.font, text))
    .fontSize(textStyle.size)
    .fillColor(color ?? textStyle.color);
}

/** No font has emoji, and line breaks in users' text could make one block taller than a page. */
function normalizeText(text) {
  const singleLineText = text.replace(EMOJI_PATTERN, '').replace(/\s+/g, ' ');
  return removeInvisibleCharacters(singleLineText).trim().normalize('NFC');
}

export function measureText(document, text, {width = CONTENT_WIDTH, ...options}) {
  const printedText = normalizeText(text);
  return applyStyle(document, printedText, options).heightOfString(printedText, {width});
}

/** Draws wrapped `text`, by default at the cursor, and leaves the cursor below it. */
export function drawText(document, text, options = {}) {
  const {x = PAGE.margin, y = document.y, width = CONTENT_WIDTH, align, height} = options;
  const printedText = normalizeText(text);
  applyStyle(document, printedText, options).text(printedText, x, y, {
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
