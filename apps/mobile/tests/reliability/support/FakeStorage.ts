import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import { setImmediate } from "node:timers/promises";

/** Resolves once every promise chain that waits for no timer has run. */
export function flushPromises() {
  return setImmediate();
}

/** The AsyncStorage of one device, with injectable failures and delays. */
export class FakeStorage {
  textByKey = new Map();
  writtenKeys = [];
  failingReadKey = null;
  failingWriteKey = null;
  /** A write waits for `resumeOperations` once `writtenKeys` has this length. */
  writeLimit = Number.POSITIVE_INFINITY;
  areReadsSuspended = false;
  resumeCallbacks = [];

  async getItem(key) {
    if (key === this.failingReadKey) throw new Error(`getItem failed for key ${key}`);
    const text = this.textByKey.get(key) ?? null;
    if (this.areReadsSuspended) await this.waitForResume();
    return text;
  }

  async setItem(key, text) {
    if (key === this.failingWriteKey) throw new Error(`setItem failed for key ${key}`);
    if (this.writtenKeys.length >= this.writeLimit) await this.waitForResume();
    this.textByKey.set(key, text);
    this.writtenKeys.push(key);
  }

  async multiRemove(keys) {
    for (const key of keys) this.textByKey.delete(key);
  }

  getData(key) {
    return JSON.parse(this.textByKey.get(key)).data;
  }

  setData(key, data, version = 1) {
    this.textByKey.set(key, JSON.stringify({ version, data }));
  }

  suspendReads() {
    this.areReadsSuspended = true;
  }

  suspendWritesAfter(writeCount) {
    this.writeLimit = this.writtenKeys.length + writeCount;
  }

  waitForResume() {
    return new Promise((resolve) => this.resumeCallbacks.push(resolve));
  }

  async resumeOperations() {
    this.areReadsSuspended = false;
    this.writeLimit = Number.POSITIVE_INFINITY;
    for (const resume of this.resumeCallbacks.splice(0)) resume();
    await flushPromises();
  }

  /** Returns what survives a kill: the stored text, without failures or suspended operations. */
  copyContents() {
    const storage = new FakeStorage();
    storage.textByKey = new Map(this.textByKey);
    return storage;
  }
}

/** Each file of the fixture holds the stored text of the key that it is named after. */
export function loadFixture(name = "version1") {
  const directory = join(__dirname, "../fixtures", name);
  const storage = new FakeStorage();
  for (const fileName of readdirSync(directory)) {
    storage.textByKey.set(
      basename(fileName, ".json"),
      readFileSync(join(directory, fileName), "utf8"),
    );
  }
  return storage;
}
