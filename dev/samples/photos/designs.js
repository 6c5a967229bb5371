import { drawButton, drawIndicator, drawInputJacks, drawKnob, drawSlots } from './controls.js';
import { createCircle, mapRange } from './geometry.js';
import { drawBox } from './solids.js';

// `front` and `opening` are rects on the front panel. `taper` is how far the back cover narrows.

function drawBroadcastPanel(scene, panel, { brand, isOn }) {
  return [
    panel.drawRect([-21.2, 1.6, 42.4, 5.6, 0.3], '#000', { 'fill-opacity': 0.3 }),
    panel.drawText(brand, [0, 7.7], 1.35, '#e4e6e6'),
    drawButton(scene, [-2.2, 40, 4.4, 0.8], isOn ? '#ff8f6b' : '#b9b4a4'),
    mapRange(10, (index) =>
      drawButton(
        scene,
        [-19 + (index % 5) * 2.7, 2.5 + Math.floor(index / 5) * 2.2, 1.8, 1.2],
        isOn && index === 6 ? '#b6ff7a' : '#b4b7b5',
      ),
    ),
    mapRange(6, (index) => [
      panel.drawRect([-3.2 + index * 3, 6, 1.6, 0.25], '#c4c7c9'),
      drawKnob(scene, [-2.4 + index * 3, 4], 0.8, '#b9bcbd'),
    ]),
    drawButton(scene, [17, 3, 2.6, 2], '#9da1a3'),
    drawIndicator(scene, [15.6, 4], '#4dff6a', isOn),
    [-21.3, 20.5].map((x) => [
      drawBox(scene, [x, 2, 0.8, 0.9], [0, 2.6], '#70757a'),
      drawBox(scene, [x, 13.1, 0.8, 0.9], [0, 2.6], '#70757a'),
      drawBox(scene, [x, 2, 0.8, 12, 0.35], [2.4, 3.2], '#9aa0a6'),
    ]),
  ];
}

function drawWoodgrainPanel(scene, panel, { brand }) {
  return [
    drawBox(scene, [16.2, 3.4, 11.6, 34.2, 0.6], [0, 0.15], '#c9c6bb'),
    panel.drawRect([16.7, 3.9, 10.6, 33.2, 0.4], '#26221f'),
    [31.5, 22.6].map((y) => [
      mapRange(12, (index) => {
        const angle = (index * Math.PI) / 6;
        return panel.drawRect(
          createCircle(22 + 3.7 * Math.cos(angle), y + 3.7 * Math.sin(angle), 0.22),
          '#e6dfc8',
        );
      }),
      drawKnob(scene, [22, y], 2.8, '#d5d3cb'),
    ]),
    panel.drawText(brand, [22, 15.9], 1.3, '#e0d3a4'),
    panel.drawRect([17.6, 4.8, 8.8, 9.8], '#5b5247'),
    drawSlots(panel, [17.6, 5, 8.8, 9.6], 0.8),
  ];
}

function drawSilverPanel(scene, panel, { brand, isOn }) {
  return [
    [-28.6, 24.2].map((x) => drawSlots(panel, [x, 9.5, 4.4, 34], 0.5)),
    panel.drawLines(
      [
        [
          [-29.5, 6],
          [29.5, 6],
        ],
      ],
      '#000',
      1.6,
      0.35,
    ),
    panel.drawText(brand, [0, 6.9], 1.7, '#3b3f45'),
    drawInputJacks(scene, [-22, 3.5]),
    mapRange(5, (index) => drawButton(scene, [-7 + index * 3, 3, 2, 0.8, 0.35], '#d5d8dc')),
    drawButton(scene, [19, 2.6, 4, 1.7, 0.8], '#dfe2e6'),
    drawIndicator(scene, [16.5, 3.4], '#ff4336', isOn),
  ];
}

function drawBlackPanel(scene, panel, { brand, isOn }) {
  return [
    [-22.5, 12.5].map((x) => drawSlots(panel, [x, 2.6, 10, 5], 0.62)),
    panel.drawText(brand, [0, 6.8], 1.7, '#cfd2d4'),
    drawInputJacks(scene, [-10.4, 3.7]),
    mapRange(5, (index) => drawButton(scene, [-4.2 + index * 2.5, 3.2, 1.7, 0.9, 0.3], '#55595e')),
    drawIndicator(scene, [10, 3.7], '#ff4336', isOn),
  ];
}

function drawBeigePanel(scene, panel, { brand, isOn }) {
  return [
    panel.drawText(brand, [-17.5, 7.2], 1.45, '#4c4f58', { 'text-anchor': 'start' }),
    mapRange(4, (index) => drawButton(scene, [-1 + index * 2.9, 7.2, 2, 0.9, 0.4], '#cfc7b2')),
    drawButton(scene, createCircle(16.4, 7.7, 1.2), '#d9d2be'),
    drawIndicator(scene, [13.4, 7.7], '#4dff6a', isOn),
  ];
}

function drawTerminalPanel(scene, panel, { brand, isOn }) {
  return [
    panel.drawText(brand, [18.6, 27.5], 2.4, '#3d3a36'),
    drawSlots(panel, [15.8, 9, 5.6, 15], 1.1),
    drawIndicator(scene, [18.6, 5.8], '#4dff6a', isOn),
  ];
}

function drawPortablePanel(scene, panel, { brand }) {
  return [
    panel.drawRect([11.2, 4, 9, 26, 2], '#1f2022'),
    drawKnob(scene, [15.7, 25], 2.9, '#d9dadb'),
    [13.7, 17.7].map((x) => drawKnob(scene, [x, 18.4], 1.1, '#d9dadb')),
    panel.drawText(brand, [15.7, 14.2], 1.1, '#e8e8e4'),
    panel.drawRect([12.4, 5.6, 6.6, 7.4], '#55585c'),
    drawSlots(panel, [12.4, 5.8, 6.6, 7.2], 0.7),
  ];
}

const GAMES = ['platformGame', 'platformGame', 'racingGame', 'spaceGame'];

export const DESIGNS = {
  broadcast: {
    front: [-22, 0.7, 44, 41.3, 0.9],
    opening: [-19.6, 9.4, 39.2, 29.9, 1],
    depth: 44,
    taper: 0.3,
    curvature: 0.4,
    bezelColors: ['#595d61', '#45484d', '#6d7072'],
    shellColors: ['#a9aaa5', '#8d9092', '#b9b6aa'],
    pictures: [...GAMES, 'colorBars', 'colorBars', 'colorBars', 'grid', 'off'],
    drawPanel: drawBroadcastPanel,
  },
  woodgrain: {
    front: [-30, 1, 60, 39, 1.2],
    opening: [-27.4, 4, 42.4, 33, 3.4],
    depth: 38,
    taper: 0.4,
    curvature: 1,
    bezelColors: ['#7c4a26', '#5f371e', '#94602f'],
    trimColor: '#c9c6bb',
    recessColor: '#35302b',
    hasWoodGrain: true,
    hasAntenna: true,
    pictures: ['static', 'static', 'off', 'off', 'colorBars', 'spaceGame', 'racingGame'],
    drawPanel: drawWoodgrainPanel,
  },
  silver: {
    front: [-30, 0.5, 60, 46, 1.8],
    opening: [-23, 9.2, 46, 34.8, 0.8],
    depth: 44,
    taper: 9,
    curvature: 0.12,
    bezelColors: ['#c3c7cc', '#b2b6bc'],
    shellColors: ['#8f949b', '#62666c'],
    recessColor: '#55595f',
    pictures: [...GAMES, 'racingGame', 'colorBars', 'off'],
    drawPanel: drawSilverPanel,
  },
  black: {
    front: [-25, 0.5, 50, 45, 2],
    opening: [-22.2, 9.4, 44.4, 33.4, 1.8],
    depth: 42,
    taper: 8,
    curvature: 0.7,
    bezelColors: ['#303236', '#3b3d42'],
    pictures: [...GAMES, 'blueInput', 'static', 'off'],
    drawPanel: drawBlackPanel,
  },
  beige: {
    front: [-21, 4.6, 42, 37, 1.6],
    opening: [-18, 10.8, 36, 27.8, 1.2],
    depth: 40,
    taper: 6,
    curvature: 0.55,
    bezelColors: ['#e0d8c2', '#dccda6', '#dedcd3'],
    hasPedestal: true,
    pictures: ['desktop', 'desktop', 'terminal', 'terminal', 'platformGame', 'grid', 'off'],
    drawPanel: drawBeigePanel,
  },
  terminal: {
    front: [-24, 0.6, 48, 34, 2.2],
    opening: [-21, 4.4, 34, 26.4, 2.6],
    depth: 36,
    taper: 3,
    curvature: 0.9,
    bezelColors: ['#dcd3b8', '#d6d2c4'],
    trimColor: '#2f2d2b',
    recessColor: '#2f2d2b',
    pictures: ['terminal'],
    drawPanel: drawTerminalPanel,
  },
  portable: {
    front: [-22, 1, 44, 32, 5],
    opening: [-19.2, 5, 29, 24, 3.6],
    depth: 30,
    taper: 3,
    curvature: 1,
    bezelColors: ['#ee6a24', '#d2352c', '#e9e4d6', '#e6b633'],
    trimColor: '#2a2b2e',
    recessColor: '#2a2b2e',
    hasAntenna: true,
    pictures: ['static', 'static', 'off', 'grid'],
    drawPanel: drawPortablePanel,
  },
  arcade: {
    front: [-24, 0, 48, 41, 0.4],
    opening: [-21, 6.5, 42, 32, 3],
    depth: 36,
    curvature: 0.9,
    isOpenFrame: true,
    pictures: ['spaceGame', 'spaceGame', 'racingGame', 'grid', 'colorBars', 'off'],
  },
};
