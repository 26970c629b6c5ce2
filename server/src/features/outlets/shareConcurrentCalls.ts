type Loader<Value> = (key: string) => Promise<Value>;

/** A call joins the one in progress for the same `key`. No result is kept after it settles. */
export function shareConcurrentCalls<Value>(loadValue: Loader<Value>): Loader<Value> {
  const pendingCalls = new Map<string, Promise<Value>>();
  return key => {
    const call = pendingCalls.get(key) ?? loadValue(key).finally(() => pendingCalls.delete(key));
    pendingCalls.set(key, call);
    return call;
  };
}
