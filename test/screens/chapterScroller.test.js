import { createScroller } from '../../src/components/reader/text/chapterScroller.js';

const ROW_HEIGHT = 100;
const ROWS = Array.from({ length: 60 }, (_, at) => ({
  start: at * 50,
  end: (at + 1) * 50,
}));

const openAt = row => {
  const scroller = createScroller(ROWS[row].start);
  const scrollTo = jest.fn();
  scroller.viewRef({ scrollTo });
  let height;

  const draw = (first, end) => {
    ROWS.slice(first, end).forEach((each, at) =>
      scroller.rowRef(each)({
        offsetTop: at * ROW_HEIGHT,
        offsetHeight: ROW_HEIGHT,
      }),
    );
    height = (end - first) * ROW_HEIGHT;
    scroller.onRows(ROWS);
  };
  const reportSize = () => scroller.onContentSizeChange(390, height);
  const scroll = y =>
    scroller.onScroll({
      contentOffset: { y },
      contentSize: { height },
      layoutMeasurement: { height: 800 },
    });

  draw(row, row + 20);
  reportSize();
  return { draw, reportSize, scroll, scrollTo };
};

test('rows that arrive below do not pull a scrolling reader back', () => {
  const { draw, reportSize, scroll, scrollTo } = openAt(0);
  scroll(200);
  draw(0, 40);

  expect(scroll(500)).toBe(300);
  reportSize();
  expect(scrollTo).not.toHaveBeenCalled();
});

test('rows that arrive above leave the same text in view', () => {
  const { draw, reportSize, scroll, scrollTo } = openAt(30);
  scroll(200);
  draw(20, 50);

  expect(scroll(210)).toBe(0);
  reportSize();
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 1200, animated: false });
});
