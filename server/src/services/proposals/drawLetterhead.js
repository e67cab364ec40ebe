import {formatPhone, getLeadName} from '@sunward/domain';
import {COLORS, CONTENT_WIDTH, drawText, measureText, PAGE} from './pdfLayout.js';

const HEADER_TEXT_WIDTH = 380;
const SUN_RINGS = [
  {radius: 104, color: COLORS.onHero, opacity: 0.07},
  {radius: 72, color: COLORS.onHero, opacity: 0.1},
  {radius: 40, color: COLORS.accent, opacity: 1},
];
const PARTY_COLUMNS = [
  {x: PAGE.margin, width: 200},
  {x: PAGE.margin + 216, width: 166},
  {x: PAGE.margin + 398, width: CONTENT_WIDTH - 398},
];

function drawHeaderBackground(document, height) {
  const gradient = document.linearGradient(0, 0, PAGE.width, height);
  gradient.stop(0, COLORS.primary).stop(1, COLORS.heroEnd);
  document.rect(0, 0, PAGE.width, height).fill(gradient);
  document.save().rect(0, 0, PAGE.width, height).clip();
  for (const {radius, color, opacity} of SUN_RINGS) {
    document
      .circle(PAGE.width - 84, 66, radius)
      .fillOpacity(opacity)
      .fill(color);
  }
  document.restore();
}

export function drawHeader(document, {organization, deal}) {
  const width = HEADER_TEXT_WIDTH;
  const nameOptions = {style: 'heading', color: COLORS.accent, width};
  const titleOptions = {style: 'title', width};
  const height =
    measureText(document, organization.name, nameOptions) +
    measureText(document, deal.title, titleOptions) +
    100;

  drawHeaderBackground(document, height);
  drawText(document, organization.name, {...nameOptions, y: 38});
  drawText(document, 'Solar proposal', {color: COLORS.onHero, y: document.y + 18});
  drawText(document, deal.title, titleOptions);
  document.y = height + 26;
}

function listCustomerLines(lead, region) {
  return [
    getLeadName(lead),
    lead.company,
    [lead.address, lead.postcode].filter(Boolean).join(' '),
    lead.phone && formatPhone(lead.phone, region),
    lead.email,
  ];
}

export function drawParties(document, {organization, lead, owner, proposal}, formatters) {
  const issueLine = `Issued ${formatters.formatInstant(proposal.updatedAt)}`;
  const blocks = [
    lead && {caption: 'Prepared for', lines: listCustomerLines(lead, organization.region)},
    {caption: 'Prepared by', lines: [owner.name, owner.email, issueLine]},
    proposal.expiresOn && {
      caption: 'Valid until',
      lines: [formatters.formatDate(proposal.expiresOn)],
    },
  ].filter(Boolean);
  const top = document.y;

  const bottoms = blocks.map(({caption, lines}, blockIndex) => {
    const column = PARTY_COLUMNS[blockIndex];
    drawText(document, caption, {...column, style: 'caption', y: top});
    lines.filter(Boolean).forEach((line, lineIndex) => {
      const style = lineIndex === 0 ? 'label' : 'body';
      drawText(document, line, {...column, style, y: document.y + 2});
    });
    return document.y;
  });
  document.y = Math.max(...bottoms) + 24;
}

export function drawFooters(document, {name, supportContact}) {
  const pageCount = document.bufferedPageRange().count;
  // A fixed height stops text inside the bottom margin from starting a new page.
  const options = {style: 'caption', y: PAGE.height - 44, height: 12};
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    document.switchToPage(pageIndex);
    const contactText = [name, supportContact].filter(Boolean).join(' · ');
    drawText(document, contactText, {...options, width: CONTENT_WIDTH - 80});
    drawText(document, `Page ${pageIndex + 1} of ${pageCount}`, {...options, align: 'right'});
  }
}
