import CastleTurret from '@phosphor-icons/core/assets/fill/castle-turret-fill.svg';
import CompassRose from '@phosphor-icons/core/assets/fill/compass-rose-fill.svg';
import CowboyHat from '@phosphor-icons/core/assets/fill/cowboy-hat-fill.svg';
import Cpu from '@phosphor-icons/core/assets/fill/cpu-fill.svg';
import Crown from '@phosphor-icons/core/assets/fill/crown-fill.svg';
import Drop from '@phosphor-icons/core/assets/fill/drop-fill.svg';
import Eye from '@phosphor-icons/core/assets/fill/eye-fill.svg';
import Flask from '@phosphor-icons/core/assets/fill/flask-fill.svg';
import Ghost from '@phosphor-icons/core/assets/fill/ghost-fill.svg';
import Hexagon from '@phosphor-icons/core/assets/fill/hexagon-fill.svg';
import Knife from '@phosphor-icons/core/assets/fill/knife-fill.svg';
import Lightning from '@phosphor-icons/core/assets/fill/lightning-fill.svg';
import MagicWand from '@phosphor-icons/core/assets/fill/magic-wand-fill.svg';
import PawPrint from '@phosphor-icons/core/assets/fill/paw-print-fill.svg';
import Planet from '@phosphor-icons/core/assets/fill/planet-fill.svg';
import Scroll from '@phosphor-icons/core/assets/fill/scroll-fill.svg';
import Shield from '@phosphor-icons/core/assets/fill/shield-fill.svg';
import Skull from '@phosphor-icons/core/assets/fill/skull-fill.svg';
import Sparkle from '@phosphor-icons/core/assets/fill/sparkle-fill.svg';
import Sword from '@phosphor-icons/core/assets/fill/sword-fill.svg';
import Tornado from '@phosphor-icons/core/assets/fill/tornado-fill.svg';
import {spareFor, systemColor} from '@vairolar/core/rules/system-colors';
import type {Drawing} from '~/types/icon';

const EMBLEMS = new Map<string, Drawing>([
  ['dnd5e', Sword],
  ['tormenta20', Tornado],
  ['ordem-paranormal', Eye],
  ['call-of-cthulhu', Skull],
  ['pathfinder', CompassRose],
  ['vampire', Drop],
  ['3det', Lightning],
  ['old-dragon', CastleTurret],
  ['gurps', Hexagon],
  ['savage-worlds', CowboyHat],
  ['cyberpunk-red', Cpu],
  ['werewolf', PawPrint],
  ['fate', Sparkle],
  ['daggerheart', Knife],
]);

const SPARE_EMBLEMS = [Scroll, MagicWand, Shield, Planet, Ghost, Flask, Crown];

export const systemLook = (systemId: string) => ({
  color: systemColor(systemId),
  emblem: EMBLEMS.get(systemId) ?? spareFor(systemId, SPARE_EMBLEMS),
});
