/**
 * A device whose nth step goes wrong. `refused`: the step doesn't happen. `unsure`: it happens but
 * reports an error. `twice`: it and the next are refused. `killed`: nothing more happens at all.
 */
export function faulty(device) {
  const fault = { at: Infinity, mode: 'refused', steps: 0 };

  function guard(target, names, wrap = (result) => result) {
    const step =
      (name) =>
      async (...given) => {
        const late = (fault.steps += 1) - fault.at;
        const reach = { killed: Infinity, twice: 1 }[fault.mode] ?? 0;
        if (late < 0 || late > reach) return wrap(await target[name](...given), name);
        if (fault.mode === 'unsure' || name === 'close') await (await target[name](...given))?.close?.();
        throw new Error('database or disk is full');
      };
    return { ...target, ...Object.fromEntries(names.map((name) => [name, step(name)])) };
  }

  const sinks = (result, name) => (name === 'create' ? guard(result, ['write', 'close']) : result);
  return {
    ...device,
    fault,
    openSql: async () => guard(await device.openSql(), ['all', 'run', 'exec']),
    keystore: guard(device.keystore, ['get', 'set', 'remove']),
    files: guard(device.files, ['open', 'create', 'publish', 'remove'], sinks),
  };
}
