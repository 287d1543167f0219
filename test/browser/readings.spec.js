import {
  button,
  checkScreen,
  expect,
  needPacks,
  press,
  shown,
  test,
} from './support/fixtures.js';

const withHabits = (...kinds) => ({
  time: '2027-01-01T07:00',
  fill: account => account.habits.choose(kinds.map(kind => ({ kind }))),
});

test('each daily reading is read and logged with only the core library', async ({
  openApp,
}) => {
  const page = await openApp(
    withHabits('verse', 'vocab', 'attribute', 'evening'),
  );

  await press(page, /^Daily verse/);
  await expect(
    shown(page, 'God created the heavens and the earth'),
  ).toBeVisible();
  await checkScreen(page, 'daily-verse');
  await press(page, 'Read in context');
  await expect(shown(page, /Let there be light/)).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Mark as read');

  await press(page, /^Daily vocabulary/);
  await page.getByRole('radio', { name: /^Boasting/ }).click();
  await expect(shown(page, 'That’s right.')).toBeVisible();
  await press(page, 'Choose a date');
  await checkScreen(page, 'date-sheet');
  await press(page, 'Saturday, January 2');
  await expect(shown(page, /^Hebrew$/)).toBeVisible();
  await checkScreen(page, 'vocabulary');
  await press(page, 'Mark as read');

  await press(page, /^Attribute of God/);
  await expect(shown(page, /^A prayer$/)).toBeVisible();
  await checkScreen(page, 'attribute');
  await press(page, 'Mark as read');

  await press(page, /^Evening devotional/);
  await expect(shown(page, 'A psalm for the evening')).toBeVisible();
  await checkScreen(page, 'devotional-psalm');
  await press(page, 'Listen');
  await press(page, 'Full text');
  await expect(page.getByRole('dialog')).toContainText('Answer me when I call');
  await press(page.getByRole('dialog'), 'Close');
  await press(page, 'Close');
  await press(page, 'Mark as read');
  await expect(shown(page, 'All done')).toBeVisible();
});

test('midnight leaves an open reading alone, and moves those drawn ahead on', async ({
  openApp,
}) => {
  const page = await openApp({
    ...withHabits('verse', 'evening'),
    time: '2027-01-01T23:50',
  });
  await expect(page.getByLabel('Choose a date')).toHaveCount(2);
  await press(page, /^Evening devotional/);
  await expect(shown(page, 'A psalm for the evening')).toBeVisible();

  await page.clock.fastForward('11:00');
  await expect(page.getByText('Saturday, January 2').first()).toBeAttached();
  await expect(shown(page, 'Friday, January 1')).toBeVisible();

  await press(page, 'Back');
  await press(page, /^Daily verse/);
  await button(page, 'Read in context').waitFor();
  await expect(shown(page, 'Saturday, January 2')).toBeVisible();
});

test('the menu that a long touch opens stays when the finger lifts', async ({
  openApp,
}) => {
  const page = await openApp({ ...withHabits('verse'), hasTouch: true });
  await press(page, /^Daily verse/);
  const { x, y } = await button(page, /God created the heavens/).boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });

  await touch('touchStart', { x: x + 20, y: y + 20 });
  await page.getByRole('dialog').waitFor();
  await touch('touchEnd');
  await press(page.getByRole('dialog'), 'Compare');
  await expect(page).toHaveURL(/compare/);
});

test.describe('with Morning and Evening', () => {
  needPacks('morning-evening');

  test('the morning and the evening each log their own habit', async ({
    openApp,
  }) => {
    const page = await openApp(withHabits('morning', 'evening'));

    await press(page, /^Morning devotional/);
    await expect(shown(page, 'this may be your case or mine')).toBeVisible();
    await checkScreen(page, 'devotional');
    await press(page, 'Show original');
    await expect(shown(page, 'this may be thy case or mine')).toBeVisible();

    await page.mouse.move(330, 600);
    await page.mouse.down();
    await page.mouse.move(60, 600, { steps: 8 });
    await page.mouse.up();
    await expect(
      page.getByRole('tab', { name: 'Evening', selected: true }),
    ).toBeVisible();
    await press(page, 'Mark as read');

    await expect(
      page.getByRole('checkbox', { name: 'Evening devotional done' }),
    ).toBeChecked();
    await expect(shown(page, '1 left today')).toBeVisible();
  });
});
