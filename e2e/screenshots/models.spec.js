import { getControl, getVisibleText } from '../support/app';
import { explodeFully, openModels, readSettledViewer, selectSubject } from '../support/models';
import { captureState } from '../support/screenshots';
import { test } from '../support/test';

test('models', async ({ page }) => {
  await openModels(page);
  await captureState(page, 'models-saddled');

  await getControl(page, 'radio', 'Panels').click();
  await readSettledViewer(page);
  await captureState(page, 'models-saddled-panels');

  await getControl(page, 'radio', 'Panels').click();
  await selectSubject(page, 'Saddle');
  await captureState(page, 'models-saddle');

  await getControl(page, 'radio', 'Billets').click();
  await getControl(page, 'switch', 'Transparent').click();
  await captureState(page, 'models-saddle-transparent');

  await getControl(page, 'switch', 'Transparent').click();
  await getControl(page, 'radio', 'Knee rolls').click();
  await explodeFully(page);
  await captureState(page, 'models-saddle-exploded');
});

test('models without AR', async ({ page }) => {
  await openModels(page, '?usdz=none');
  await selectSubject(page, 'Horse');
  await getVisibleText(page, /\bAR\b/).scrollIntoViewIfNeeded();
  await captureState(page, 'models-horse-without-ar');
});
