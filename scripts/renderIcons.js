// Draws the app's icons as SVG and renders them into assets/. Run it with `npm run icons`.
const { chromium } = require('@playwright/test');
const { findChromium } = require('./findChromium');

const COLORS = {
  firstArc: '#5B9BD5',
  secondArc: '#3FB5A3',
  runningArc: '#FF7A1F',
  hand: '#EEECE6',
};
const WHITE = Object.fromEntries(Object.keys(COLORS).map((name) => [name, '#FFFFFF']));
const DIAL_RADIUS = 40;

/** `angleDegrees` runs clockwise from twelve o'clock. */
function getPoint(angleDegrees, radius) {
  const angleRadians = (angleDegrees * Math.PI) / 180;
  return `${radius * Math.sin(angleRadians)} ${-radius * Math.cos(angleRadians)}`;
}

function drawArc(startDegrees, endDegrees, color) {
  const start = getPoint(startDegrees, DIAL_RADIUS);
  const end = getPoint(endDegrees, DIAL_RADIUS);
  return `<path d="M${start} A${DIAL_RADIUS} ${DIAL_RADIUS} 0 0 1 ${end}"
    fill="none" stroke="${color}" stroke-width="15"/>`;
}

/** A stopwatch whose dial shows two finished steps and the running one. Its radius is 56. */
function drawStopwatch({ firstArc, secondArc, runningArc, hand }) {
  return `<g transform="translate(0 8)">
    <rect x="-13" y="-63" width="26" height="10" rx="4" fill="${hand}"/>
    <circle r="${DIAL_RADIUS}" fill="none" stroke="${hand}" stroke-opacity="0.12" stroke-width="15"/>
    ${drawArc(0, 87, firstArc)}
    ${drawArc(92, 187, secondArc)}
    ${drawArc(192, 305, runningArc)}
    <path d="M0 0 L${getPoint(305, 23)}" stroke="${hand}" stroke-width="6" stroke-linecap="round"/>
    <circle r="7" fill="${hand}"/>
  </g>`;
}

const GROUND = `<linearGradient id="ground" x2="0" y2="1">
    <stop stop-color="#2C333C"/><stop offset="1" stop-color="#14171B"/>
  </linearGradient>
  <rect x="-80" y="-80" width="160" height="160" fill="url(#ground)"/>`;

// Android masks an adaptive icon and the splash icon to a circle of about 61 % of their width.
const IMAGES = [
  { name: 'icon', sizePx: 1024, viewRadius: 76, content: GROUND + drawStopwatch(COLORS) },
  { name: 'favicon', sizePx: 48, viewRadius: 64, content: GROUND + drawStopwatch(COLORS) },
  { name: 'adaptive-icon', sizePx: 1024, viewRadius: 112, content: drawStopwatch(COLORS) },
  { name: 'monochrome-icon', sizePx: 1024, viewRadius: 112, content: drawStopwatch(WHITE) },
  { name: 'splash-icon', sizePx: 1024, viewRadius: 96, content: drawStopwatch(COLORS) },
];

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, sizePx, viewRadius, content } of IMAGES) {
    const viewBox = [-viewRadius, -viewRadius, 2 * viewRadius, 2 * viewRadius].join(' ');
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<body style="margin: 0"><svg display="block" viewBox="${viewBox}">${content}</svg></body>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

renderIcons();
