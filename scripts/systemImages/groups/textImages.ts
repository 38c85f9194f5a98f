import { drawPictogram, drawText } from '../drawings';
import type { ImageSource } from '../imageSource';

export const TEXT_IMAGES: ImageSource[] = [
  {
    id: 'accident',
    names: { en: 'Accident', nl: 'Ongeval' },
    frameDurationMs: 2000,
    frames: [drawText('ONGEVAL'), drawPictogram('j34-accident')],
  },
  {
    id: 'queue',
    names: { en: 'Queue', nl: 'File' },
    frameDurationMs: 2000,
    frames: [drawText('FILE'), drawPictogram('j33-queue')],
  },
  {
    id: 'oil',
    names: { en: 'Oil', nl: 'Olie' },
    frameDurationMs: 2000,
    frames: [drawText('OLIE'), drawPictogram('j20-slippery-road')],
  },
  {
    id: 'breakdown',
    names: { en: 'Breakdown', nl: 'Pechgeval' },
    frames: [drawText('PECH- GEVAL')],
  },
  {
    id: 'follow-me',
    names: { en: 'Follow me', nl: 'Volgen' },
    frames: [drawText('VOLGEN')],
  },
  {
    id: 'stop',
    names: { en: 'Stop', nl: 'Stop' },
    frames: [drawText('STOP')],
  },
  {
    id: 'road-closed',
    names: { en: 'Road closed', nl: 'Weg dicht' },
    frames: [drawText('WEG DICHT')],
  },
  {
    id: 'exit-closed',
    names: { en: 'Exit closed', nl: 'Afrit dicht' },
    frames: [drawText('AFRIT DICHT')],
  },
  {
    id: 'do-not-overtake',
    names: { en: 'Do not overtake', nl: 'Niet inhalen' },
    frames: [drawText('NIET INHALEN')],
  },
];
