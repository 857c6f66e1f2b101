async function readFigureMm(page, label) {
  const figure = page.getByLabel(new RegExp(`^${label}: `)).filter({ visible: true });
  return Number((await figure.getAttribute('aria-label')).match(/([\d.]+) mm$/)[1]);
}

/** Reads the figures of the open Compare screen. */
export async function readGaps(page) {
  return {
    peakGapMm: await readFigureMm(page, 'Peak gap'),
    meanGapMm: await readFigureMm(page, 'Mean gap'),
  };
}
