import low from '../../../assets/sounds/chime_low.wav';
import normal from '../../../assets/sounds/chime.wav';

export const CHIMES = { low, normal };
