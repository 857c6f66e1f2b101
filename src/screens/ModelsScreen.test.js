import { screen } from '@testing-library/react-native';
import { USDZ_CAPABILITIES } from '../../dev/services/usdzCapabilities';
import { renderScreen } from '../../test/renderScreen';
import { setUpTestStore } from '../../test/setUpTestStore';
import { pressButton, pressControl } from '../../test/userActions';
import { AppError } from '../domain/AppError';

const store = setUpTestStore();

function renderModels(usdzViewer) {
  return renderScreen('Models', undefined, {
    ...store,
    usdzViewer: { getCapabilities: async () => USDZ_CAPABILITIES.full, ...usdzViewer },
  });
}

test('says that the model does not judge fit', async () => {
  await renderModels();

  expect(await screen.findByText(/does not judge fit/)).toBeVisible();
});

test('the text alternative of the viewer names the selected part', async () => {
  await renderModels();

  await pressControl('radio', 'Pommel');

  expect(screen.getByLabelText(/Highlighted: Pommel\.$/)).toBeVisible();
});

test('pressing the selected part again clears the selection', async () => {
  await renderModels();
  await pressControl('radio', 'Pommel');

  await pressControl('radio', 'Pommel');

  expect(screen.getByRole('radio', { name: 'Pommel' })).not.toBeChecked();
});

test('the horse alone has no saddle tools', async () => {
  await renderModels();

  await pressControl('tab', 'Horse');

  expect(screen.queryByRole('switch', { name: 'Transparent' })).toBeNull();
});

test('View in AR passes the name of the chosen model', async () => {
  const showIllustrationInAr = jest.fn(async () => {});
  await renderModels({ showIllustrationInAr });
  await pressControl('tab', 'Saddle');

  await pressButton('View in AR');

  expect(showIllustrationInAr).toHaveBeenCalledWith({
    name: 'saddle',
    title: 'General-purpose saddle',
  });
});

test('a failure to open AR is shown', async () => {
  await renderModels({ showIllustrationInAr: () => Promise.reject(new AppError('arFailed')) });

  await pressButton('View in AR');

  expect(await screen.findByText(/AR could not be opened/)).toBeVisible();
});
