import {mixed, object} from 'yup';
import {RESOURCE_GROUPS, RESOURCE_KINDS} from './enums.js';
import {
  createBooleanField,
  createEnumField,
  createListField,
  createTextField,
  createUrlField,
  requireValue,
} from './schemaFields.js';
import {createCrossFieldTest, isJsonObject} from './validation.js';

export const MAX_PRODUCT_NAME_LENGTH = 120;
export const MAX_SPEC_COUNT = 40;
export const MAX_PRODUCT_IMAGE_COUNT = 10;
export const MAX_PRODUCT_VIDEO_COUNT = 5;

export const RESOURCE_GROUP_LABELS = {products: 'Products', projects: 'Projects'};
export const RESOURCE_KIND_LABELS = {pdf: 'PDF', link: 'Web page', video: 'Video'};

/** The value of each field that a new product omits. */
export const PRODUCT_DEFAULTS = {description: '', specs: {}, imagePaths: [], videoUrls: []};

const MEDIA_PATH_PATTERN = /^\/media\/[0-9a-f-]{36}\.[a-z0-9]{2,5}$/;

/** Tells a file on our own server, given as a path, from an address elsewhere. */
export function isMediaPath(url) {
  return typeof url === 'string' && MEDIA_PATH_PATTERN.test(url);
}

const webUrlField = createUrlField();

function createMediaUrlField() {
  return createTextField(2000).test(
    'url',
    'Upload a file, or enter a link that starts with https://',
    url => !url || isMediaPath(url) || webUrlField.isValidSync(url),
  );
}

// A JSON object cannot keep the position of a key that is an integer.
export const specNameField = requireValue(createTextField(60), 'Add a name').test(
  'notInteger',
  'Include a letter in the name',
  name => !/^\d+$/.test(name),
);
export const specValueField = requireValue(createTextField(200), 'Add a value');

const specsField = mixed(isJsonObject)
  .typeError('Send an object of names and values')
  .nonNullable('Send an object of names and values')
  .test(
    'count',
    `Add at most ${MAX_SPEC_COUNT} specs`,
    (specs = {}) => Object.keys(specs).length <= MAX_SPEC_COUNT,
  )
  .test(
    'entries',
    'Give each spec a name of up to 60 characters and a value of up to 200',
    (specs = {}) =>
      Object.entries(specs).every(
        ([name, value]) => specNameField.isValidSync(name) && specValueField.isValidSync(value),
      ),
  );

/** A whole product. An update validates the merged product. */
export const productSchema = object({
  name: requireValue(createTextField(MAX_PRODUCT_NAME_LENGTH), 'Add a name'),
  category: requireValue(createTextField(60), 'Add a category'),
  description: createTextField(2000),
  specs: specsField,
  imagePaths: createListField(
    createTextField(100).test('path', 'Upload the image first', isMediaPath),
    MAX_PRODUCT_IMAGE_COUNT,
  ),
  videoUrls: createListField(
    requireValue(createMediaUrlField(), 'Add a file or a link'),
    MAX_PRODUCT_VIDEO_COUNT,
  ),
});

function getResourceRuleErrors({kind, url}) {
  return kind === 'link' && isMediaPath(url) ? {url: 'Enter a link that starts with https://'} : {};
}

/** A whole resource. An update validates the merged resource. */
export const resourceSchema = object({
  title: requireValue(createTextField(200), 'Add a title'),
  group: requireValue(createEnumField(RESOURCE_GROUPS), 'Choose a group'),
  kind: requireValue(createEnumField(RESOURCE_KINDS), 'Choose a type'),
  url: requireValue(createMediaUrlField(), 'Add a file or a link'),
  public: createBooleanField(),
}).test('rules', createCrossFieldTest(getResourceRuleErrors));
