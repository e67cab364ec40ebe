// Each shape is centred on the origin and fits a square of 480.

const NAVY = '#101528';
const STEEL = '#C7CEDF';
const AMBER = '#FFB627';
const GREEN = '#16A34A';

const repeatShape = (count, drawAt) =>
  Array.from({length: count}, (_value, index) => drawAt(index)).join('');

/** Returns a rounded enclosure with a shaded right side. */
function drawEnclosure({width, height, top, radius, isDark}) {
  const [front, side] = isDark ? ['#232B45', NAVY] : ['#FFFFFF', '#D5DAE8'];
  const box = `y="${top}" width="${width}" height="${height}" rx="${radius}"`;
  return `<rect x="${-width / 2 + 16}" ${box} fill="${side}"/>
    <rect x="${-width / 2}" ${box} fill="${front}" stroke="${side}" stroke-width="4"/>`;
}

function drawPanel({columnCount = 4, isDark = false}) {
  const width = columnCount * 64 + 20;
  const cellColor = isDark ? '#161A26' : '#1B2C74';
  const cells = repeatShape(columnCount * 7, index => {
    const [column, row] = [index % columnCount, Math.floor(index / columnCount)];
    return `<rect x="${column * 64 + 12}" y="${row * 64 + 12}" width="60" height="60" rx="6" fill="${cellColor}"/>
      <path d="M${column * 64 + 32} ${row * 64 + 12}v60m20 0v-60" stroke="#FFF" stroke-opacity=".12" stroke-width="1.5"/>`;
  });
  return `<g transform="skewX(-9) translate(${-width / 2} -234)">
    <rect x="12" y="2" width="${width}" height="466" rx="10" fill="${isDark ? NAVY : '#98A2BC'}"/>
    <rect width="${width}" height="468" rx="10" fill="${isDark ? '#2F3548' : STEEL}"/>${cells}
    <path d="M10 10H${width * 0.8}L10 330Z" fill="#FFF" opacity=".13"/></g>`;
}

function drawInverter({width = 310, isDark = false}) {
  const cables = repeatShape(3, index => `<path d="M${index * 56 - 56} 150v80"/>`);
  const vents = repeatShape(3, index => `<path d="M-60 ${index * 16 + 90}h120"/>`);
  return `<g stroke="#566078" stroke-width="16" stroke-linecap="round">${cables}</g>
    ${drawEnclosure({width, height: 390, top: -220, radius: 40, isDark})}
    <rect x="-85" y="-150" width="170" height="104" rx="18" fill="${NAVY}"/>
    <path d="M-62-68C-30-68-28-128 0-128S30-68 62-68" stroke="${AMBER}" stroke-width="7" stroke-linecap="round" fill="none"/>
    <circle cy="18" r="13" fill="${GREEN}"/>
    <g stroke="${isDark ? '#566078' : STEEL}" stroke-width="6" stroke-linecap="round">${vents}</g>`;
}

function drawBattery({moduleCount}) {
  const height = moduleCount * 118 + 96;
  const top = 218 - height;
  const seams = repeatShape(
    moduleCount,
    index => `<path d="M-130 ${top + 96 + index * 118}h260"/>`,
  );
  const levels = repeatShape(
    5,
    index =>
      `<rect x="${index * 28 - 67}" y="${top + 42}" width="22" height="14" rx="7" fill="${index < 4 ? GREEN : STEEL}"/>`,
  );
  return `<rect x="-112" y="200" width="236" height="34" rx="10" fill="#566078"/>
    ${drawEnclosure({width: 260, height, top, radius: 30})}
    <g stroke="#D5DAE8" stroke-width="4">${seams}</g>${levels}`;
}

function drawCharger({isLight = false}) {
  return `<g transform="translate(-40)">
    <path d="M0 60C-10 290 190 280 180 40" stroke="#566078" stroke-width="16" fill="none"/>
    <rect x="155" y="-50" width="50" height="110" rx="18" fill="${NAVY}"/>
    <rect x="163" y="-76" width="34" height="36" rx="8" fill="#566078"/>
    ${drawEnclosure({width: 210, height: 320, top: -230, radius: 64, isDark: !isLight})}
    <circle cy="-110" r="54" fill="none" stroke="${isLight ? '#2443C4' : AMBER}" stroke-width="12"/>
    <path d="M8-142-20-104H-2L-8-78 20-116H2Z" fill="${isLight ? NAVY : '#FFF'}"/></g>`;
}

function drawTank() {
  const grille = repeatShape(4, index => `<circle cy="-152" r="${index * 14 + 10}"/>`);
  return `<path d="M-100 150h-60v76" stroke="#2443C4" stroke-width="14" fill="none"/>
    <path d="M100 0h70v226" stroke="#DC5A3C" stroke-width="14" fill="none"/>
    ${drawEnclosure({width: 220, height: 468, top: -234, radius: 48})}
    <g fill="none" stroke="#566078" stroke-width="5">${grille}</g>
    <path d="M-110-72h220" stroke="#D5DAE8" stroke-width="4"/>
    <path d="M0 10C50 70 40 112 0 112S-50 70 0 10Z" fill="${AMBER}"/>`;
}

function drawMonitor() {
  const bars = [30, 62, 110, 150, 170, 140, 96, 44].map(
    (height, index) =>
      `<rect x="${index * 40 - 154}" y="${104 - height}" width="28" height="${height}" rx="8" fill="${AMBER}"/>`,
  );
  return `<path d="M-50 140h100l30 94H-80Z" fill="#98A2BC"/>
    ${drawEnclosure({width: 440, height: 320, top: -160, radius: 34})}
    <rect x="-194" y="-134" width="388" height="268" rx="16" fill="#131F66"/>
    <rect x="-154" y="-108" width="110" height="14" rx="7" fill="#93A7FF"/>${bars.join('')}`;
}

const SHAPES = {
  panel: {draw: drawPanel, background: '#E8ECFC'},
  inverter: {draw: drawInverter, background: '#FFF3DA'},
  battery: {draw: drawBattery, background: '#E4F6EA'},
  charger: {draw: drawCharger, background: '#E0F4F9'},
  tank: {draw: drawTank, background: '#FDECEC'},
  monitor: {draw: drawMonitor, background: '#EFE9FB'},
};

export function drawShape(drawing) {
  return SHAPES[drawing.shape].draw(drawing);
}

export function getShapeBackground(drawing) {
  return SHAPES[drawing.shape].background;
}
