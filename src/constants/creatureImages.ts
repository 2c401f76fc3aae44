import badger from '@assets/avatars/badger.svg';
import badgerGrey from '@assets/avatars/grey/badger.png';
import bat from '@assets/avatars/bat.svg';
import batGrey from '@assets/avatars/grey/bat.png';
import bear from '@assets/avatars/bear.svg';
import bearGrey from '@assets/avatars/grey/bear.png';
import beaver from '@assets/avatars/beaver.svg';
import beaverGrey from '@assets/avatars/grey/beaver.png';
import bee from '@assets/avatars/bee.svg';
import beeGrey from '@assets/avatars/grey/bee.png';
import deer from '@assets/avatars/deer.svg';
import deerGrey from '@assets/avatars/grey/deer.png';
import duck from '@assets/avatars/duck.svg';
import duckGrey from '@assets/avatars/grey/duck.png';
import fox from '@assets/avatars/fox.svg';
import foxGrey from '@assets/avatars/grey/fox.png';
import frog from '@assets/avatars/frog.svg';
import frogGrey from '@assets/avatars/grey/frog.png';
import hedgehog from '@assets/avatars/hedgehog.svg';
import hedgehogGrey from '@assets/avatars/grey/hedgehog.png';
import ladybird from '@assets/avatars/ladybird.svg';
import ladybirdGrey from '@assets/avatars/grey/ladybird.png';
import lynx from '@assets/avatars/lynx.svg';
import lynxGrey from '@assets/avatars/grey/lynx.png';
import mole from '@assets/avatars/mole.svg';
import moleGrey from '@assets/avatars/grey/mole.png';
import moose from '@assets/avatars/moose.svg';
import mooseGrey from '@assets/avatars/grey/moose.png';
import mouse from '@assets/avatars/mouse.svg';
import mouseGrey from '@assets/avatars/grey/mouse.png';
import otter from '@assets/avatars/otter.svg';
import otterGrey from '@assets/avatars/grey/otter.png';
import owl from '@assets/avatars/owl.svg';
import owlGrey from '@assets/avatars/grey/owl.png';
import rabbit from '@assets/avatars/rabbit.svg';
import rabbitGrey from '@assets/avatars/grey/rabbit.png';
import raccoon from '@assets/avatars/raccoon.svg';
import raccoonGrey from '@assets/avatars/grey/raccoon.png';
import robin from '@assets/avatars/robin.svg';
import robinGrey from '@assets/avatars/grey/robin.png';
import snail from '@assets/avatars/snail.svg';
import snailGrey from '@assets/avatars/grey/snail.png';
import squirrel from '@assets/avatars/squirrel.svg';
import squirrelGrey from '@assets/avatars/grey/squirrel.png';
import turtle from '@assets/avatars/turtle.svg';
import turtleGrey from '@assets/avatars/grey/turtle.png';
import wolf from '@assets/avatars/wolf.svg';
import wolfGrey from '@assets/avatars/grey/wolf.png';

import type { Creature } from './avatars';

export const CREATURE_IMAGES: Record<Creature, { colour: number; grey: number }> = {
  fox: { colour: fox, grey: foxGrey },
  owl: { colour: owl, grey: owlGrey },
  hedgehog: { colour: hedgehog, grey: hedgehogGrey },
  badger: { colour: badger, grey: badgerGrey },
  rabbit: { colour: rabbit, grey: rabbitGrey },
  deer: { colour: deer, grey: deerGrey },
  bear: { colour: bear, grey: bearGrey },
  otter: { colour: otter, grey: otterGrey },
  squirrel: { colour: squirrel, grey: squirrelGrey },
  beaver: { colour: beaver, grey: beaverGrey },
  raccoon: { colour: raccoon, grey: raccoonGrey },
  frog: { colour: frog, grey: frogGrey },
  mouse: { colour: mouse, grey: mouseGrey },
  wolf: { colour: wolf, grey: wolfGrey },
  robin: { colour: robin, grey: robinGrey },
  mole: { colour: mole, grey: moleGrey },
  bat: { colour: bat, grey: batGrey },
  duck: { colour: duck, grey: duckGrey },
  moose: { colour: moose, grey: mooseGrey },
  lynx: { colour: lynx, grey: lynxGrey },
  turtle: { colour: turtle, grey: turtleGrey },
  snail: { colour: snail, grey: snailGrey },
  bee: { colour: bee, grey: beeGrey },
  ladybird: { colour: ladybird, grey: ladybirdGrey },
};
