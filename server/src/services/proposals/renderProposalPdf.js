import {buffer} from 'node:stream/consumers';
import {TZDate} from '@date-fns/tz';
import {
  formatMoney,
  getCurrencyExponent,
  roundEstimatedAmount,
  toMajorUnits,
} from '@sunward/domain';
import {format, parseISO} from 'date-fns';
import {drawEstimate} from './drawEstimate.js';
import {drawFooters, drawHeader, drawParties} from './drawLetterhead.js';
import {drawLines, drawTotals} from './drawPrices.js';
import {createDocument} from './pdfLayout.js';

const DATE_FORMAT = 'd MMMM yyyy';

function createFormatters({region, timeZone}, currency) {
  const locale = `en-${region}`;
  // A column of prices shows every minor digit, and a tariff may need more.
  const digitCount = getCurrencyExponent(currency);
  const priceFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount + 2,
  });
  return {
    formatEstimatedAmount: amount =>
      formatMoney(roundEstimatedAmount(amount, currency), {currency, locale}),
    formatPrice: amount => priceFormat.format(toMajorUnits(amount, currency)),
    formatNumber: number => number.toLocaleString(locale),
    formatInstant: time => format(new TZDate(time, timeZone), DATE_FORMAT),
    formatDate: date => format(parseISO(date), DATE_FORMAT),
  };
}

/** Resolves with the PDF of `content`: `{organization, deal, lead?, owner, proposal}`. */
export function renderProposalPdf(content) {
  const {organization, deal, proposal} = content;
  const formatters = createFormatters(organization, deal.currency);
  const document = createDocument({Title: deal.title, Author: organization.name});

  drawHeader(document, content);
  drawParties(document, content, formatters);
  drawLines(document, proposal.lines, formatters);
  drawTotals(document, proposal, formatters);
  if (proposal.estimate) drawEstimate(document, proposal, formatters);
  drawFooters(document, organization);
  document.end();
  return buffer(document);
}
