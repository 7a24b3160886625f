import { test } from '../browser/support/fixtures';
import { button, openMenu } from '../browser/support/orders';
import { addDishes } from '../support/menus';
import { addGuest } from '../support/people';
import { addVenue } from '../support/venues';

const NAMES = ['Борщ', 'Пицца', 'Салат с печёной свёклой и козьим сыром', 'Торт', 'Ролл'];
const DISHES = Array.from({ length: 1000 }, (_, index) => ({
  category: `Раздел ${Math.floor(index / 25) + 1}`,
  name: `${NAMES[index % NAMES.length]} ${index + 1}`,
  price: 30_000 + index * 100,
  weight: '250 г',
  description: index % 3 ? 'На говяжьем бульоне, со сметаной и пампушкой' : '',
}));

const FRAMES = 600;

/** Runs in the page: scrolls 25 points a frame, and gives each frame's milliseconds, sorted. */
async function scrollAround(row: Element, frames: number): Promise<number[]> {
  let list = row;
  while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement as Element;
  const times: number[] = [];
  let last = await new Promise(requestAnimationFrame);
  while (times.length < frames) {
    list.scrollTop += 25;
    const now = await new Promise(requestAnimationFrame);
    times.push(Math.round(now - last));
    last = now;
  }
  return times.sort((first, second) => first - second);
}

test('scrolling a menu of 1,000 dishes', async ({ world, browser, appUrl }) => {
  await addDishes(world, await addVenue(world), DISHES);
  const { token } = await addGuest(world);
  // Not `openPhone`: the clock that it sets replaces the browser's own frames with a timer.
  const phone = await browser.newPage({ viewport: { width: 390, height: 844 }, locale: 'ru-RU' });
  await phone.addInitScript((value) => localStorage.setItem('guest:token', value), token);
  await phone.goto(`${appUrl}/?phone=guest&api=${world.url}`);
  await openMenu(phone);

  const devtools = await phone.context().newCDPSession(phone);
  await devtools.send('Performance.enable', { timeDomain: 'threadTicks' });
  async function cpuMs(): Promise<number> {
    const { metrics } = await devtools.send('Performance.getMetrics');
    return 1000 * Number(metrics.find(({ name }) => name === 'TaskDuration')?.value);
  }

  const figures = [];
  for (const slowdown of [1, 4]) {
    await devtools.send('Emulation.setCPUThrottlingRate', { rate: slowdown });
    const before = await cpuMs();
    const times = await button(phone, /^Добавить/)
      .first()
      .evaluate(scrollAround, FRAMES);
    figures.push({
      slowdown,
      cpuMsPerFrame: Number((((await cpuMs()) - before) / FRAMES).toFixed(1)),
      medianFrameMs: times[FRAMES * 0.5],
      p95FrameMs: times[FRAMES * 0.95],
    });
  }
  console.table(figures);
  await phone.close();
});
