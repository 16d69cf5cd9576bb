import {receiveText} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {buildContact} from '../../../../dev/testing/factories';

/** Delivers `text` to a process without UI, in which the default sender is the contact Ana. */
export async function receiveNotification(text, settings = {}) {
  const app = await createTestApp({contacts: [buildContact('Ana')]});
  await app.services.settings.update(settings);
  await app.relaunch({hasUi: false});
  await receiveText(app, text);
  const [notification] = app.phone.shade.getNotifications();
  return {app, notification};
}
