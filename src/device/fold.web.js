// The hinge is the gap between the viewport's two segments.
export const getFold = async () => {
  const [first, second] = window.viewport?.segments ?? [];
  if (!second) {
    return null;
  }
  const gap =
    second.left > first.left
      ? {
          orientation: 'vertical',
          x: first.right,
          width: second.left - first.right,
        }
      : {
          orientation: 'horizontal',
          y: first.bottom,
          height: second.top - first.bottom,
        };
  const { x, y, width, height } = first;
  return { separating: true, x, y, width, height, ...gap };
};

export const onFold = listener => {
  const watching = new AbortController();
  const report = () => getFold().then(listener);
  const { signal } = watching;
  window.addEventListener('resize', report, { signal });
  for (const axis of ['horizontal', 'vertical']) {
    matchMedia(`(${axis}-viewport-segments: 2)`).addEventListener(
      'change',
      report,
      { signal },
    );
  }
  return () => watching.abort();
};
