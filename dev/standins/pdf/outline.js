async function pageOf(pdf, dest) {
  const [target] = typeof dest === 'string' ? await pdf.getDestination(dest) : dest;
  return (typeof target === 'number' ? target : await pdf.getPageIndex(target)) + 1;
}

const flatten = (items, depth = 0) =>
  items.flatMap((item) => [{ ...item, depth }, ...flatten(item.items, depth + 1)]);

/** The entries of a PDF's outline that lead to one of its pages. */
export async function outlineOf(pdf) {
  const entries = flatten((await pdf.getOutline()) ?? []).map(async ({ title, dest, depth }) => ({
    title,
    depth,
    page: await pageOf(pdf, dest).catch(() => null),
  }));
  return (await Promise.all(entries)).filter(({ page }) => page);
}
