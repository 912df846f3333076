import { activeFaults, FAULT_NAMES, type FaultName } from './faults';
import { SCENARIOS } from './samples/scenarios';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
    tag: Tag,
    properties: Partial<HTMLElementTagNameMap[Tag]>,
    ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
    const element = Object.assign(document.createElement(tag), properties);
    element.append(...children);
    return element;
}

function createFaultSwitch(name: FaultName): HTMLElement {
    const onchange = (): void => void (activeFaults.delete(name) || activeFaults.add(name));
    const checkbox = createElement('input', { type: 'checkbox', id: `fault-${name}`, onchange });
    return createElement('label', {}, checkbox, ` ${name}`);
}

/** The controls beside the phone column. A narrow window hides them. */
export function showPanel(): void {
    const panel = createElement(
        'aside',
        { id: 'panel', dir: 'ltr' },
        createElement('h2', {}, 'Replace the data with a scenario'),
        ...Object.keys(SCENARIOS).map((name) =>
            createElement('a', { href: `/?scenario=${name}` }, name),
        ),
        createElement('h2', {}, 'Text size'),
        createElement('a', { href: '/' }, '100%'),
        createElement('a', { href: '/?fontScale=2' }, '200%'),
        createElement('h2', {}, 'Simulate a failure'),
        ...FAULT_NAMES.map(createFaultSwitch),
    );
    document.body.append(panel);
}
