import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTitleReader } from '../../../server/src/titles/titleReader.js';

const { readTitle } = createTitleReader([]);

const CASES_BY_FACT = {
  screenSizeIn: [
    ['Sony 27" CRT TV', 27],
    ['Sony 27in CRT TV', 27],
    ['Sony 27-inch CRT TV', 27],
    ['Sony Trinitron 27 TV', 27],
    ['Röhrenfernseher 70 cm', 28],
    ['Röhrenfernseher 55cm', 21],
    ['Röhrenfernseher 29 Zoll', 29],
    ['Röhrenfernseher 5,5 Zoll', 5.5],
    ['Televisor de tubo 21 pulgadas', 21],
    ['Bentley 4½" black and white TV', 4.5],
    ['Sony KV-32HS510', 32],
    ['Sony PVM-20 monitor', 20],
    ['Sony PVM-9L2 in 19" rack', 9],
    ['Tube TV, 20" x 18" x 19"', null],
    ['Röhrenfernseher, 45 cm tief', null],
    ['Lot of 27 CRT TVs', null],
    ['CRT TVs, 13" and 20"', null],
    ['Sony CRT TV 20 miles from Austin', null],
    ['Sony PVM-14M2U and PVM-20M2U', null],
  ],
  inputs: [
    [
      'Sony CRT TV component, svideo, composite and coax',
      ['RF', 'Composite', 'S-Video', 'Component'],
    ],
    ['Televisor de tubo con euroconector RGB', ['RGB', 'SCART']],
    ['Sanyo CRT TV front A/V inputs', ['Composite']],
    ['JVC AV-27D201', null],
    ['Sony PVM, no RGB or component, S-Video only', ['S-Video']],
    ['Sony Trinitron RGB moddable', null],
    ['CRT TV with HDMI to AV converter', null],
  ],
  scanType: [
    ['Magnavox CRT TV 240p', '15khz'],
    ['Loewe Röhrenfernseher 100 Hz', 'upscaling'],
    ['Samsung SlimFit HDTV', 'upscaling'],
    ['Sony KV-32HS510 240p retro gaming', 'upscaling'],
    ['Ikegami multiformat CRT monitor', 'multiformat'],
    ['Arcade CRT monitor 15kHz 31kHz', 'multiformat'],
    ['Gateway SVGA CRT monitor', '31khz'],
    ['Dell VGA CRT monitor, 240p at 120Hz', '31khz'],
    ['Tube TV, not HD', null],
    ['Sony Trinitron TV', null],
  ],
  condition: [
    ['CRT TV tested', 'working'],
    ['Röhrenfernseher voll funktionsfähig', 'working'],
    ['TV/VCR combo works, VCR not working', 'working'],
    ['CRT TV not tested', 'untested'],
    ['CRT TV, not sure if it works', 'untested'],
    ['Televisor de tubo sin probar', 'untested'],
    ['CRT TV not working', 'for_parts'],
    ["CRT TV doesn't work", 'for_parts'],
    ['CRT TV untested, parts/repair', 'for_parts'],
    ['Röhrenfernseher defekt', 'for_parts'],
    ['Televisor de tubo no funciona', 'for_parts'],
    ['CRT TV, no power cord', null],
    ['CRT TV with broken door', null],
    ['CRT TV powers on', null],
  ],
  isLot: [
    ['Lot of 3 Sony PVM-8041Q', true],
    ['2x Sony PVM-9L2', true],
    ['2 Sony PVM-9L2', true],
    ['Dell CRT monitors', true],
    ['Konvolut Röhrenfernseher', true],
    ['Zenith CRT TV - Lot 891', false],
    ['CRT TV with lots of inputs', false],
    ['Röhrenfernseher 2x Scart', false],
    ['5" portable CRT TV', false],
  ],
};

for (const [fact, cases] of Object.entries(CASES_BY_FACT)) {
  for (const [title, expected] of cases) {
    test(`${fact} of "${title}" is ${expected}`, () => {
      assert.deepEqual(readTitle(title).facts[fact], expected);
    });
  }
}
