import {createTestApp} from '../../../../dev/testing/createTestApp';

test.each([
  'https://example.com/',
  'tel:+12025550101',
  'mailto:ana@example.com',
])('opens %s', async url => {
  const {services, phone} = await createTestApp();

  await services.messages.openUrl(url);

  expect(phone.links.getOpenedUrls()).toEqual([url]);
});

test.each(['intent://example.com', 'file:///notes.txt', 'content://sms'])(
  'refuses %s',
  async url => {
    const {services, phone} = await createTestApp();

    await expect(services.messages.openUrl(url)).rejects.toThrow(
      'url must use',
    );

    expect(phone.links.getOpenedUrls()).toEqual([]);
  },
);
