import { useId, type PropsWithChildren, type ReactElement } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

// The illustration's three layers share one view box, so stacked at one size they line up.

const LINE_COLOR = '#F59A70';
const FRONT_OUTLINE =
    'M158 0C166 28 212 44 216 78C218 96 208 108 200 116C266 126 320 176 320 244C320 304 278 348 222 362C210 378 206 398 206 420';
const BACK_OUTLINE = 'M74 0C58 62 84 120 94 168C104 214 96 254 76 290C54 330 52 378 70 420';
const SILHOUETTE = `${FRONT_OUTLINE}H70C52 378 54 330 76 290C96 254 104 214 94 168C84 120 58 62 74 0Z`;

function Layer({ children }: PropsWithChildren): ReactElement {
    return (
        <Svg width="100%" height="100%" viewBox="0 0 390 420" style={{ position: 'absolute' }}>
            {children}
        </Svg>
    );
}

export function BumpBody(): ReactElement {
    const id = useId();
    return (
        <Layer>
            <Defs>
                <RadialGradient
                    id={`${id}glow`}
                    cx={262}
                    cy={228}
                    r={216}
                    gradientUnits="userSpaceOnUse"
                >
                    <Stop offset={0} stopColor="#FFC4A1" />
                    <Stop offset={0.3} stopColor="#FFAE85" />
                    <Stop offset={0.58} stopColor="#F58F66" stopOpacity={0.6} />
                    <Stop offset={0.82} stopColor="#F0835E" stopOpacity={0.16} />
                    <Stop offset={1} stopColor="#F0835E" stopOpacity={0} />
                </RadialGradient>
                <LinearGradient
                    id={`${id}fade`}
                    x1={0}
                    y1={0}
                    x2={0}
                    y2={420}
                    gradientUnits="userSpaceOnUse"
                >
                    <Stop offset={0} stopColor={LINE_COLOR} stopOpacity={0} />
                    <Stop offset={0.18} stopColor={LINE_COLOR} />
                    <Stop offset={0.84} stopColor={LINE_COLOR} />
                    <Stop offset={1} stopColor={LINE_COLOR} stopOpacity={0} />
                </LinearGradient>
            </Defs>
            <Path d={SILHOUETTE} fill={`url(#${id}glow)`} />
            <Path
                d={FRONT_OUTLINE + BACK_OUTLINE}
                fill="none"
                stroke={`url(#${id}fade)`}
                strokeWidth={2.5}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Layer>
    );
}

/** A white footprint centered on the origin, about 50 units tall. */
export function Footprint({ transform }: { transform: string }): ReactElement {
    return (
        <G fill="#FFFFFF" transform={transform}>
            <Path d="M0-18c9 0 14 6 13 15-1 7-5 11-5 18 0 6-3 10-8 10s-8-4-7-10c1-6 2-9-2-15-5-9-1-18 9-18z" />
            <Circle cx={-7} cy={-26} r={4.4} />
            <Circle cx={2} cy={-27} r={3.1} />
            <Circle cx={8.5} cy={-24.5} r={2.7} />
            <Circle cx={13.5} cy={-20} r={2.3} />
            <Circle cx={16.5} cy={-14.5} r={2} />
        </G>
    );
}

export function BumpFootprint(): ReactElement {
    return (
        <Layer>
            <Footprint transform="translate(256 238) rotate(26) scale(1.3)" />
        </Layer>
    );
}

export function BumpRipples(): ReactElement {
    return (
        <Layer>
            <G fill="none" stroke={LINE_COLOR} strokeWidth={2} strokeLinecap="round">
                <Path d="M312 160A132 132 0 0 1 336 286" opacity={0.7} />
                <Path d="M340 160A156 156 0 0 1 361 280" opacity={0.35} />
            </G>
        </Layer>
    );
}
