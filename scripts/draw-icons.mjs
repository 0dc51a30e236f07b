// Draws every icon from one picture: a lantern with a paw print for its flame. Run it with `npm run icons`.
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';

const AMBER = '#FFB938';

/** One colour on a 1024 grid, centred, with the paw cut out so that it also serves as a silhouette. */
const lantern = (colour) => `
<mask id="paw">
  <rect width="1024" height="1024" fill="#fff"/>
  <path d="M512 560c38 0 56 30 76 54s34 40 26 66c-10 32-44 34-66 28s-50-6-72 0-56 4-66-28c-8-26 6-42 26-66s38-54 76-54z"/>
  <ellipse cx="467" cy="482" rx="35" ry="49" transform="rotate(-10 467 482)"/>
  <ellipse cx="557" cy="482" rx="35" ry="49" transform="rotate(10 557 482)"/>
  <ellipse cx="395" cy="558" rx="30" ry="42" transform="rotate(-28 395 558)"/>
  <ellipse cx="629" cy="558" rx="30" ry="42" transform="rotate(28 629 558)"/>
</mask>
<g fill="${colour}">
  <circle cx="512" cy="204" r="60" fill="none" stroke="${colour}" stroke-width="28"/>
  <path d="M456 250h112q20 0 36 12l84 62c14 10 8 26-8 26H344c-16 0-22-16-8-26l84-62q16-12 36-12z"/>
  <path d="M382 374h260q26 0 38 24c48 104 48 252 0 356q-12 24-38 24H382q-26 0-38-24c-48-104-48-252 0-356q12-24 38-24z" mask="url(#paw)"/>
  <path d="M384 802h256q16 0 24 14l16 30c8 14 0 26-14 26H358c-14 0-22-12-14-26l16-30q8-14 24-14z"/>
</g>`;

const night = (radius) => `
<radialGradient id="glow" cy="0.56" r="0.66">
  <stop stop-color="#4A4386"/><stop offset="0.55" stop-color="#22255A"/><stop offset="1" stop-color="#0E1028"/>
</radialGradient>
<rect width="1024" height="1024" rx="${radius}" fill="url(#glow)"/>`;

const picture = ({ ground = '', scale = 1, colour = AMBER }) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${ground}
<g transform="translate(512 512) scale(${scale}) translate(-512 -502)">${lantern(colour)}
</g></svg>\n`;

const draw = (size, options) => sharp(Buffer.from(picture(options))).resize(size, size);
const small = { palette: true, effort: 10 };
const square = { ground: night(0) };
const rounded = { ground: night(224), scale: 1.1 };

// Android's launchers crop to a circle of 61% of the width, and maskable web icons to one of 80%.
await Promise.all([
  draw(1024, square).removeAlpha().toFile('assets/icon.png'),
  draw(1024, { scale: 0.72 }).toFile('assets/adaptive-icon.png'),
  draw(1024, { scale: 0.72, colour: '#FFFFFF' }).toFile('assets/monochrome-icon.png'),
  draw(1024, { scale: 1.2 }).toFile('assets/splash.png'),
  draw(180, square).png(small).toFile('public/icons/apple-touch-icon.png'),
  draw(192, rounded).png(small).toFile('public/icons/icon-192.png'),
  draw(512, rounded).png(small).toFile('public/icons/icon-512.png'),
  draw(512, { ...square, scale: 0.92 })
    .png(small)
    .toFile('public/icons/maskable-512.png'),
  writeFile('public/icons/icon.svg', picture({ ...rounded, scale: 1.2 })),
]);
