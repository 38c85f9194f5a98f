import { addCaption, drawPictogram, drawSpeedLimit } from '../drawings';
import type { ImageSource } from '../imageSource';

export const REGULATION_IMAGES: ImageSource[] = [
  {
    id: 'speed-limit-50',
    names: { en: 'Speed limit 50', nl: 'Maximumsnelheid 50' },
    frames: [drawSpeedLimit(50)],
  },
  {
    id: 'speed-limit-70',
    names: { en: 'Speed limit 70', nl: 'Maximumsnelheid 70' },
    frames: [drawSpeedLimit(70)],
  },
  {
    id: 'speed-limit-90',
    names: { en: 'Speed limit 90', nl: 'Maximumsnelheid 90' },
    frames: [drawSpeedLimit(90)],
  },
  {
    id: 'no-overtaking',
    names: { en: 'No overtaking', nl: 'Inhaalverbod' },
    frames: [addCaption(drawPictogram('f1-no-overtaking'), 'NIET INHALEN')],
  },
  {
    id: 'end-of-restrictions',
    names: { en: 'End of restrictions', nl: 'Einde verboden' },
    frames: [addCaption(drawPictogram('f8-end-of-restrictions'), 'EINDE')],
  },
  {
    id: 'closed-to-vehicles',
    names: { en: 'Closed to vehicles', nl: 'Gesloten' },
    frames: [addCaption(drawPictogram('ring'), 'DICHT')],
  },
  {
    id: 'no-entry',
    names: { en: 'No entry', nl: 'Verboden in te rijden' },
    frames: [drawPictogram('c2-no-entry')],
  },
];
