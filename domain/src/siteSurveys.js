import {object} from 'yup';
import {MAX_NOTES_LENGTH} from './leads.js';
import {allowEmpty, createEnumField, createTextField} from './schemaFields.js';

export const MAX_SITE_PHOTO_COUNT = 60;
export const SITE_PHOTO_LIMIT_MESSAGE = `A survey holds at most ${MAX_SITE_PHOTO_COUNT} photos`;

export const ROOF_TYPE_LABELS = {
  metal: 'Metal',
  tile: 'Tile',
  slate: 'Slate',
  flat: 'Flat',
  other: 'Other',
};

export const STOREY_COUNT_LABELS = {1: 'Single', 2: 'Double', 3: 'Three or more'};

export const ORIENTATION_LABELS = {
  north: 'North',
  north_east: 'North-east',
  east: 'East',
  south_east: 'South-east',
  south: 'South',
  south_west: 'South-west',
  west: 'West',
  north_west: 'North-west',
};

export const SHADING_LABELS = {none: 'None', light: 'Light', moderate: 'Moderate', heavy: 'Heavy'};

export const PHASE_COUNT_LABELS = {1: 'Single phase', 2: 'Two phase', 3: 'Three phase'};

export const SITE_PHOTO_LABELS = {
  roof: 'Roof',
  switchboard: 'Switchboard',
  meter: 'Meter',
  bill: 'Bill',
};

/** The values of a survey that nobody has started. */
export const SITE_SURVEY_DEFAULTS = {
  roofType: null,
  storeyCount: null,
  orientation: null,
  shading: null,
  phaseCount: null,
  notes: '',
};

/** The fields of a survey, each optional, so that a rep can save it half done. */
export const siteSurveySchema = object({
  roofType: allowEmpty(createEnumField(Object.keys(ROOF_TYPE_LABELS))),
  storeyCount: allowEmpty(createEnumField(Object.keys(STOREY_COUNT_LABELS).map(Number))),
  orientation: allowEmpty(createEnumField(Object.keys(ORIENTATION_LABELS))),
  shading: allowEmpty(createEnumField(Object.keys(SHADING_LABELS))),
  phaseCount: allowEmpty(createEnumField(Object.keys(PHASE_COUNT_LABELS).map(Number))),
  notes: createTextField(MAX_NOTES_LENGTH),
});

/** Returns how many of the survey's questions have an answer. Notes are not a question. */
export function getSurveyProgress({roofType, storeyCount, orientation, shading, phaseCount}) {
  const answers = [roofType, storeyCount, orientation, shading, phaseCount];
  return {answeredCount: answers.filter(Boolean).length, questionCount: answers.length};
}
