/** Settles as `work` does, or rejects with `late` once `limitMs` have passed. */
export function withDeadline<T>(work: Promise<T>, limitMs: number, late: Error): Promise<T> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(late), limitMs);
  });
  return Promise.race([work, deadline]).finally(() => clearTimeout(timer));
}
