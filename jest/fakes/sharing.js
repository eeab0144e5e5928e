/* expo-sharing: one file at a time, and on an iPad only with an anchor. */
const { File } = require("./file-system");

const shareSheet = { reset: () => Object.assign(shareSheet, { isOpen: false, shared: {} }) };

module.exports = {
  shareSheet,
  async shareAsync(uri, { anchor }) {
    if (shareSheet.isOpen || !anchor) throw new Error("The share sheet cannot open");
    shareSheet.isOpen = true;
    shareSheet.shared[new File(uri).name] = await new File(uri).text();
    shareSheet.isOpen = false;
  },
};
