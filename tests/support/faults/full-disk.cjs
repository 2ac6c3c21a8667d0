// Loaded into each thread of a server with --require. Writes under DATA_DIR fail as on a full disk while the folder
// FULL_DISK holds a file named "growth" (those that grow a file) or "every-write" (as on a copy-on-write disk).
const fs = require("node:fs");

const { openSync, closeSync, statfsSync, writeSync } = fs;
const dataFiles = new Set();
const isOn = (fault) => fs.existsSync(`${process.env.FULL_DISK}/${fault}`);

fs.openSync = (path, ...rest) => {
  const file = openSync(path, ...rest);
  if (String(path).startsWith(process.env.DATA_DIR)) dataFiles.add(file);
  return file;
};

fs.closeSync = (file) => {
  dataFiles.delete(file);
  closeSync(file);
};

fs.statfsSync = (path) => ({ ...statfsSync(path), ...(isOn("growth") && { bavail: 0 }) });

fs.writeSync = (file, bytes, ...rest) => {
  const [, length, position] = rest;
  if (dataFiles.has(file)) {
    const grows = position + length > fs.fstatSync(file).size;
    if (isOn("every-write") || (grows && isOn("growth")))
      throw Object.assign(new Error("ENOSPC: no space left on device, write"), {
        code: "ENOSPC",
        syscall: "write",
      });
  }
  return writeSync(file, bytes, ...rest);
};
