import {
  addCaption,
  drawLampPair,
  drawPictogram,
  mirrorDrawing,
} from '../drawings';
import type { ImageSource } from '../imageSource';

export const WARNING_IMAGES: ImageSource[] = [
  {
    id: 'caution-lamps',
    names: { en: 'Caution lamps', nl: 'Attentie' },
    frames: [drawLampPair('top'), drawLampPair('bottom')],
  },
  {
    id: 'danger',
    names: { en: 'Danger', nl: 'Gevaar' },
    frames: [addCaption(drawPictogram('j37-danger'), 'GEVAAR')],
  },
  {
    id: 'accident-symbol',
    names: { en: 'Accident symbol', nl: 'Symbool ongeval' },
    frames: [addCaption(drawPictogram('j34-accident'), 'ONGEVAL')],
  },
  {
    id: 'queue-symbol',
    names: { en: 'Queue symbol', nl: 'Symbool file' },
    frames: [addCaption(drawPictogram('j33-queue'), 'FILE')],
  },
  {
    id: 'road-works',
    names: { en: 'Road works', nl: 'Werk in uitvoering' },
    frames: [addCaption(drawPictogram('j16-road-works'), 'WERK')],
  },
  {
    id: 'slippery-road',
    names: { en: 'Slippery road', nl: 'Slipgevaar' },
    frames: [addCaption(drawPictogram('j20-slippery-road'), 'SLIP- GEVAAR')],
  },
  {
    id: 'road-narrows',
    names: { en: 'Road narrows', nl: 'Rijbaanversmalling' },
    frames: [addCaption(drawPictogram('j17-road-narrows'), 'SMALLE WEG')],
  },
  {
    id: 'road-narrows-on-the-right',
    names: { en: 'Road narrows on the right', nl: 'Rijbaanversmalling rechts' },
    frames: [addCaption(drawPictogram('j18-road-narrows-right'), 'SMALLE WEG')],
  },
  {
    id: 'road-narrows-on-the-left',
    names: { en: 'Road narrows on the left', nl: 'Rijbaanversmalling links' },
    frames: [
      addCaption(
        mirrorDrawing(drawPictogram('j18-road-narrows-right')),
        'SMALLE WEG',
      ),
    ],
  },
  {
    id: 'uneven-road',
    names: { en: 'Uneven road', nl: 'Slecht wegdek' },
    frames: [addCaption(drawPictogram('j1-uneven-road'), 'SLECHT WEGDEK')],
  },
  {
    id: 'poor-visibility',
    names: { en: 'Poor visibility', nl: 'Slecht zicht' },
    frames: [addCaption(drawPictogram('j35-poor-visibility'), 'SLECHT ZICHT')],
  },
  {
    id: 'ice-or-snow',
    names: { en: 'Ice or snow', nl: 'IJzel of sneeuw' },
    frames: [addCaption(drawPictogram('j36-ice-or-snow'), 'IJZEL SNEEUW')],
  },
  {
    id: 'oncoming-traffic',
    names: { en: 'Oncoming traffic', nl: 'Tegenliggers' },
    frames: [
      addCaption(drawPictogram('j29-oncoming-traffic'), 'TEGEN- LIGGERS'),
    ],
  },
  {
    id: 'livestock',
    names: { en: 'Livestock', nl: 'Vee' },
    frames: [addCaption(drawPictogram('j28-livestock'), 'VEE')],
  },
];
