// Redraws the JPEGs in this directory: node dev/demo/cards/drawSampleCards.js
import {fileURLToPath} from 'node:url';
import sharp from 'sharp';
import {SAMPLE_CARDS} from './sampleCards.js';

const SANS_SERIF = 'Liberation Sans, Arial, sans-serif';
const SERIF = 'Liberation Serif, Times New Roman, serif';

// Each layout fills a card of 1080 x 660.
function renderFarmLayout(card) {
  return `<rect width="1080" height="660" fill="#f7f2e4"/>
    <circle cx="930" cy="470" r="70" fill="#e9b949"/>
    <path d="M520 660Q800 440 1080 520V660Z" fill="#7fa86b"/>
    <path d="M0 630Q560 570 1080 610V660H0Z" fill="#2f5d3a"/>
    <g font-family="${SERIF}" fill="#2f5d3a">
      <text x="80" y="140" font-size="84" font-weight="bold">${card.company}</text>
      <text x="80" y="290" font-size="56" fill="#22281f">${card.name}</text>
      <text x="80" y="338" font-size="32" font-style="italic">${card.jobTitle}</text></g>
    <g font-family="${SANS_SERIF}" font-size="32" fill="#22281f">
      <text x="80" y="430">${card.phone}</text>
      <text x="80" y="480">${card.email}</text>
      <text x="80" y="530">${card.address}</text></g>`;
}

function renderCorporateLayout(card) {
  return `<rect width="1080" height="660" fill="#14304f"/>
    <path d="M80 100q20-26 40 0t40 0M80 130q20-26 40 0t40 0" stroke="#6cc5e0" stroke-width="9" fill="none"/>
    <g font-family="${SANS_SERIF}" font-size="32" fill="#f2f6fa">
      <text x="195" y="132" font-size="50" font-weight="bold">${card.company}</text>
      <text x="80" y="310" font-size="64" font-weight="bold">${card.name}</text>
      <text x="80" y="362" fill="#6cc5e0">${card.jobTitle}</text>
      <text x="80" y="480">Office: (02) 5550 4120</text>
      <text x="600" y="480">Mobile: ${card.phone}</text>
      <text x="80" y="532">${card.email}</text>
      <text x="80" y="584">${card.address}</text></g>`;
}

function renderCentredLayout(card) {
  return `<rect width="1080" height="660" fill="#fbf8f5"/>
    <rect x="30" y="30" width="1020" height="600" fill="none" stroke="#7a1f35" stroke-width="3"/>
    <path d="M470 205H610" stroke="#b8934a" stroke-width="4"/>
    <g font-family="${SERIF}" font-size="34" text-anchor="middle" fill="#2b2024">
      <text x="540" y="160" font-size="72" fill="#7a1f35">${card.company}</text>
      <text x="540" y="315" font-size="56" font-weight="bold">${card.name}</text>
      <text x="540" y="364" font-style="italic">${card.jobTitle}</text>
      <text x="540" y="465">${card.phone}</text>
      <text x="540" y="515">${card.email}</text>
      <text x="540" y="565">${card.address}</text></g>`;
}

function renderSidebarLayout(card) {
  return `<rect width="1080" height="660" fill="#ffffff"/>
    <rect width="280" height="660" fill="#b5482a"/>
    <path d="M140 230L225 400H55Z" fill="#f6e3cf"/><rect x="128" y="400" width="24" height="40" fill="#f6e3cf"/>
    <g font-family="${SANS_SERIF}" font-size="31" fill="#26221f">
      <text x="340" y="140" font-size="64" font-weight="bold">${card.name}</text>
      <text x="340" y="192" fill="#6b625b">${card.jobTitle}</text>
      <text x="340" y="340" font-size="44" font-weight="bold" fill="#b5482a">${card.company}</text>
      <text x="340" y="420">Phone: ${card.phone}</text>
      <text x="340" y="470">Fax: (02) 5550 8831</text>
      <text x="340" y="520">${card.email}</text>
      <text x="340" y="570">${card.address}</text></g>`;
}

const SCENES = [
  {renderLayout: renderFarmLayout, tableColor: '#9a6b42', tiltDegrees: -2.5},
  {renderLayout: renderCorporateLayout, tableColor: '#cdb48f', tiltDegrees: 2},
  {renderLayout: renderCentredLayout, tableColor: '#553827', tiltDegrees: -1.5},
  {renderLayout: renderSidebarLayout, tableColor: '#7c7f80', tiltDegrees: 3},
];

function renderPhoto(card, {renderLayout, tableColor, tiltDegrees}) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1400" height="960">
    <filter id="grain" x="0" y="0" width="1" height="1">
      <feTurbulence type="fractalNoise" baseFrequency="0.002 0.07" numOctaves="4"/>
      <feColorMatrix values="0 0 0 0 0.05  0 0 0 0 0.02  0 0 0 0 0  1.1 0 0 0 -0.33"/></filter>
    <filter id="shadow"><feGaussianBlur stdDeviation="12"/></filter>
    <radialGradient id="light" cx="0.35" cy="0.3" r="0.95">
      <stop offset="0.2" stop-opacity="0"/><stop offset="1" stop-opacity="0.36"/></radialGradient>
    <rect width="1400" height="960" fill="${tableColor}"/>
    <rect width="1400" height="960" filter="url(#grain)"/>
    <g transform="rotate(${tiltDegrees} 700 480) translate(160 150)">
      <rect x="8" y="14" width="1080" height="660" opacity="0.55" filter="url(#shadow)"/>
      ${renderLayout(card)}</g>
    <rect width="1400" height="960" fill="url(#light)"/></svg>`;
}

for (const [index, card] of SAMPLE_CARDS.entries()) {
  await sharp(Buffer.from(renderPhoto(card, SCENES[index])))
    .blur(0.6)
    .jpeg({quality: 70})
    .toFile(fileURLToPath(new URL(card.fileName, import.meta.url)));
}
