/** Settles as `promise` does, or rejects after `timeoutMs`. */
export function limitDuration<Result>(
    promise: Promise<Result>,
    timeoutMs: number,
): Promise<Result> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new Error(`Timed out: ${timeoutMs} ms.`)), timeoutMs);
        promise.then(resolve, reject).finally(() => clearTimeout(timer));
    });
}

/** Lets a progress indicator be drawn before synchronous work starts. */
export function waitForNextFrame(): Promise<void> {
    return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
