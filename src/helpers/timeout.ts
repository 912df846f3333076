/** Settles as `promise` does, or rejects after `timeoutMs`. */
export function runWithTimeout<Result>(
    promise: Promise<Result>,
    timeoutMs: number,
): Promise<Result> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new Error(`Timed out: ${timeoutMs} ms.`)), timeoutMs);
        promise.then(resolve, reject).finally(() => clearTimeout(timer));
    });
}
