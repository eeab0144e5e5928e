/** What a crash in the middle of each kind of operation leaves behind. */
const HALF_DONE = {
  write: (files, path, content) => files.write(path, content.slice(0, content.length >> 1)),
  copyIn: (files, _, path) => files.write(path, "pict"),
  rename: (files, from, to) => files.rename(from, to),
  async remove(files, path) {
    const isFolder = !/\.\w+$/.test(path) && !path.startsWith("deleted/");
    for (const name of isFolder ? await files.list(path) : [])
      if (name !== "journal") await files.remove(`${path}/${name}`);
  },
};

/** Files that stop for good at one step. There is a step before, and one within, each change. */
export function stoppingAt(step, files) {
  const stopping = { ...files, stepsLeft: step };
  for (const [name, halfDo] of Object.entries(HALF_DONE)) {
    stopping[name] = async (...args) => {
      stopping.stepsLeft -= 2;
      if (stopping.stepsLeft === -1) await halfDo(files, ...args);
      if (stopping.stepsLeft < 0) throw new Error("Stopped");
      return files[name](...args);
    };
  }
  return stopping;
}
