import {SAMPLE_CARDS} from '../../demo/cards/sampleCards.js';

const URL_BY_PATH = import.meta.glob('../../demo/cards/*.jpg', {eager: true, import: 'default'});

/** The business cards that the fake camera can point at. */
export const SAMPLE_IMAGES = SAMPLE_CARDS.map(({name, fileName}) => ({
  name,
  uri: new URL(URL_BY_PATH[`../../demo/cards/${fileName}`], window.location.href).href,
}));
