import { startPreview } from '../../dev/preview/server';
import { expect, test } from './support/fixtures';

const APP_URL = 'http://bundler.test';

test('the preview loads the app after the bundler refuses its first connection', async ({
  world,
  page,
}) => {
  await page.route(`${APP_URL}/**`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>App</h1>' }),
  );
  await page.route(`${APP_URL}/**`, (route) => route.abort('connectionrefused'), { times: 1 });
  const preview = await startPreview({ ...world, appUrl: APP_URL });

  try {
    await page.goto(preview.url);

    await expect(page.frameLocator('iframe').first().getByRole('heading')).toHaveText('App');
  } finally {
    await preview.stop();
  }
});
