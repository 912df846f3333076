/** Draws the app icons and splash images as SVG and renders them to assets/ through Chromium. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from './chromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');

/** Side of the visible artwork, in SVG units, and of the default output, in pixels. */
const ARTWORK_SIZE = 1024;

/**
 * Android shows the central 72 dp of a 108 dp layer, which is a bleed of 256 units. The extra 40
 * keep the footprint and ripples inside the 66 dp safe circle.
 */
const ADAPTIVE_BLEED = 296;

interface Palette {
    bump: [highlight: string, middle: string, edge: string];
    ripple: string;
    footprintShadow: string;
}

const LIGHT: Palette = {
    bump: ['#FFB48C', '#F9976A', '#E9703F'],
    ripple: '#F58F66',
    footprintShadow: '#C24E1E',
};

const DARK: Palette = {
    bump: ['#FFB68E', '#F28F62', '#B9532A'],
    ripple: '#FFAE85',
    footprintShadow: '#A3401A',
};

/** iOS maps luminance to the user's tint color. */
const TINTED: Palette = {
    bump: ['#9C9C9C', '#787878', '#424242'],
    ripple: '#D4D4D4',
    footprintShadow: '#000000',
};

/** A pregnant torso in profile. It extends past the artwork to fill the adaptive bleed. */
const BUMP_PATH = `M150-300H330C320-200 312-120 340-60C370 4 478 34 484 122C487 166 466 198 436 220
    C640 232 786 380 786 572C786 752 652 884 470 908C436 944 420 990 418 1050V1324H30
    C0 1200-10 1090 8 990C30 866 150 760 162 580C172 420 84 270 72 110C62-30 110-170 150-300Z`;

/** Drawn around the origin, about 55 units tall. */
const FOOTPRINT = `<g transform="rotate(20) translate(-2 1.5)">
    <path d="M-1-18C7.5-18 13.5-12 13-3.5C12.6 3.5 8.6 8 8 15.5C7.6 21.5 4.4 25 0 25
        C-4.8 25-8 21.2-7.4 16C-6.9 11.8-4.7 9.6-5.2 5.8C-5.7 2.2-11.4-1.2-11.4-8.4
        C-11.4-14.4-6.8-18-1-18Z"/>
    <ellipse cx="-7.4" cy="-24.8" rx="4.4" ry="5" transform="rotate(-12 -7.4 -24.8)"/>
    <circle cx="1.8" cy="-24.8" r="3.3"/>
    <circle cx="8.7" cy="-22.2" r="2.9"/>
    <circle cx="13.9" cy="-17.7" r="2.55"/>
    <circle cx="17" cy="-12" r="2.2"/>
</g>`;

function drawRipples(color: string): string {
    return `<g fill="none" stroke="${color}" stroke-width="30" stroke-linecap="round">
        <path d="M786 372A420 420 0 0 1 854 630"/>
        <path d="M880 384A498 498 0 0 1 932 580" opacity=".5"/>
    </g>`;
}

function drawBackground(topColor: string, bottomColor: string): string {
    return `<linearGradient id="background" x2="0" y2="1024" gradientUnits="userSpaceOnUse">
            <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
        </linearGradient>
        <rect x="-300" y="-300" width="1624" height="1624" fill="url(#background)"/>`;
}

function drawForeground({ bump: [highlight, middle, edge], ...palette }: Palette): string {
    return `<radialGradient id="bump" cx="620" cy="370" r="860" gradientUnits="userSpaceOnUse">
            <stop stop-color="${highlight}"/>
            <stop offset=".4" stop-color="${middle}"/>
            <stop offset="1" stop-color="${edge}"/>
        </radialGradient>
        <filter id="shadow" x="-40%" y="-40%" width="180%" height="180%"
            color-interpolation-filters="sRGB">
            <feDropShadow dx="-4" dy="12" stdDeviation="16"
                flood-color="${palette.footprintShadow}" flood-opacity=".4"/>
        </filter>
        <path d="${BUMP_PATH}" fill="url(#bump)"/>
        ${drawRipples(palette.ripple)}
        <g fill="#FFFFFF" filter="url(#shadow)">
            <g transform="translate(500 568) scale(8.2)">${FOOTPRINT}</g>
        </g>`;
}

/** Fades the torso out inside the circle to which Android clips a splash image. */
function drawSplash(palette: Palette): string {
    return `<radialGradient id="fade" cx="512" cy="512" r="808" gradientUnits="userSpaceOnUse">
            <stop offset=".56" stop-color="#FFFFFF"/>
            <stop offset=".7" stop-color="#B0B0B0"/>
            <stop offset=".88" stop-color="#282828"/>
            <stop offset="1" stop-color="#000000"/>
        </radialGradient>
        <mask id="vignette"><circle cx="512" cy="512" r="808" fill="url(#fade)"/></mask>
        <g mask="url(#vignette)">${drawForeground(palette)}</g>`;
}

/** The footprint alone, for a single color or a very small size. */
function drawGlyph(scale: number): string {
    return `<g fill="#FFFFFF" transform="translate(512 536) scale(${scale})">${FOOTPRINT}</g>`;
}

function drawFavicon({ bump: [, middle] }: Palette): string {
    return `<circle cx="512" cy="512" r="512" fill="${middle}"/>${drawGlyph(13)}`;
}

const LIGHT_BACKGROUND = drawBackground('#FFF8F2', '#FFE6D6');
const BLACK_BACKGROUND = drawBackground('#000000', '#000000');

interface ImageDefinition {
    content: string;
    /** SVG units added on each side of the artwork. */
    bleed?: number;
    pixelSize?: number;
}

/** Chromium writes no alpha channel for a fully opaque image, as the App Store requires. */
const IMAGES: Record<string, ImageDefinition> = {
    'icon.png': { content: LIGHT_BACKGROUND + drawForeground(LIGHT) },
    // iOS draws its own background behind the dark icon.
    'icon-dark.png': { content: drawForeground(DARK) },
    'icon-tinted.png': { content: BLACK_BACKGROUND + drawForeground(TINTED) },
    'adaptive-icon-background.png': { content: LIGHT_BACKGROUND, bleed: ADAPTIVE_BLEED },
    'adaptive-icon-foreground.png': { content: drawForeground(LIGHT), bleed: ADAPTIVE_BLEED },
    'adaptive-icon-monochrome.png': { content: drawGlyph(12), bleed: ADAPTIVE_BLEED },
    'splash.png': { content: drawSplash(LIGHT), bleed: ADAPTIVE_BLEED },
    'splash-dark.png': { content: drawSplash(DARK), bleed: ADAPTIVE_BLEED },
    '../dev/public/favicon.png': { content: drawFavicon(LIGHT), pixelSize: 96 },
};

async function generateIcons(): Promise<void> {
    const browser = await chromium.launch(getChromiumLaunchOptions());
    try {
        const page = await browser.newPage();
        for (const [fileName, image] of Object.entries(IMAGES)) {
            const { content, bleed = 0, pixelSize = ARTWORK_SIZE } = image;
            const viewBoxSize = ARTWORK_SIZE + 2 * bleed;
            await page.setViewportSize({ width: pixelSize, height: pixelSize });
            await page.setContent(
                `<svg viewBox="${-bleed} ${-bleed} ${viewBoxSize} ${viewBoxSize}"
                    style="position: fixed; inset: 0">${content}</svg>`,
            );
            await page.screenshot({
                path: path.join(OUTPUT_DIRECTORY, fileName),
                omitBackground: true,
            });
        }
    } finally {
        await browser.close();
    }
}

void generateIcons();
