import { Circle, G, Path } from 'react-native-svg';
import { useColors } from '../../../hooks/shared/useColors';
import { Bolt, Orb, Panel, Sparkle, TextLine, useGradientFill } from './shapes';

export function PulseScene() {
  const colors = useColors();
  return (
    <>
      <Path d="M120 90V20A70 70 0 0 1 174 45Z" fill={colors.secondary} opacity={0.22} />
      <Circle cx={120} cy={90} r={48} fill="none" stroke={colors.primary} strokeOpacity={0.35} strokeWidth={1.5} />
      <Circle cx={120} cy={90} r={26} fill={colors.primary} fillOpacity={0.16} />
      <Orb x={120} y={90} size={24} hue="plum" />
      <Orb x={58} y={56} size={22} hue="sky" />
      <Orb x={186} y={116} size={28} hue="rose" />
      <Orb x={86} y={150} size={16} hue="amber" />
    </>
  );
}

export function MomentsScene() {
  const colors = useColors();
  const getFill = useGradientFill();
  return (
    <>
      <G transform="rotate(9 130 80)" opacity={0.7}>
        <Panel x={76} y={36} width={116} height={78} />
      </G>
      <G transform="rotate(-6 115 100)">
        <Panel x={50} y={56} width={128} height={84} />
        <Orb x={74} y={80} size={24} hue="rose" />
        <TextLine x={94} y={77} width={40} fill={colors.primary} />
        <TextLine x={64} y={104} width={98} />
        <TextLine x={64} y={118} width={64} />
      </G>
      <Sparkle x={178} y={50} size={46} fill={getFill('amber')} />
    </>
  );
}

export function SparksScene() {
  const colors = useColors();
  const getFill = useGradientFill();
  return (
    <>
      <Path
        d="M52 120Q120 10 190 70"
        fill="none"
        stroke={colors.primary}
        strokeOpacity={0.5}
        strokeWidth={2}
        strokeDasharray={[1, 7]}
        strokeLinecap="round"
      />
      <Circle cx={120} cy={90} r={46} fill={colors.surfaceRaised} />
      <Circle cx={120} cy={90} r={40} fill={getFill('plum')} />
      <Bolt x={120} y={90} size={46} fill={colors.onHero} />
      <Orb x={54} y={122} size={34} hue="teal" />
      <Orb x={190} y={68} size={34} hue="rose" />
    </>
  );
}

export function ChatsScene() {
  const colors = useColors();
  const getFill = useGradientFill();
  return (
    <>
      <Panel x={62} y={38} width={104} height={48} />
      <TextLine x={78} y={52} width={70} />
      <TextLine x={78} y={66} width={44} />
      <Orb x={46} y={78} size={28} hue="teal" />
      <Path
        d="M104 96H164A18 18 0 0 1 182 114V137A5 5 0 0 1 177 142H104A18 18 0 0 1 86 124V114A18 18 0 0 1 104 96Z"
        fill={getFill('plum')}
      />
      <TextLine x={102} y={109} width={62} fill={colors.onHero} />
      <TextLine x={102} y={123} width={38} fill={colors.onHero} />
      <Orb x={200} y={136} size={24} hue="rose" />
    </>
  );
}

export function NotificationsScene() {
  const colors = useColors();
  const getFill = useGradientFill();
  return (
    <G transform="rotate(10 120 90)">
      <Circle cx={120} cy={128} r={13} fill={getFill('amber')} />
      <Circle cx={120} cy={44} r={7} fill={getFill('plum')} />
      <Path
        d="M120 45C100 45 89 60 89 79 89 100 84 106 79 113 75 119 78 125 85 125H155C162 125 165 119 161 113 156 106 151 100 151 79 151 60 140 45 120 45Z"
        fill={getFill('plum')}
      />
      <Path
        d="M101 82C101 68 106 60 115 57"
        fill="none"
        stroke={colors.onHero}
        strokeOpacity={0.45}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Orb x={150} y={56} size={22} hue="rose" />
    </G>
  );
}

export function SplitScene() {
  const colors = useColors();
  return (
    <>
      <G transform="rotate(-8 82 92)">
        <Panel x={46} y={42} width={70} height={98} />
        <Orb x={81} y={76} size={36} hue="teal" />
        <TextLine x={60} y={106} width={42} />
        <TextLine x={68} y={119} width={26} />
      </G>
      <G transform="rotate(8 158 92)">
        <Panel x={124} y={42} width={70} height={98} />
        <Orb x={159} y={76} size={36} hue="amber" />
        <TextLine x={138} y={106} width={42} />
        <TextLine x={146} y={119} width={26} />
      </G>
      <Circle cx={120} cy={92} r={16} fill={colors.primary} />
      <Bolt x={120} y={92} size={17} fill={colors.onPrimary} />
    </>
  );
}
