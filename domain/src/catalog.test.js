import {describe, expect, test} from 'vitest';
import {productSchema, resourceSchema} from './catalog.js';
import {validateFields} from './validation.js';

const MEDIA_PATH = '/media/0b6f7c0e-6f0c-4a3e-9a51-3f2f1c9d8e7a.pdf';
const PANEL = {name: 'Halo 440', category: 'Panels', description: '', specs: {Power: '440 W'}};
const RESOURCE = {title: 'Guide', group: 'projects', kind: 'pdf', url: MEDIA_PATH};

describe('productSchema', () => {
  test.each([
    ['specs', {10: 'years'}],
    ['specs', {Power: 440}],
    ['specs', ['440 W']],
    ['imagePaths', ['https://example.com/panel.jpg']],
    ['videoUrls', ['file:///video.mp4']],
  ])('rejects %s of %j', (name, value) => {
    expect(() => validateFields(productSchema, {...PANEL, [name]: value})).toThrow(name);
  });
});

describe('resourceSchema', () => {
  test('accepts an uploaded PDF', () => {
    expect(validateFields(resourceSchema, RESOURCE)).toEqual(RESOURCE);
  });

  test('rejects an upload as a web page', () => {
    expect(() => validateFields(resourceSchema, {...RESOURCE, kind: 'link'})).toThrow('url');
  });
});
