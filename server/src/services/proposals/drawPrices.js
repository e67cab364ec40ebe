import {calculateLineTotal, calculateProposalTotals, listProposalTotalRows} from '@sunward/domain';
import {
  COLORS,
  CONTENT_WIDTH,
  drawRule,
  drawText,
  measureText,
  PAGE,
  reserveHeight,
} from './pdfLayout.js';

const CELL_PADDING = 7;
const HEADING_HEIGHT = 24;
const COLUMNS = [
  {heading: 'Item', x: PAGE.margin + 10, width: 246},
  {heading: 'Qty', x: PAGE.margin + 260, width: 34, align: 'right'},
  {heading: 'Unit price', x: PAGE.margin + 298, width: 90, align: 'right'},
  {heading: 'Amount', x: PAGE.margin + 392, width: CONTENT_WIDTH - 402, align: 'right'},
];
const TOTALS_WIDTH = 250;
const TOTALS_ROW_HEIGHT = 20;
const GRAND_TOTAL_HEIGHT = 38;

function drawColumnHeadings(document) {
  const top = document.y;
  document.roundedRect(PAGE.margin, top, CONTENT_WIDTH, HEADING_HEIGHT, 6).fill(COLORS.background);
  for (const {heading, ...column} of COLUMNS) {
    drawText(document, heading, {...column, style: 'caption', y: top + 6});
  }
  document.y = top + HEADING_HEIGHT;
}

/** Draws the table of lines. A line never splits across pages, and each page repeats the headings. */
export function drawLines(document, lines, {formatPrice, formatNumber}) {
  drawColumnHeadings(document);
  for (const line of lines) {
    const cells = [
      line.description,
      formatNumber(line.quantity),
      formatPrice(line.unitPrice),
      formatPrice(calculateLineTotal(line)),
    ];
    const textHeights = cells.map((text, index) => measureText(document, text, COLUMNS[index]));
    const height = Math.max(...textHeights) + 2 * CELL_PADDING;
    if (reserveHeight(document, height)) drawColumnHeadings(document);

    const top = document.y;
    cells.forEach((text, index) => {
      drawText(document, text, {...COLUMNS[index], y: top + CELL_PADDING - 1});
    });
    drawRule(document, top + height);
    document.y = top + height;
  }
}

export function drawTotals(document, proposal, {formatPrice}) {
  const rows = listProposalTotalRows(proposal);
  const left = PAGE.width - PAGE.margin - TOTALS_WIDTH;
  const column = {x: left + 10, width: TOTALS_WIDTH - 20};
  document.y += 12;
  reserveHeight(document, rows.length * TOTALS_ROW_HEIGHT + GRAND_TOTAL_HEIGHT + 4);

  let y = document.y;
  for (const {label, amount} of rows) {
    drawText(document, label, {...column, y, color: COLORS.textSecondary});
    drawText(document, formatPrice(amount), {...column, y, align: 'right'});
    y += TOTALS_ROW_HEIGHT;
  }
  document.roundedRect(left, y + 2, TOTALS_WIDTH, GRAND_TOTAL_HEIGHT, 8).fill(COLORS.heroEnd);
  const totalOptions = {...column, style: 'heading', color: COLORS.onHero, y: y + 11};
  const {total} = calculateProposalTotals(proposal);
  drawText(document, 'Total', totalOptions);
  drawText(document, formatPrice(total), {...totalOptions, align: 'right'});
  document.y = y + GRAND_TOTAL_HEIGHT + 26;
}
