/** Counts React's commits from the next launch on. Resolves to a function that reads the count. */
export async function countCommits(page) {
  await page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commitCount++,
    };
  });
  return () => page.evaluate(() => window.commitCount);
}
