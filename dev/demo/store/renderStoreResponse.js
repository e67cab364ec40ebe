import {readFileSync} from 'node:fs';
import {getProductSummary} from '@sunward/domain';
import {getProductSlug} from '../catalog/assetFiles.js';
import {DEMO_PRODUCTS} from '../catalog/demoProducts.js';
import {drawInstalledScene, drawStudioScene} from '../catalog/sceneDrawings.js';

const STYLE = readFileSync(new URL('store.css', import.meta.url), 'utf8');
const PHONE_LINK = 'tel:+611300975707';
// The preview's web view fetches each page from another origin.
const HEADERS = {'content-type': 'text/html; charset=utf-8', 'access-control-allow-origin': '*'};

const getProductPath = product => `/products/${getProductSlug(product)}`;

function renderPage(title, content) {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title><style>${STYLE}</style>
    <header><a href="/">Sunward Store</a><a href="${PHONE_LINK}">1300 975 707</a></header>
    <main>${content}</main>
    <footer><a href="mailto:store@example.com">Email the store</a> · <a href="/privacy">Privacy</a></footer></html>`;
}

function renderArticle({title, image = '', paragraphs, action = ''}) {
  const text = paragraphs.map(paragraph => `<p>${paragraph}</p>`).join('');
  return renderPage(title, `<div class="article">${image}<h1>${title}</h1>${text}${action}</div>`);
}

function renderHomePage() {
  const tiles = DEMO_PRODUCTS.map(
    product => `<a href="${getProductPath(product)}">${drawStudioScene(product.drawing)}
      <b>${product.name}</b><small>${getProductSummary(product)}</small></a>`,
  );
  return renderPage(
    'Sunward Solar Store',
    `<section class="offer"><h1>Installed in a day</h1>
     <p>Every order includes fitting by our own accredited crew.</p>
     <a class="button" href="/installation">How it works</a></section>
     <section class="products">${tiles.join('')}</section>`,
  );
}

function renderProductPage(product) {
  return renderArticle({
    title: product.name,
    image: drawStudioScene(product.drawing),
    paragraphs: [product.description],
    action: `<a class="button" href="${PHONE_LINK}">Call to order</a>`,
  });
}

const PAGES_BY_PATH = new Map([
  ['/', renderHomePage()],
  ...DEMO_PRODUCTS.map(product => [getProductPath(product), renderProductPage(product)]),
  [
    '/installation',
    renderArticle({
      title: 'Installation day',
      image: drawInstalledScene({shape: 'panel'}),
      paragraphs: [
        'The crew arrives at about 7 am and walks you through where each part will go.',
        'Rails and panels go up in the morning. Your power is off for about an hour while the inverter is connected.',
        'Before we leave, we test the system, tidy up and show you how to read it.',
      ],
    }),
  ],
  [
    '/privacy',
    renderArticle({
      title: 'Privacy',
      paragraphs: [
        'We use the details that you send us only to answer your request. Email us to see or delete them.',
      ],
    }),
  ],
]);
const NOT_FOUND_PAGE = renderArticle({title: 'Page not found', paragraphs: []});

/** Returns the demo store's `{status, headers, body}` for `pathname`. */
export function renderStoreResponse(pathname) {
  const page = PAGES_BY_PATH.get(pathname);
  return {status: page ? 200 : 404, headers: HEADERS, body: page ?? NOT_FOUND_PAGE};
}
