import { type ReactNode, useId } from 'react';
import { Defs, Ellipse, type EllipseProps, RadialGradient, Stop } from 'react-native-svg';

interface Props extends Pick<EllipseProps, 'cx' | 'cy' | 'rx' | 'ry'> {
  color: string;
  /** The opacity at the center. It falls to 0 at the edge. */
  opacity: number;
}

/** An SVG element: render it inside `Svg`. */
export function Glow({ color, opacity, ...ellipseProps }: Props): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.6} stopColor={color} stopOpacity={opacity * 0.3} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse {...ellipseProps} fill={`url(#${gradientId})`} />
    </>
  );
}
