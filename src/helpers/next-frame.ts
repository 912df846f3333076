/** Lets a progress indicator be drawn before synchronous work starts. */
export function waitForNextFrame(): Promise<void> {
    return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
