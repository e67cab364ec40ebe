import sharp from 'sharp';

const repeatShape = (count, drawShape) =>
  Array.from({length: count}, (_item, index) => drawShape(index)).join('');

const BRICK_WALL = `<rect width="800" height="600" fill="#B9714F"/>${repeatShape(
  15,
  row =>
    `<path d="M0 ${row * 40}H800${repeatShape(9, column => `M${column * 100 - (row % 2) * 50} ${row * 40}v40`)}" stroke="#E2CDB8" stroke-width="4"/>`,
)}`;

const DRAWINGS = {
  roof: `
    <rect width="800" height="600" fill="#A9D6F5"/><circle cx="680" cy="90" r="48" fill="#FFD666"/>
    <circle cx="60" cy="330" r="120" fill="#4C8A54"/><rect y="520" width="800" height="80" fill="#7DB064"/>
    <rect x="130" y="380" width="560" height="160" fill="#F1E7D4"/>
    ${repeatShape(3, index => `<rect x="${190 + index * 165}" y="425" width="110" height="70" fill="#5C86A8"/>`)}
    <path d="M190 180H630L730 390H90Z" fill="#667285"/>
    ${repeatShape(15, index => `<path d="M${190 + (index + 1) * 27.5} 180L${90 + (index + 1) * 40} 390" stroke="#8792A3" stroke-width="4"/>`)}`,
  switchboard: `${BRICK_WALL}
    <rect x="170" y="80" width="460" height="440" rx="14" fill="#D9DEE5" stroke="#8C96A5" stroke-width="8"/>
    ${repeatShape(16, index => {
      const origin = `translate(${212 + (index % 8) * 47} ${140 + Math.floor(index / 8) * 180})`;
      const color = index < 3 ? '#C93838' : '#2A3140';
      return `<g transform="${origin}"><rect width="44" height="130" fill="#FAFBFC"/><rect x="10" y="42" width="24" height="40" rx="4" fill="${color}"/></g>`;
    })}`,
  meter: `${BRICK_WALL}
    <rect x="250" y="80" width="300" height="440" rx="28" fill="#EEF0F3" stroke="#8C96A5" stroke-width="8"/>
    <rect x="290" y="140" width="220" height="90" rx="8" fill="#B8C9A8"/>
    ${repeatShape(5, index => `<path d="M${310 + index * 38} 160h24v50h-24zm0 25h24" fill="none" stroke="#2A3140" stroke-width="5"/>`)}
    <circle cx="320" cy="290" r="12" fill="#C93838"/><circle cx="470" cy="290" r="20" fill="#2443C4"/>
    <rect x="280" y="390" width="240" height="100" rx="8" fill="#C3CAD4"/>`,
  bill: `
    <rect width="800" height="600" fill="#9A6B42"/>
    <g transform="rotate(-3 400 300)">
      <rect x="200" y="40" width="400" height="520" fill="#FAFBFC"/><rect x="200" y="40" width="400" height="90" fill="#0B6A84"/>
      <path d="M256 58L232 92H250L244 114L270 78H252Z" fill="#FFD666"/><rect x="290" y="76" width="150" height="18" rx="9" fill="#FAFBFC"/>
      ${repeatShape(4, index => `<path d="M232 ${170 + index * 34}h${200 - (index % 2) * 60}M508 ${170 + index * 34}h60" stroke="#8C96A5" stroke-width="10"/>`)}
      ${repeatShape(8, index => `<path d="M${246 + index * 44} 450v-${60 + Math.abs(index - 3) * 18}" stroke="#6CC5E0" stroke-width="28"/>`)}
      <rect x="232" y="480" width="336" height="50" rx="8" fill="#FFD666"/>
    </g>`,
};

/** Resolves with a JPEG of the part of a site named `label`. */
export function drawSitePhoto(label) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">${DRAWINGS[label]}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
