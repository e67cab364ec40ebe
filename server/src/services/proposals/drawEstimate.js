import {
  ESTIMATE_DISCLAIMER,
  formatPayback,
  PROJECTION_YEAR_COUNT,
  projectProposalSavings,
} from '@sunward/domain';
import {COLORS, CONTENT_WIDTH, drawRule, drawText, PAGE, reserveHeight} from './pdfLayout.js';

const SECTION_HEIGHT = 320;
const TILE = {gap: 8, height: 50, padding: 10};
const CHART_HEIGHT = 110;

function drawTiles(document, tiles) {
  const top = document.y;
  const width = (CONTENT_WIDTH - TILE.gap * (tiles.length - 1)) / tiles.length;
  tiles.forEach(({label, value}, index) => {
    const left = PAGE.margin + index * (width + TILE.gap);
    const column = {x: left + TILE.padding, width: width - 2 * TILE.padding};
    document.roundedRect(left, top, width, TILE.height, 8).fill(COLORS.background);
    drawText(document, label, {...column, style: 'caption', y: top + 8});
    // A long figure takes the smaller style, so that it stays on one line.
    drawText(document, value, {...column, style: value.length > 12 ? 'label' : 'heading'});
  });
  document.y = top + TILE.height + 16;
}

/** Draws one bar for each year: amber while the system is paying for itself, then blue. */
function drawChart(document, amounts) {
  const top = document.y;
  const maxAmount = Math.max(0, ...amounts);
  const range = maxAmount - Math.min(0, ...amounts) || 1;
  const scaleY = amount => top + ((maxAmount - amount) / range) * CHART_HEIGHT;
  const width = CONTENT_WIDTH / amounts.length;

  amounts.forEach((amount, year) => {
    const x = PAGE.margin + year * width;
    document
      .rect(x + 2, scaleY(0), width - 4, scaleY(amount) - scaleY(0))
      .fill(amount < 0 ? COLORS.accent : COLORS.primary);
    if (year % 5 !== 0) return;
    const y = top + CHART_HEIGHT + 4;
    drawText(document, String(year), {style: 'caption', align: 'center', x, y, width});
  });
  drawRule(document, scaleY(0));
  document.y = top + CHART_HEIGHT + 26;
}

function describeAssumptions(estimate, {formatNumber, formatPrice}) {
  return [
    `Assumes ${formatNumber(estimate.dailyYieldKwhPerKw)} kWh per kW a day in ${estimate.regionName}`,
    `usage of ${formatNumber(estimate.annualUsageKwh)} kWh a year`,
    `${estimate.selfConsumptionPercent}% of generation used on site`,
    `${formatPrice(estimate.importTariff)} per kWh bought`,
    `${formatPrice(estimate.exportTariff)} per kWh exported`,
    `and ${estimate.degradationPercent}% less generation each year.`,
  ].join(', ');
}

export function drawEstimate(document, proposal, formatters) {
  const {formatEstimatedAmount, formatNumber} = formatters;
  const {estimate} = proposal;
  const projection = projectProposalSavings(proposal);
  const finalAmount = formatEstimatedAmount(projection.cumulativeSavings.at(-1));

  reserveHeight(document, SECTION_HEIGHT);
  drawText(document, 'Savings estimate', {style: 'heading'});
  document.y += 8;
  drawTiles(document, [
    {label: 'System size', value: `${formatNumber(estimate.systemSizeKw)} kW`},
    {label: 'Yearly generation', value: `${formatNumber(projection.annualGenerationKwh)} kWh`},
    {label: 'First-year saving', value: formatEstimatedAmount(projection.annualSavings)},
    {label: 'Simple payback', value: formatPayback(projection.paybackYears)},
  ]);
  drawText(document, `${finalAmount} after ${PROJECTION_YEAR_COUNT} years`, {style: 'label'});
  drawText(document, 'Cumulative savings less the total above, by year', {style: 'caption'});
  document.y += 6;
  drawChart(document, projection.cumulativeSavings);
  drawText(document, `${describeAssumptions(estimate, formatters)} ${ESTIMATE_DISCLAIMER}`, {
    style: 'caption',
  });
}
