import { createScroller } from '../../src/components/reader/text/chapterScroller.js';

const ROW_HEIGHT = 100;
const ROWS = Array.from({ length: 60 }, (_, at) => ({
  start: at * 50,
  end: (at + 1) * 50,
}));

const openAt = row => {
  const scroller = createScroller(ROWS[row].start);
  const scrollTo = jest.fn();
  const view = { scrollTo };
  scroller.viewRef(view);
  let removers;

  const draw = (first, end) => {
    removers = ROWS.slice(first, end).map((each, at) =>
      scroller.rowRef(each)({
        offsetTop: at * ROW_HEIGHT,
        offsetHeight: ROW_HEIGHT,
      }),
    );
    view.scrollHeight = (end - first) * ROW_HEIGHT;
    scroller.onRows(ROWS);
  };
  const takeDown = () => {
    removers.forEach(remove => remove());
    view.scrollHeight = 0;
  };
  const reportSize = () => scroller.onContentSizeChange(390, view.scrollHeight);
  const scroll = (y, height = view.scrollHeight) =>
    scroller.onScroll({
      contentOffset: { y },
      contentSize: { height },
      layoutMeasurement: { height: 800 },
    });

  draw(row, row + 20);
  reportSize();
  return { draw, takeDown, reportSize, scroll, scrollTo };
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

  // A phone may still report a scroll from before the rows came.
  expect(scroll(210, 20 * ROW_HEIGHT)).toBe(0);
  reportSize();
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 1200, animated: false });
});

test('rows that arrive above do not pull a scrolling reader back', () => {
  const { draw, reportSize, scroll, scrollTo } = openAt(30);
  scroll(200);
  draw(20, 50);

  expect(scroll(1230)).toBe(30);
  reportSize();
  expect(scrollTo).toHaveBeenCalledTimes(1);
});

test('a pull past the first row drawn does not lead to the top of the chapter', () => {
  const { draw, scroll, scrollTo } = openAt(30);
  scroll(40);
  scroll(-20);
  draw(0, 50);

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 3000, animated: false });
});

test('the end of a scroll, reported once the text is gone, is no move', () => {
  const { takeDown, scroll } = openAt(0);
  scroll(500);
  takeDown();

  expect(scroll(0)).toBe(0);
});
