/** Caches each result other than undefined while the returned function lives. */
export function memoizeByText<Result>(
  computeResult: (text: string) => Result,
): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    let result = results.get(text);
    if (result === undefined) {
      result = computeResult(text);
      results.set(text, result);
    }
    return result;
  };
}
