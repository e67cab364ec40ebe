import {drawShape, getShapeBackground} from './productDrawings.js';

function wrapSvg(content) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720" viewBox="0 0 960 720">${content}</svg>`;
}

/** Returns the SVG of the product alone on a tinted background. */
export function drawStudioScene(drawing) {
  return wrapSvg(`<rect width="960" height="720" fill="${getShapeBackground(drawing)}"/>
    <circle cx="480" cy="350" r="310" fill="#FFF" opacity=".45"/>
    <ellipse cx="480" cy="636" rx="230" ry="16" fill="#101528" opacity=".08"/>
    <g transform="translate(480 354) scale(1.16)">${drawShape(drawing)}</g>`);
}

function drawSky(sunX, sunY) {
  return `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#8FB8FA"/><stop offset="1" stop-color="#E3F0FF"/></linearGradient>
    <rect width="960" height="720" fill="url(#sky)"/>
    <g transform="translate(${sunX} ${sunY})"><circle r="120" fill="#FFF" opacity=".16"/>
    <circle r="86" fill="#FFF" opacity=".22"/><circle r="54" fill="#FFB627"/></g>
    <path d="M0 540Q240 440 520 520T960 490V720H0Z" fill="#A9D8B2"/>`;
}

function drawHouse(panelDrawing) {
  const panels = [0, 1, 2, 3, 4].map(
    index =>
      `<g transform="translate(${306 + index * 88} 340) scale(.28 .27)">${drawShape({...panelDrawing, columnCount: 4})}</g>`,
  );
  return `<rect y="600" width="960" height="120" fill="#7CC08B"/>
    <rect x="210" y="420" width="540" height="200" fill="#FFF8EC"/>
    <path d="M260 256H730L790 426H170Z" fill="#67728F"/>${panels.join('')}
    <rect x="440" y="484" width="80" height="136" rx="6" fill="#2443C4"/>
    <g fill="#BFDCFB" stroke="#FFF" stroke-width="8"><rect x="262" y="480" width="124" height="80"/>
    <rect x="574" y="480" width="124" height="80"/></g>
    <path d="M440 620h80l50 100H390Z" fill="#EFE4CF"/>
    <rect x="92" y="520" width="16" height="110" fill="#8A6A4A"/><circle cx="100" cy="490" r="68" fill="#3F9A5B"/>
    <circle cx="800" cy="604" r="40" fill="#3F9A5B"/><circle cx="852" cy="616" r="28" fill="#58AE70"/>`;
}

function drawWall(drawing) {
  const boards = [1, 2, 3, 4, 5, 6, 7].map(index => `<path d="M0 ${index * 76 + 30}h680"/>`);
  return `<rect width="680" height="640" fill="#E9DDC7"/>
    <g stroke="#D9CAAE" stroke-width="4">${boards.join('')}</g>
    <path d="M0 0H740L700 44H0Z" fill="#67728F"/><rect y="630" width="960" height="90" fill="#C9CFDC"/>
    <g transform="translate(340 ${drawing.shape === 'inverter' || drawing.shape === 'charger' ? 340 : 420}) scale(.92)">${drawShape(drawing)}</g>
    <circle cx="640" cy="510" r="52" fill="#3F9A5B"/><circle cx="684" cy="540" r="36" fill="#58AE70"/>
    <path d="M600 560h104l-14 90h-76Z" fill="#C9744D"/>`;
}

/** Returns the SVG of the product installed. `dayProgress`, from 0 to 1, positions the sun. */
export function drawInstalledScene(drawing, dayProgress = 0.78) {
  if (drawing.shape !== 'panel') return wrapSvg(drawSky(830, 170) + drawWall(drawing));
  const sunY = 470 - 340 * Math.sin(Math.PI * dayProgress) ** 0.6;
  return wrapSvg(drawSky(40 + 880 * dayProgress, sunY) + drawHouse(drawing));
}
