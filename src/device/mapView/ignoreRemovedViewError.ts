/**
 * Handles the rejection of a call to a native map view. Calls are asynchronous and reject when the
 * view is unmounted first, after which their result has no use.
 */
export function ignoreRemovedViewError(): void {}
