import { createCircle, mapRange, subdivideOutline, traceRect } from './geometry.js';

// What a tube can show. Each picture draws on a raster of 320 by 240 whose origin is bottom left.

export const RASTER_WIDTH = 320;
export const RASTER_HEIGHT = 240;
export const FULL_RASTER = [-20, -20, RASTER_WIDTH + 40, RASTER_HEIGHT + 40];

const MONOSPACE = { 'font-family': 'monospace', 'text-anchor': 'start' };
const ROBOT_SPRITE = [
  '..111..',
  '.12121.',
  '.11111.',
  '..000..',
  '1000001',
  '.00000.',
  '.0...0.',
  '22...22',
];
const SHIP_SPRITE = ['...1...', '...1...', '..121..', '0.111.0', '0111110', '01.0.10'];
const DRONE_SPRITE = ['0.....0', '.01110.', '0121210', '.01110.', '0..0..0'];
const CAR_SPRITE = ['..00000..', '.0222220.', '000000000', '110000011', '22.....22'];
const TERMINAL_LINES = [
  'Memory test: 640K OK',
  '',
  'C:\\&gt;dir /w',
  'AUTOEXEC.BAT  CONFIG.SYS',
  'COMMAND.COM  [GAMES]',
  '[LETTERS]  [MODEM]  [TAXES]',
  '7 file(s) 54,912 bytes',
  '',
  'C:\\&gt;_',
];

function drawBand(screen, rect, fill) {
  return screen.drawPolygon(subdivideOutline(traceRect(rect), 8), fill);
}

function drawSprite(screen, rows, [x, y], size, palette) {
  return rows.map((row, rowIndex) =>
    [...row].map((pixel, columnIndex) => {
      const rect = [
        x + columnIndex * size,
        y + (rows.length - 1 - rowIndex) * size,
        size + 0.4,
        size + 0.4,
      ];
      return pixel === '.' ? '' : screen.drawRect(rect, palette[pixel]);
    }),
  );
}

function drawSky(screen, horizonY, colors) {
  const stops = colors.map((color, index) => [index / (colors.length - 1), color]);
  return screen.drawRect(FULL_RASTER, screen.createGradient([160, horizonY], [160, 240], stops));
}

function drawRidge(screen, random, baseY, amplitude, color) {
  const phase = random.nextFloat(0, 6);
  const skyline = mapRange(90, (index) => {
    const wave = Math.abs(Math.sin(index / 8 + phase)) + 0.3 * Math.sin(index / 2.7 + phase * 3);
    const y = baseY + Math.round((wave * amplitude) / 3) * 3;
    return [
      [index * 4 - 20, y],
      [index * 4 - 16, y],
    ];
  });
  return screen.drawPolygon([[-20, -20], ...skyline.flat(), [340, -20]], color);
}

function drawColorBars(screen) {
  const rows = [
    [80, 180, ['#e4e6e8', '#ece832', '#2fe3e6', '#2fdb3c', '#e43be0', '#ea2b2b', '#2437ea']],
    [60, 21, ['#2437ea', '#121416', '#e43be0', '#121416', '#2fe3e6', '#121416', '#e4e6e8']],
    [-20, 81, ['#123a66', '#ffffff', '#45178c', '#121416', '#1e2124', '#121416']],
  ];
  return rows.map(([y, height, colors]) => {
    const width = RASTER_WIDTH / colors.length;
    return colors.map((color, index) =>
      drawBand(screen, [index * width, y, width + 1, height], color),
    );
  });
}

function drawStatic(screen) {
  return [
    screen.drawRect(FULL_RASTER, '#9aa8b8'),
    screen.drawSpeckles(FULL_RASTER, [0.43, 0.17], 1),
    screen.drawSpeckles(FULL_RASTER, [0.29, 0.13], 1),
    screen.drawTexture(FULL_RASTER, [60, 2], 0.3),
  ];
}

function drawGrid(screen) {
  const columns = mapRange(15, (column) =>
    mapRange(9, (step) => [13 + column * 21, 15 + step * 26.25]),
  );
  const rows = mapRange(11, (row) => mapRange(9, (step) => [13 + step * 36.75, 15 + row * 21]));
  const circle = mapRange(41, (step) => [
    160 + 84 * Math.cos((step * Math.PI) / 20),
    120 + 84 * Math.sin((step * Math.PI) / 20),
  ]);
  const border = [columns, rows].flatMap((lines) => [lines[0], lines.at(-1)]);
  return [
    screen.drawRect(FULL_RASTER, '#131a24'),
    screen.drawLines([...columns, ...rows, circle], '#e8f1ff', 3),
    screen.drawLines(border, '#ff3b30', 4),
  ];
}

function drawPlatformGame(screen, random) {
  const [sky, far, near, grass, soil] = random.pickItem([
    [['#c9f0ff', '#2f7df6'], '#7fa9e6', '#2c9a5b', '#63e04a', '#b5682c'],
    [['#ffd98a', '#f0567a', '#47289a'], '#8c4a9e', '#432a6e', '#3fd6a5', '#4b3357'],
    [['#39c8d6', '#071d5c'], '#1d5fa8', '#123a70', '#e9f8ff', '#4e79b8'],
  ]);
  const drawTile = (x, y) => [
    screen.drawRect([x, y, 19, 19], soil),
    screen.drawRect([x - 0.5, y + 13, 20.5, 7], grass),
  ];
  const ledgeX = random.nextInteger(140, 210);
  return [
    drawSky(screen, 70, sky),
    mapRange(3, (index) => {
      const [x, y] = [index * 105 + random.nextFloat(0, 40), random.nextFloat(160, 190)];
      return [
        screen.drawRect([x, y, 52, 11, 5], '#fff'),
        screen.drawRect([x + 12, y + 6, 26, 14, 6], '#fff'),
      ];
    }),
    drawRidge(screen, random, 88, 48, far),
    drawRidge(screen, random, 52, 30, near),
    screen.drawRect([-20, -20, 360, 54], '#2b1a14'),
    mapRange(17, (index) => [
      screen.drawRect([index * 20 - 10, 0, 19, 19], soil),
      drawTile(index * 20, 20),
    ]),
    mapRange(4, (index) => [
      drawTile(ledgeX + index * 20, 88),
      screen.drawRect([ledgeX + index * 20 + 5, 120, 9, 12, 4], '#ffe03a'),
    ]),
    drawSprite(screen, ROBOT_SPRITE, [random.nextInteger(50, 110), 40], 4.5, [
      '#f2452e',
      '#fff3d6',
      '#14213d',
    ]),
    screen.drawText(`SCORE 0${random.nextInteger(100, 999)}0`, [20, 214], 14, '#fff', MONOSPACE),
  ];
}

function drawRacingGame(screen, random) {
  const [sky, ridge, verges] = random.pickItem([
    [['#ffcf4d', '#ff4f8b', '#35127a'], '#40186b', ['#1b1147', '#2a1a6b']],
    [['#d9f6ff', '#1d8cff'], '#5c7fc4', ['#31b046', '#46c957']],
  ]);
  const bend = random.nextFloat(-70, 70);
  const road = mapRange(28, (row) => {
    const nearness = 1 - row / 28;
    const centerX = 160 + bend * (1 - nearness) ** 3;
    const stripe = Math.floor(7 / (nearness + 0.2)) % 2;
    const drawSpan = (halfWidth, fill) =>
      drawBand(screen, [centerX - halfWidth, row * 4 - 4, 2 * halfWidth, 4.6], fill);
    return [
      drawSpan(240, verges[stripe]),
      drawSpan(172 * nearness + 3, stripe ? '#fff' : '#f0312f'),
      drawSpan(152 * nearness + 2, '#4a4d5e'),
      stripe ? drawSpan(4 * nearness, '#fff') : '',
    ];
  });
  return [
    drawSky(screen, 108, sky),
    screen.drawRect(createCircle(160 - bend, 150, 32), '#fff3a8'),
    drawRidge(screen, random, 108, 24, ridge),
    road,
    drawSprite(screen, CAR_SPRITE, [128, 20], 7, ['#f52d2d', '#ffd23e', '#10131c']),
    screen.drawText(`LAP 2  ${random.nextInteger(140, 220)} MPH`, [20, 214], 14, '#fff', MONOSPACE),
  ];
}

function drawSpaceGame(screen, random) {
  const palettes = [
    ['#ff4f6d', '#ffd23e', '#101020'],
    ['#38e1ff', '#7a6bff', '#fff'],
    ['#5bff7a', '#16a85a', '#fff'],
  ];
  const shipX = random.nextInteger(70, 220);
  return [
    drawSky(screen, 0, ['#2b1170', '#070a26']),
    screen.drawRect(createCircle(random.pickItem([20, 300]), 30, 62), '#2f63d6'),
    mapRange(60, () =>
      screen.drawRect([random.nextFloat(0, 320), random.nextFloat(0, 240), 1.7, 1.7], '#dfe8ff'),
    ),
    palettes.map((palette, row) =>
      mapRange(7 - row, (column) =>
        drawSprite(
          screen,
          DRONE_SPRITE,
          [34 + row * 19 + column * 38, 182 - row * 27],
          3.4,
          palette,
        ),
      ),
    ),
    drawSprite(screen, SHIP_SPRITE, [shipX, 24], 4.6, ['#ff4136', '#f4f8ff', '#38a1ff']),
    mapRange(2, (index) => screen.drawRect([shipX + 14.5, 64 + index * 28, 3, 13], '#fff06b')),
    screen.drawText(`1UP ${random.nextInteger(100, 999)}00`, [20, 214], 14, '#fff', MONOSPACE),
  ];
}

function drawTerminal(screen, random) {
  const [background, text] = random.pickItem([
    ['#08210f', '#59ff87'],
    ['#231304', '#ffb73d'],
    ['#1024b8', '#e6eeff'],
  ]);
  return [
    screen.drawRect(FULL_RASTER, background),
    TERMINAL_LINES.map((line, index) =>
      screen.drawText(line, [24, 204 - index * 21], 16.5, text, MONOSPACE),
    ),
  ];
}

function drawDesktop(screen, random) {
  const drawWindow = (x, y) => [
    screen.drawRect([x, y, 160, 112], '#cfd2d8'),
    screen.drawRect([x + 2, y + 99, 156, 11], '#1226a8'),
    screen.drawRect([x + 4, y + 4, 152, 84], '#fbfdff'),
    mapRange(7, (row) =>
      screen.drawRect([x + 11, y + 76 - row * 10.5, random.nextFloat(50, 135), 3], '#59627a'),
    ),
  ];
  return [
    screen.drawRect(FULL_RASTER, random.pickItem(['#12999c', '#3d74c4', '#6b6fb8'])),
    ['#ffd95a', '#e9edf5', '#7fd0ff', '#ffd95a'].map((color, index) => [
      screen.drawRect([19, 205 - index * 38, 18, 15], color),
      screen.drawRect([15, 197 - index * 38, 26, 3], '#fff'),
    ]),
    drawWindow(random.nextInteger(60, 85), 104),
    drawWindow(random.nextInteger(115, 145), 42),
    drawBand(screen, [-20, -20, 360, 39], '#cfd2d8'),
  ];
}

function drawBlueInput(screen) {
  return [
    screen.drawRect(FULL_RASTER, '#1d3df5'),
    screen.drawText('VIDEO 1', [30, 192], 26, '#7dff9b', MONOSPACE),
  ];
}

export const PICTURES = {
  colorBars: drawColorBars,
  static: drawStatic,
  grid: drawGrid,
  platformGame: drawPlatformGame,
  racingGame: drawRacingGame,
  spaceGame: drawSpaceGame,
  terminal: drawTerminal,
  desktop: drawDesktop,
  blueInput: drawBlueInput,
};
