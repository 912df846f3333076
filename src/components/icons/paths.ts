function getCirclePath(cx: number, cy: number, r: number): string {
    return `M${cx - r} ${cy}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
}

/** Stroked outlines on a 24 grid. */
export const ICON_PATHS = {
    alert: `${getCirclePath(12, 12, 9)}M12 7.5v5.5M12 16.5v.01`,
    back: 'M14.5 6l-6 6 6 6',
    book: 'M12 7c-1.5-1.5-4.5-2-8.5-2v13c4 0 7 .5 8.5 2 1.5-1.5 4.5-2 8.5-2V5c-4 0-7 .5-8.5 2zM12 7v13',
    calendar:
        'M7 5.5h10a3 3 0 0 1 3 3V17a3 3 0 0 1-3 3H7a3 3 0 0 1-3-3V8.5a3 3 0 0 1 3-3zM4 10.5h16M8.5 3.5v3M15.5 3.5v3',
    chart: 'M6 20v-7M12 20V5M18 20V10',
    check: 'M6 12.5l4 4 8-9',
    clock: `${getCirclePath(12, 12, 9)}M12 7.5V12l3 2`,
    close: 'M6.5 6.5l11 11M17.5 6.5l-11 11',
    download: 'M12 4v11M7.5 10.5L12 15l4.5-4.5M5 20h14',
    forward: 'M9.5 6l6 6-6 6',
    globe: `${getCirclePath(12, 12, 9)}M3 12h18M12 3c-5 5-5 13 0 18M12 3c5 5 5 13 0 18`,
    haptics:
        'M10 4.5h4a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2h-4a2 2 0 0 1-2-2v-11a2 2 0 0 1 2-2zM4 9v6M20 9v6',
    info: `${getCirclePath(12, 12, 9)}M12 11.5v5M12 7.75v.01`,
    lock: 'M7.5 10.5h9A2.5 2.5 0 0 1 19 13v5a2.5 2.5 0 0 1-2.5 2.5h-9A2.5 2.5 0 0 1 5 18v-5a2.5 2.5 0 0 1 2.5-2.5zM8.5 10.5V7a3.5 3.5 0 0 1 7 0v3.5',
    moon: 'M10.5 3.6a8.5 8.5 0 1 0 9.9 9.9 7 7 0 0 1-9.9-9.9z',
    note: 'M7 4h10a2 2 0 0 1 2 2v8l-6 6H7a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2zM19 14h-4a2 2 0 0 0-2 2v4M9 9h6',
    phone: 'M5.5 4h3l1.7 4.3L8 10.2a12 12 0 0 0 5.8 5.8l1.9-2.2L20 15.5v3a1.6 1.6 0 0 1-1.7 1.6A15.5 15.5 0 0 1 3.9 5.7 1.6 1.6 0 0 1 5.5 4z',
    search: `${getCirclePath(10.5, 10.5, 6.5)}M15.5 15.5L20 20`,
    share: 'M12 14V3.5M8 7.5l4-4 4 4M5 12v6a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2v-6',
    sliders: `M4 7h8M18 7h2M4 17h2M12 17h8${getCirclePath(15, 7, 3)}${getCirclePath(9, 17, 3)}`,
    stop: 'M8.5 6h7A2.5 2.5 0 0 1 18 8.5v7a2.5 2.5 0 0 1-2.5 2.5h-7A2.5 2.5 0 0 1 6 15.5v-7A2.5 2.5 0 0 1 8.5 6z',
    target: `${getCirclePath(12, 12, 9)}${getCirclePath(12, 12, 3.5)}`,
    trash: 'M4.5 7h15M9.5 7V4h5v3M6.5 7l.8 11.2a2 2 0 0 0 2 1.8h5.4a2 2 0 0 0 2-1.8L17.5 7',
    twins: `${getCirclePath(8.5, 12, 5.5)}${getCirclePath(15.5, 12, 5.5)}`,
    undo: 'M8.5 5L4.5 9l4 4M4.5 9h10a5 5 0 0 1 0 10H11',
};

export type IconName = keyof typeof ICON_PATHS;

/** Icons that point along the reading direction. */
export const DIRECTIONAL_ICONS: IconName[] = ['back', 'forward', 'undo'];
