import acorn from '@assets/sounds/acorn.wav';
import birdsong from '@assets/sounds/birdsong.wav';
import bowl from '@assets/sounds/bowl.wav';
import bubbles from '@assets/sounds/bubbles.wav';
import chime from '@assets/sounds/chime.wav';
import cuckoo from '@assets/sounds/cuckoo.wav';
import fanfare from '@assets/sounds/fanfare.wav';
import frog from '@assets/sounds/frog.wav';
import harp from '@assets/sounds/harp.wav';
import lullaby from '@assets/sounds/lullaby.wav';
import marimba from '@assets/sounds/marimba.wav';
import owl from '@assets/sounds/owl.wav';
import pop from '@assets/sounds/pop.wav';
import raindrop from '@assets/sounds/raindrop.wav';
import sparkle from '@assets/sounds/sparkle.wav';

import type { SoundId } from './sounds';

export const SOUND_FILES: Record<SoundId, number> = {
  acorn,
  birdsong,
  bowl,
  bubbles,
  chime,
  cuckoo,
  fanfare,
  frog,
  harp,
  lullaby,
  marimba,
  owl,
  pop,
  raindrop,
  sparkle,
};
