import { SEED_POSITION } from '../../dev/seed/seedIds';
import { expect, signIn, test } from '../support/fixtures';

test('100 km from the home mosque, the current location is labelled Calculated', async ({
  page,
  context,
}) => {
  await context.setGeolocation({ ...SEED_POSITION, latitude: SEED_POSITION.latitude + 0.9 });

  await signIn(page, 'member', '/prayer-times');

  await expect(page.getByRole('group', { name: 'Current location' })).toContainText(
    /100 km away\s*Calculated/,
  );
});
