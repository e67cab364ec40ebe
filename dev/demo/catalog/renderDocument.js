import path from 'node:path';
import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {ROOT_DIRECTORY} from '../../paths.js';

const FONT_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile/assets/fonts');
const TITLE_FONT = path.join(FONT_DIRECTORY, 'SpaceGrotesk-Bold.ttf');
const BODY_FONT = path.join(FONT_DIRECTORY, 'PlusJakartaSans-Medium.ttf');
const MARGIN = 48;
const CONTENT_WIDTH = 499;
const ROW_HEIGHT = 34;

function drawHeader(document, {title, subtitle}) {
  document.rect(0, 0, document.page.width, 150).fill('#2443C4');
  document.circle(510, 75, 62).fillOpacity(0.12).fill('#FFFFFF').fillOpacity(1);
  document.circle(510, 75, 34).fill('#FFB627');
  document.font(BODY_FONT).fontSize(13).fillColor('#D5DCFA');
  document.text(`Sunward Solar · ${subtitle}`, MARGIN, 44);
  document.font(TITLE_FONT).fontSize(30).fillColor('#FFFFFF').text(title, MARGIN, 68);
}

function drawRows(document, rows, top) {
  Object.entries(rows).forEach(([name, value], index) => {
    const rowTop = top + index * ROW_HEIGHT;
    if (index % 2 === 0) document.rect(MARGIN, rowTop, CONTENT_WIDTH, ROW_HEIGHT).fill('#F5F7FC');
    document.fillColor('#566078').text(name, MARGIN + 12, rowTop + 8);
    document.fillColor('#101528').text(value, MARGIN + 170, rowTop + 8);
  });
}

/** Resolves to a one-page PDF with an image, an introduction and a table of `rows`. */
export function renderDocument({title, subtitle, imageFile, introduction, rows}) {
  const document = new PDFDocument({size: 'A4', margin: MARGIN, info: {Title: title}});
  drawHeader(document, {title, subtitle});
  document.image(imageFile, MARGIN, 180, {width: 280});
  document.font(BODY_FONT).fontSize(14).fillColor('#101528');
  document.text(introduction, MARGIN + 300, 180, {width: CONTENT_WIDTH - 300, lineGap: 3});
  drawRows(document.fontSize(13), rows, 420);
  document.end();
  return buffer(document);
}
