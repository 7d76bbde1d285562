/** Resolves once `promise` settles, so that one failed device call does not stop the next. */
export async function logRejection(operation: string, promise: Promise<void>): Promise<void> {
  try {
    await promise;
  } catch (error) {
    console.warn(`Failed to ${operation}.`, error);
  }
}
