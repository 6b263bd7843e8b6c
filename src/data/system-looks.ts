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
import type {Drawing} from '~/types/icon';

/** White text on `color` has a contrast of at least 4.5:1. */
type SystemLook = {color: string; emblem: Drawing};

const LOOKS: [string, SystemLook][] = [
  ['dnd5e', {color: '#B3312A', emblem: Sword}],
  ['tormenta20', {color: '#A8235A', emblem: Tornado}],
  ['ordem-paranormal', {color: '#5B35A6', emblem: Eye}],
  ['call-of-cthulhu', {color: '#22634A', emblem: Skull}],
  ['pathfinder', {color: '#22549E', emblem: CompassRose}],
  ['vampire', {color: '#7D1631', emblem: Drop}],
  ['3det', {color: '#B8500A', emblem: Lightning}],
  ['old-dragon', {color: '#7A5423', emblem: CastleTurret}],
  ['gurps', {color: '#465A73', emblem: Hexagon}],
  ['savage-worlds', {color: '#96421F', emblem: CowboyHat}],
  ['cyberpunk-red', {color: '#C2184B', emblem: Cpu}],
  ['werewolf', {color: '#55661F', emblem: PawPrint}],
  ['fate', {color: '#0F6C94', emblem: Sparkle}],
  ['daggerheart', {color: '#86329B', emblem: Knife}],
];

const SPARE_COLORS = ['#3F4DB0', '#8A3D7A', '#2B6B3A', '#8F5A00', '#1F6580'];
const SPARE_EMBLEMS = [Scroll, MagicWand, Shield, Planet, Ghost, Flask, Crown];

const hashOf = (text: string) =>
  [...text].reduce(
    (hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 1_000_003,
    0,
  );

/** A system that users added gets a look from its id, the same on every phone. */
export const systemLook = (systemId: string): SystemLook => {
  const hash = hashOf(systemId);
  return (
    LOOKS.find(([id]) => id === systemId)?.[1] ?? {
      color: SPARE_COLORS[hash % SPARE_COLORS.length]!,
      emblem: SPARE_EMBLEMS[hash % SPARE_EMBLEMS.length]!,
    }
  );
};
