import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../../hooks/shared/useColors';
import { Glyph, Orb, Panel, Sparkle, TextLine, useGradientFill } from './shapes';

export function LocationScene() {
  const colors = useColors();
  const getFill = useGradientFill();
  return (
    <>
      <Ellipse cx={120} cy={130} rx={66} ry={20} fill={colors.secondary} opacity={0.14} />
      <Ellipse cx={120} cy={130} rx={36} ry={10} fill={colors.secondary} opacity={0.24} />
      <Path
        d="M120 30C99 30 84 46 84 66 84 90 108 114 116 126 118 129 122 129 124 126 132 114 156 90 156 66 156 46 141 30 120 30Z"
        fill={getFill('plum')}
      />
      <Circle cx={120} cy={66} r={14} fill={colors.onHero} />
      <Orb x={62} y={118} size={24} hue="rose" />
      <Orb x={180} y={124} size={20} hue="teal" />
    </>
  );
}

export function OfflineScene() {
  const colors = useColors();
  const getFill = useGradientFill();
  return (
    <>
      <Path d="M164 36A24 24 0 1 0 190 68 20 20 0 0 1 164 36Z" fill={getFill('amber')} />
      <Path d="M86 128A26 26 0 0 1 82 76.3 36 36 0 0 1 151 80 24.2 24.2 0 0 1 156 128Z" fill={getFill('sky')} />
      <Glyph path="M99 96Q118 80 137 96M108 106Q118 98 128 106" width={5} />
      <Circle cx={118} cy={115} r={3.5} fill={colors.onHero} />
      <Glyph path="M102 80 136 118" width={4} />
    </>
  );
}

export function ErrorScene() {
  const colors = useColors();
  const getFill = useGradientFill();
  return (
    <>
      <G transform="rotate(-6 110 90)">
        <Panel x={58} y={46} width={110} height={86} />
        <Orb x={82} y={70} size={22} hue="sky" />
        <TextLine x={72} y={94} width={62} />
        <TextLine x={72} y={108} width={40} />
      </G>
      <Circle cx={162} cy={116} r={31} fill={colors.surfaceRaised} />
      <Circle cx={162} cy={116} r={27} fill={getFill('rose')} />
      <Glyph path="M162 103V118M162 129V129.1" width={6} />
    </>
  );
}

export function LockedScene() {
  const colors = useColors();
  const getFill = useGradientFill();
  return (
    <>
      <Path d="M98 82V64A22 22 0 0 1 142 64V82" fill="none" stroke={colors.primary} strokeWidth={10} />
      <Rect x={80} y={76} width={80} height={62} rx={18} fill={getFill('amber')} />
      <Sparkle x={120} y={107} size={34} fill={colors.onHero} />
    </>
  );
}

export function PasskeyScene() {
  const colors = useColors();
  const getFill = useGradientFill();
  return (
    <>
      <G transform="rotate(-6 116 88)">
        <Rect x={70} y={40} width={92} height={96} rx={26} fill={getFill('plum')} />
        <Glyph path="M96 63Q116 52 136 63M90 100V92A26 24 0 0 1 142 92V95" width={4.5} />
        <Glyph path="M99 116Q103 106 103 93A13 13 0 0 1 129 93Q129 106 126 117M116 93Q116 109 112 120" width={4.5} />
      </G>
      <Circle cx={166} cy={122} r={28} fill={colors.surfaceRaised} />
      <Circle cx={166} cy={122} r={24} fill={getFill('teal')} />
      <Circle cx={159} cy={129} r={6} fill="none" stroke={colors.onHero} strokeWidth={3.5} />
      <Glyph path="M164 124 176 112 180 116M171 118 174 121" width={3.5} />
    </>
  );
}

export function ShieldScene() {
  const getFill = useGradientFill();
  return (
    <>
      <Path
        d="M116 35Q120 33 124 35 140 44 160 47 165 48 165 53C166 96 154 126 124 144Q120 146 116 144C86 126 74 96 75 53Q75 48 80 47 100 44 116 35Z"
        fill={getFill('teal')}
      />
      <Glyph path="M102 89 115 102 139 74" width={8} />
      <Orb x={176} y={124} size={22} hue="plum" />
    </>
  );
}

export function MailScene() {
  const colors = useColors();
  const getFill = useGradientFill();
  return (
    <G transform="rotate(-6 120 95)">
      <Rect x={66} y={72} width={108} height={66} rx={14} fill={colors.heroGlow} />
      <Panel x={78} y={36} width={84} height={80} />
      <TextLine x={92} y={52} width={36} />
      {[94, 104.5, 115, 125.5, 136, 146.5].map((x) => (
        <Circle key={x} cx={x} cy={74} r={3.5} fill={colors.primary} />
      ))}
      <Path
        d="M66 82 112 107Q120 111 128 107L174 82V126A14 14 0 0 1 160 140H80A14 14 0 0 1 66 126Z"
        fill={getFill('plum')}
      />
    </G>
  );
}

export function HourglassScene() {
  const colors = useColors();
  const getFill = useGradientFill();
  return (
    <G transform="rotate(8 120 90)">
      <Path
        d="M90 44H150C150 72 132 80 127 90 132 100 150 108 150 136H90C90 108 108 100 113 90 108 80 90 72 90 44Z"
        fill={colors.surfaceRaised}
      />
      <Path
        d="M101 62H139C134 74 124 79 120 88 116 79 106 74 101 62ZM97 134C100 120 112 116 120 108 128 116 140 120 143 134Z"
        fill={getFill('amber')}
      />
      <Rect x={80} y={35} width={80} height={12} rx={6} fill={getFill('plum')} />
      <Rect x={80} y={133} width={80} height={12} rx={6} fill={getFill('plum')} />
    </G>
  );
}

export function BirthdayScene() {
  const colors = useColors();
  const getFill = useGradientFill();
  return (
    <>
      {[100, 120, 140].map((x) => (
        <G key={x} transform={`translate(${x} ${x === 120 ? 36 : 42})`}>
          <Path d="M0 0C5 6 7 9 7 12A7 7 0 0 1-7 12C-7 9-5 6 0 0Z" fill={getFill('amber')} />
          <Rect x={-3} y={22} width={6} height={32} rx={3} fill={getFill('teal')} />
        </G>
      ))}
      <Rect x={76} y={84} width={88} height={52} rx={14} fill={getFill('plum')} />
      <Path
        d="M76 98A14 14 0 0 1 90 84H150A14 14 0 0 1 164 98V102A11 11 0 0 1 142 102 11 11 0 0 1 120 102 11 11 0 0 1 98 102 11 11 0 0 1 76 102Z"
        fill={getFill('rose')}
      />
      <Rect x={62} y={132} width={116} height={9} rx={4.5} fill={colors.surfaceRaised} />
    </>
  );
}

export function UpdateScene() {
  const colors = useColors();
  const getFill = useGradientFill();
  return (
    <>
      <G transform="rotate(-6 112 86)">
        <Rect x={66} y={40} width={92} height={92} rx={26} fill={getFill('plum')} />
        <Circle cx={112} cy={86} r={30} fill="none" stroke={colors.onHero} strokeOpacity={0.35} strokeWidth={2} />
        <Sparkle x={112} y={86} size={38} fill={colors.onHero} />
      </G>
      <Circle cx={160} cy={120} r={29} fill={colors.surfaceRaised} />
      <Circle cx={160} cy={120} r={25} fill={getFill('teal')} />
      <Glyph path="M160 132V109M150 118 160 108 170 118" width={5} />
    </>
  );
}
