import badger from '@assets/avatars/badger.svg';
import badgerGrey from '@assets/avatars/grey/badger.png';
import badgerSmall from '@assets/avatars/small/badger.png';
import bat from '@assets/avatars/bat.svg';
import batGrey from '@assets/avatars/grey/bat.png';
import batSmall from '@assets/avatars/small/bat.png';
import bear from '@assets/avatars/bear.svg';
import bearGrey from '@assets/avatars/grey/bear.png';
import bearSmall from '@assets/avatars/small/bear.png';
import beaver from '@assets/avatars/beaver.svg';
import beaverGrey from '@assets/avatars/grey/beaver.png';
import beaverSmall from '@assets/avatars/small/beaver.png';
import bee from '@assets/avatars/bee.svg';
import beeGrey from '@assets/avatars/grey/bee.png';
import beeSmall from '@assets/avatars/small/bee.png';
import deer from '@assets/avatars/deer.svg';
import deerGrey from '@assets/avatars/grey/deer.png';
import deerSmall from '@assets/avatars/small/deer.png';
import duck from '@assets/avatars/duck.svg';
import duckGrey from '@assets/avatars/grey/duck.png';
import duckSmall from '@assets/avatars/small/duck.png';
import fox from '@assets/avatars/fox.svg';
import foxGrey from '@assets/avatars/grey/fox.png';
import foxSmall from '@assets/avatars/small/fox.png';
import frog from '@assets/avatars/frog.svg';
import frogGrey from '@assets/avatars/grey/frog.png';
import frogSmall from '@assets/avatars/small/frog.png';
import hedgehog from '@assets/avatars/hedgehog.svg';
import hedgehogGrey from '@assets/avatars/grey/hedgehog.png';
import hedgehogSmall from '@assets/avatars/small/hedgehog.png';
import ladybird from '@assets/avatars/ladybird.svg';
import ladybirdGrey from '@assets/avatars/grey/ladybird.png';
import ladybirdSmall from '@assets/avatars/small/ladybird.png';
import lynx from '@assets/avatars/lynx.svg';
import lynxGrey from '@assets/avatars/grey/lynx.png';
import lynxSmall from '@assets/avatars/small/lynx.png';
import mole from '@assets/avatars/mole.svg';
import moleGrey from '@assets/avatars/grey/mole.png';
import moleSmall from '@assets/avatars/small/mole.png';
import moose from '@assets/avatars/moose.svg';
import mooseGrey from '@assets/avatars/grey/moose.png';
import mooseSmall from '@assets/avatars/small/moose.png';
import mouse from '@assets/avatars/mouse.svg';
import mouseGrey from '@assets/avatars/grey/mouse.png';
import mouseSmall from '@assets/avatars/small/mouse.png';
import otter from '@assets/avatars/otter.svg';
import otterGrey from '@assets/avatars/grey/otter.png';
import otterSmall from '@assets/avatars/small/otter.png';
import owl from '@assets/avatars/owl.svg';
import owlGrey from '@assets/avatars/grey/owl.png';
import owlSmall from '@assets/avatars/small/owl.png';
import rabbit from '@assets/avatars/rabbit.svg';
import rabbitGrey from '@assets/avatars/grey/rabbit.png';
import rabbitSmall from '@assets/avatars/small/rabbit.png';
import raccoon from '@assets/avatars/raccoon.svg';
import raccoonGrey from '@assets/avatars/grey/raccoon.png';
import raccoonSmall from '@assets/avatars/small/raccoon.png';
import robin from '@assets/avatars/robin.svg';
import robinGrey from '@assets/avatars/grey/robin.png';
import robinSmall from '@assets/avatars/small/robin.png';
import snail from '@assets/avatars/snail.svg';
import snailGrey from '@assets/avatars/grey/snail.png';
import snailSmall from '@assets/avatars/small/snail.png';
import squirrel from '@assets/avatars/squirrel.svg';
import squirrelGrey from '@assets/avatars/grey/squirrel.png';
import squirrelSmall from '@assets/avatars/small/squirrel.png';
import turtle from '@assets/avatars/turtle.svg';
import turtleGrey from '@assets/avatars/grey/turtle.png';
import turtleSmall from '@assets/avatars/small/turtle.png';
import wolf from '@assets/avatars/wolf.svg';
import wolfGrey from '@assets/avatars/grey/wolf.png';
import wolfSmall from '@assets/avatars/small/wolf.png';

import type { Creature } from './avatars';

export const CREATURE_IMAGES: Record<Creature, { vector: number; small: number; grey: number }> = {
  fox: { vector: fox, small: foxSmall, grey: foxGrey },
  owl: { vector: owl, small: owlSmall, grey: owlGrey },
  hedgehog: { vector: hedgehog, small: hedgehogSmall, grey: hedgehogGrey },
  badger: { vector: badger, small: badgerSmall, grey: badgerGrey },
  rabbit: { vector: rabbit, small: rabbitSmall, grey: rabbitGrey },
  deer: { vector: deer, small: deerSmall, grey: deerGrey },
  bear: { vector: bear, small: bearSmall, grey: bearGrey },
  otter: { vector: otter, small: otterSmall, grey: otterGrey },
  squirrel: { vector: squirrel, small: squirrelSmall, grey: squirrelGrey },
  beaver: { vector: beaver, small: beaverSmall, grey: beaverGrey },
  raccoon: { vector: raccoon, small: raccoonSmall, grey: raccoonGrey },
  frog: { vector: frog, small: frogSmall, grey: frogGrey },
  mouse: { vector: mouse, small: mouseSmall, grey: mouseGrey },
  wolf: { vector: wolf, small: wolfSmall, grey: wolfGrey },
  robin: { vector: robin, small: robinSmall, grey: robinGrey },
  mole: { vector: mole, small: moleSmall, grey: moleGrey },
  bat: { vector: bat, small: batSmall, grey: batGrey },
  duck: { vector: duck, small: duckSmall, grey: duckGrey },
  moose: { vector: moose, small: mooseSmall, grey: mooseGrey },
  lynx: { vector: lynx, small: lynxSmall, grey: lynxGrey },
  turtle: { vector: turtle, small: turtleSmall, grey: turtleGrey },
  snail: { vector: snail, small: snailSmall, grey: snailGrey },
  bee: { vector: bee, small: beeSmall, grey: beeGrey },
  ladybird: { vector: ladybird, small: ladybirdSmall, grey: ladybirdGrey },
};
