import { clickButton } from '../helpers/browser/pageActions';
import { defineScene } from './defineScene';

defineScene('settings', 'garden', (page) => clickButton(page, 'Settings'));

defineScene('settings-end', 'garden', async (page) => {
  await clickButton(page, 'Settings');
  await page.getByRole('button', { name: 'Privacy' }).scrollIntoViewIfNeeded();
});

for (const [name, title] of [
  ['help', 'Composting help'],
  ['privacy', 'Privacy'],
]) {
  defineScene(name, undefined, async (page) => {
    await clickButton(page, 'Settings');
    await clickButton(page, title);
  });
}
