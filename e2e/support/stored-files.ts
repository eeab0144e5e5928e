/** Calls a method of the object store in which a browser keeps the notebook's files. */
function onStoredFiles(page, ...call) {
  return page.evaluate(async ([method, ...args]) => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open("notebook"));
    const transaction = database.transaction("files", "readwrite");
    const result = await resultOf(transaction.objectStore("files")[method](...args));
    await new Promise((resolve) => (transaction.oncomplete = resolve));
    return result;
  }, call);
}

export const storedPaths = (page) => onStoredFiles(page, "getAllKeys");

export async function changeStoredFile(page, ending, change) {
  const path = (await storedPaths(page)).find((each) => each.endsWith(ending));
  await onStoredFiles(page, "put", await change(await onStoredFiles(page, "get", path)), path);
}
