import { HEADER_GRADIENT } from '@group-savings/core';
import type { PropsWithChildren, ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/hooks';

const [VIOLET, DEEP] = HEADER_GRADIENT;
const LILAC = '#A78BFA';
const GOLD = '#FCD34D';
const AMBER = '#F59E0B';

const WON_SIGN = 'M-10-7-5 8 0-6 5 8 10-7M-12 0h24';
const POINT_SIGN = 'M-5 9V-9h6a5.5 5.5 0 0 1 0 11h-6';

interface Place {
  x: number;
  y: number;
  size?: number;
}

const at = ({ x, y, size = 1 }: Place): string => `translate(${x} ${y}) scale(${size})`;

function Coin({ sign = WON_SIGN, ...place }: Place & { sign?: string }): ReactNode {
  return (
    <G transform={at(place)}>
      <Circle r={20} cy={3} fill={AMBER} />
      <Circle r={20} fill={GOLD} />
      <Path d={sign} stroke={DEEP} strokeWidth={2.6} />
    </G>
  );
}

function Saver({ fill, ...place }: Place & { fill: string }): ReactNode {
  return (
    <G transform={at(place)}>
      <Circle r={22} fill={fill} />
      <Circle r={6.5} cy={-6} fill="white" />
      <Path d="M-11 12a11 9 0 0 1 22 0q-11 5-22 0" fill="white" />
    </G>
  );
}

function Sparkle(place: Place): ReactNode {
  return <Path transform={at(place)} d="M0-9Q1-1 9 0 1 1 0 9-1 1-9 0-1-1 0-9" fill={AMBER} />;
}

function Scene({ children }: PropsWithChildren): ReactNode {
  const palette = usePalette();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 260 260"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round">
      <Circle cx={130} cy={130} r={126} fill={palette['brand-soft']} />
      {children}
    </Svg>
  );
}

export function CircleOfSavers(): ReactNode {
  const payers = [1, 2, 3, 4, 5].map((seat) => ({
    x: 130 + 84 * Math.sin((seat * Math.PI) / 3),
    y: 132 - 84 * Math.cos((seat * Math.PI) / 3),
  }));
  return (
    <Scene>
      {payers.map((place, seat) => (
        <G key={seat}>
          <Path
            d={`M130 132L${place.x} ${place.y}`}
            stroke={LILAC}
            strokeWidth={3}
            strokeDasharray="1 7"
          />
          <Saver {...place} fill={LILAC} />
        </G>
      ))}
      <Path d="M130 97V82m-7 6 7-7 7 7" stroke={AMBER} strokeWidth={4} />
      <Saver x={130} y={46} size={1.3} fill={VIOLET} />
      <Coin x={130} y={134} size={1.6} />
      <Sparkle x={172} y={32} />
      <Sparkle x={90} y={40} size={0.6} />
    </Scene>
  );
}

export function RisingPositions(): ReactNode {
  return (
    <Scene>
      {[32, 54, 78, 104].map((height, step) => (
        <Rect
          key={height}
          x={48 + step * 42}
          y={204 - height}
          width={36}
          height={height}
          rx={10}
          fill={step % 3 === 0 ? VIOLET : LILAC}
        />
      ))}
      <Saver x={66} y={147} size={0.9} fill={VIOLET} />
      <Path d="M70 86 55 106h10l-3 15 15-21H67Z" fill={AMBER} />
      <Path d="M98 118q32-8 54-40m-12 2 13-3 2 13" stroke={LILAC} strokeWidth={4} />
      <Coin x={192} y={72} />
      <Sparkle x={160} y={44} />
    </Scene>
  );
}

export function FullWallet(): ReactNode {
  return (
    <Scene>
      <Rect x={60} y={96} width={132} height={60} rx={16} fill={DEEP} />
      <Coin x={106} y={96} size={1.3} />
      <Coin x={152} y={62} size={1.05} />
      <Rect x={52} y={110} width={152} height={94} rx={18} fill={VIOLET} />
      <Rect x={158} y={138} width={54} height={38} rx={14} fill={LILAC} />
      <Circle cx={178} cy={157} r={7} fill="white" />
      <Path d="M72 182h40" stroke={LILAC} strokeWidth={5} />
      <Sparkle x={198} y={78} />
      <Sparkle x={76} y={58} size={0.7} />
    </Scene>
  );
}

export function GiftOfPoints(): ReactNode {
  return (
    <Scene>
      <Rect x={74} y={132} width={112} height={78} rx={14} fill={VIOLET} />
      <Rect x={64} y={110} width={132} height={32} rx={10} fill={LILAC} />
      <Rect x={119} y={110} width={22} height={100} fill={GOLD} />
      <Path
        d="M130 107c-40 2-40-28-22-26 12 1 20 16 22 26 2-10 10-25 22-26 18-2 18 28-22 26"
        stroke={AMBER}
        strokeWidth={7}
      />
      <Coin x={192} y={186} size={1.25} sign={POINT_SIGN} />
      <Coin x={62} y={76} size={0.85} sign={POINT_SIGN} />
      <Sparkle x={196} y={72} />
      <Sparkle x={132} y={46} size={0.7} />
    </Scene>
  );
}
