import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

// The drawing keeps its own colours in both themes. scripts/mascot.svg repeats it for the icons.
const FUR = '#F2A649';
const EAR = '#E8963A';
const INNER_EAR = '#FFE3C7';
const MUZZLE = '#FFF7EC';
const CHEEK = '#FFC9B5';
const TONGUE = '#F0786B';
const OUTLINE = '#2B2019';

interface MascotProps {
  size: number;
  isSmiling?: boolean;
}

export function Mascot({ size, isSmiling = false }: MascotProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120">
      <Path
        fill={EAR}
        d="M19 54C14 38 16 22 23 13c2-2.5 5-2.6 7.5-1C39 17 47 24 52 33ZM101 54c5-16 3-32-4-41-2-2.5-5-2.6-7.5-1C81 17 73 24 68 33Z"
      />
      <Path
        fill={INNER_EAR}
        d="M26 42c-2-8-1.5-15 2-20 5 3 9.5 7 13 12ZM94 42c2-8 1.5-15-2-20-5 3-9.5 7-13 12Z"
      />
      <Path fill={FUR} d="M60 27c27 0 48 20 48 45 0 23-21 36-48 36S12 95 12 72c0-25 21-45 48-45Z" />
      <Path
        fill={MUZZLE}
        d="M12.3 76C20 68 32 68 42 72c5-7 10-11 18-11s13 4 18 11c10-4 22-4 29.7 4C105 96.5 85 108 60 108S15 96.5 12.3 76Z"
      />
      <Ellipse cx={43} cy={47} rx={5.5} ry={3.6} fill={MUZZLE} />
      <Ellipse cx={77} cy={47} rx={5.5} ry={3.6} fill={MUZZLE} />
      <Ellipse cx={29} cy={81} rx={6.5} ry={4} fill={CHEEK} />
      <Ellipse cx={91} cy={81} rx={6.5} ry={4} fill={CHEEK} />
      <Path fill={TONGUE} d="M54.5 86.5 60 83l5.5 3.5c.3 6-1.7 9.5-5.5 9.5s-5.8-3.5-5.5-9.5Z" />
      <Path fill={OUTLINE} d="M53.5 72.5c0-4 13-4 13 0 0 3-4 6-6.5 6s-6.5-3-6.5-6Z" />
      <G fill="none" stroke={OUTLINE} strokeLinecap="round" strokeLinejoin="round">
        <Path strokeWidth={2.4} d="M60 78v4m-11.5.5c2.5 5.5 9.5 5.5 11.5-.5 2 6 9 6 11.5.5" />
        {isSmiling && <Path strokeWidth={3} d="M35 63c2-7 10-7 12 0M73 63c2-7 10-7 12 0" />}
      </G>
      {!isSmiling && (
        <>
          <Circle cx={41} cy={61} r={4.8} fill={OUTLINE} />
          <Circle cx={79} cy={61} r={4.8} fill={OUTLINE} />
          <Circle cx={42.6} cy={59.4} r={1.5} fill="white" />
          <Circle cx={80.6} cy={59.4} r={1.5} fill="white" />
        </>
      )}
    </Svg>
  );
}

export const MascotAvatar = memo(function MascotAvatar({ size, isSmiling }: MascotProps) {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-primaryTint"
      style={{ width: size, height: size }}
    >
      <Mascot size={Math.round(size * 0.8)} isSmiling={isSmiling} />
    </View>
  );
});
