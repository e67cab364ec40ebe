import {normalizeSearchText} from '@sunward/domain';
import {addDays, differenceInCalendarDays, startOfQuarter, subQuarters} from 'date-fns';
import * as vocabulary from './vocabulary.js';

const PRICE_PER_KW = 90_000;
const BATTERY_PRICE = 780_000;
const RECENT_DAY_COUNT = 35;
const SOURCES = [
  'manual',
  'manual',
  'manual',
  'card_scan',
  'card_scan',
  'enquiry',
  'enquiry',
  'quote',
  'import',
];

// Each age band cycles through its outcomes, so every status and stage occurs on any date.
// An outcome is a lead status or, for a converted lead, the stage of its deal.
const AGE_BANDS = [
  {maximumDayCount: 5, outcomes: ['new', 'contacted', 'prospect', 'new', 'qualified']},
  {
    maximumDayCount: RECENT_DAY_COUNT,
    outcomes: [
      'site_survey',
      'won',
      'contacted',
      'proposal',
      'qualified',
      'prospect',
      'negotiation',
      'lost',
      'won',
      'unqualified',
      'contacted',
    ],
  },
  {
    maximumDayCount: Infinity,
    outcomes: ['won', 'contacted', 'unqualified', 'lost', 'won', 'qualified', 'contacted'],
  },
];
const LEAD_OUTCOMES = ['new', 'contacted', 'qualified', 'unqualified'];

/** Names, emails and phones are distinct for each `serialNumber` below 1,599. */
function generateContact(serialNumber, random) {
  const {FIRST_NAMES, LAST_NAMES} = vocabulary;
  const firstName = FIRST_NAMES[(serialNumber * 7) % FIRST_NAMES.length];
  const lastName = LAST_NAMES[(serialNumber * 11) % LAST_NAMES.length];
  const suburb = random.pickItem(vocabulary.SUBURBS);
  const isBusiness = random.isBelow(0.2);

  return {
    firstName,
    lastName,
    company: isBusiness ? `${lastName} ${random.pickItem(vocabulary.BUSINESS_TYPES)}` : null,
    // The ACMA reserves (02) 5550 xxxx for fiction.
    phone: `+6125550${String((serialNumber * 37 + 1009) % 10_000).padStart(4, '0')}`,
    email: `${normalizeSearchText(firstName)}.${normalizeSearchText(lastName)}@example.com`,
    address: `${random.getInteger(2, 140)} ${random.pickItem(vocabulary.STREETS)}, ${suburb.name} NSW`,
    postcode: suburb.postcode,
    systemSizeKw: random.pickItem(
      isBusiness ? vocabulary.BUSINESS_SIZES_KW : vocabulary.HOME_SIZES_KW,
    ),
  };
}

function generateActivities({outcome, dayCount, random, timeline}) {
  const at = hours => timeline.getPastTime(dayCount, hours, random.getInteger(0, 59));
  const firstContact = {...random.pickItem(vocabulary.FIRST_CONTACTS), at: at(13)};

  if (outcome === 'new') return [];
  if (outcome === 'contacted') return [firstContact];
  if (outcome === 'unqualified') {
    return [
      firstContact,
      {type: 'note', text: random.pickItem(vocabulary.DISQUALIFYING_NOTES), at: at(15)},
    ];
  }
  return [firstContact, {...random.pickItem(vocabulary.QUALIFYING_CONTACTS), at: at(15)}];
}

function generateDeal({contact, stage, dayCount, random, timeline}) {
  const hasBattery = random.isBelow(0.3);
  const isClosed = stage === 'won' || stage === 'lost';
  const lastChangeDayCount = isClosed
    ? dayCount - random.getInteger(5, Math.min(dayCount - 1, 28))
    : random.getInteger(1, Math.min(dayCount, 10));
  const createdAt = timeline.getPastTime(dayCount, 16);

  return {
    title: `${contact.company ?? 'Home'} ${contact.systemSizeKw} kW${hasBattery ? ' + battery' : ''}`,
    value:
      Math.round(contact.systemSizeKw * PRICE_PER_KW) +
      (hasBattery ? BATTERY_PRICE : 0) +
      random.getInteger(0, 12) * 5000,
    stage,
    lostReason: stage === 'lost' ? random.pickItem(vocabulary.LOST_REASONS) : null,
    expectedCloseAt: timeline.getDate(isClosed ? -lastChangeDayCount : random.getInteger(3, 45)),
    createdAt,
    lastChangedAt: timeline.getPastTime(lastChangeDayCount, 16, 30),
  };
}

/** Returns the ages in days of `leadCount` leads: half are recent, and the rest reach back to `firstDay`. */
function listDayCounts({leadCount, firstDay, now}) {
  const totalDayCount = differenceInCalendarDays(now, firstDay);
  return Array.from({length: leadCount}, (_value, index) => {
    const span = index % 2 === 0 ? RECENT_DAY_COUNT : totalDayCount;
    return 1 + Math.floor((index / leadCount) * span);
  });
}

/** Returns `leadCount` leads from this quarter and the last, shaped like the featured ones. */
export function generateLeads({leadCount, firstSerialNumber, random, timeline}) {
  const {now} = timeline;
  const firstDay = addDays(startOfQuarter(subQuarters(now, 1)), 1);
  const leadCountByBand = AGE_BANDS.map(() => 0);

  return listDayCounts({leadCount, firstDay, now}).map((dayCount, index) => {
    const bandIndex = AGE_BANDS.findIndex(band => dayCount <= band.maximumDayCount);
    const {outcomes} = AGE_BANDS[bandIndex];
    const outcome = outcomes[leadCountByBand[bandIndex] % outcomes.length];
    leadCountByBand[bandIndex] += 1;
    const contact = generateContact(firstSerialNumber + index, random);
    const hasDeal = !LEAD_OUTCOMES.includes(outcome);
    const hasFollowUp = !['unqualified', 'won', 'lost'].includes(outcome) && random.isBelow(0.6);

    return {
      ...contact,
      source: random.pickItem(SOURCES),
      status: hasDeal ? 'converted' : outcome,
      notes: random.pickItem(vocabulary.LEAD_NOTES),
      nextFollowUpAt: hasFollowUp
        ? timeline.getTime(
            random.getInteger(1, 21),
            random.getInteger(9, 16),
            random.pickItem([0, 30]),
          )
        : null,
      createdAt: timeline.getPastTime(dayCount, random.getInteger(8, 12), random.getInteger(0, 59)),
      activities: generateActivities({outcome, dayCount, random, timeline}),
      deal: hasDeal ? generateDeal({contact, stage: outcome, dayCount, random, timeline}) : null,
    };
  });
}
