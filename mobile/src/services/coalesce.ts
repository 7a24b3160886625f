/** Runs one task per key at a time. All the calls made during a run lead to one more after it. */
export function coalesce<Key>(task: (key: Key) => Promise<void>): (key: Key) => void {
  const running = new Set<Key>();
  const waiting = new Set<Key>();

  return function run(key) {
    if (running.has(key)) return void waiting.add(key);
    running.add(key);
    void task(key).finally(() => {
      running.delete(key);
      if (waiting.delete(key)) run(key);
    });
  };
}
