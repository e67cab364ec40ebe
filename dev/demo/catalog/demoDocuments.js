import {listImageFiles} from './assetFiles.js';
import {DEMO_PRODUCTS} from './demoProducts.js';

const [, ROOF_IMAGE_FILE] = listImageFiles(DEMO_PRODUCTS[0]);

const DATASHEETS = DEMO_PRODUCTS.filter(product => product.hasDatasheet).map(product => ({
  resource: {title: `${product.name} datasheet`, group: 'products', public: true},
  content: {
    title: product.name,
    subtitle: 'Datasheet',
    imageFile: listImageFiles(product)[0],
    introduction: product.description,
    rows: product.specs,
  },
}));

/** Each PDF resource, with the `content` that `renderDocument` takes. */
export const DEMO_DOCUMENTS = [
  ...DATASHEETS,
  {
    resource: {title: 'Case study: a family home in Penrith', group: 'projects', public: true},
    content: {
      title: 'A family home in Penrith',
      subtitle: 'Case study',
      imageFile: ROOF_IMAGE_FILE,
      introduction:
        'A household of four with a pool moved its pump and laundry to midday, and now buys power only in winter evenings.',
      rows: {
        Panels: '20 × Halo 440',
        Inverter: 'Current 8 Hybrid',
        Battery: 'Reserve 13',
        'System size': '8.8 kW',
        Installation: 'Two days',
      },
    },
  },
  {
    resource: {title: 'Site visit checklist', group: 'projects', public: false},
    content: {
      title: 'Site visit checklist',
      subtitle: 'For the sales team',
      imageFile: ROOF_IMAGE_FILE,
      introduction:
        'Collect these before you leave the property, so that the proposal needs no second visit.',
      rows: {
        Bill: 'The latest power bill, both sides',
        Roof: 'Material, pitch and direction of each face',
        Shade: 'Trees, chimneys and neighbouring buildings',
        Switchboard: 'A photo with the door open',
        Access: 'Parking, gates and pets',
      },
    },
  },
];
