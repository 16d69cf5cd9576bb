import {screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import {
  ADDRESSES,
  BODIES,
  buildContact,
  buildRow,
} from '../../../../dev/testing/factories';
import {performAction} from '../../../../dev/testing/renderApp';
import {
  openConversation,
  pressControl,
  pressMenuItem,
} from './openConversation';

const rows = [buildRow()];

it('opens the dialer', async () => {
  const app = await openConversation({rows});
  await pressControl('Call');
  expect(app.phone.links.getOpenedUrls()).toEqual([`tel:${ADDRESSES.friend}`]);
});

it('offers no call to a sender ID', async () => {
  await openConversation(
    {rows: [buildRow({address: ADDRESSES.bank})]},
    ADDRESSES.bank,
  );
  expect(screen.queryByRole('button', {name: 'Call'})).toBeNull();
});

it('opens a saved contact', async () => {
  const contact = buildContact('Inés');
  const app = await openConversation({rows, contacts: [contact]});
  await pressMenuItem('View contact');
  expect(app.phone.contacts.getOpenedScreens()).toEqual([
    {type: 'contact', contactId: contact.contactId},
  ]);
});

it('adds an unsaved number to the contacts', async () => {
  const app = await openConversation({rows});
  await pressMenuItem('Add to contacts');
  expect(app.phone.contacts.getOpenedScreens()).toEqual([
    {type: 'newContact', phoneNumber: ADDRESSES.friend},
  ]);
});

describe('after contacts change', () => {
  const photoUri = 'content://contacts/7/photo';

  async function saveContact() {
    const app = await openConversation({rows});
    await performAction(async () => {
      app.phone.contacts.setContacts([{...buildContact('Inés'), photoUri}]);
      await app.waitUntilIdle();
    });
    return screen.findByRole('heading', {name: 'Inés'});
  }

  it('shows the name', async () => {
    expect(await saveContact()).toBeOnTheScreen();
  });

  it('shows the photo', async () => {
    await saveContact();
    const sources = screen
      .UNSAFE_getAllByType(Image)
      .map(image => image.props.source);
    expect(sources).toContainEqual({uri: photoUri});
  });
});

describe('Trust sender', () => {
  async function trustSender(body) {
    await openConversation({rows: [buildRow({body})]});
    await pressMenuItem('Trust sender');
    await screen.findByText(/^Trusted ·/);
  }

  it('shows a review text as safe', async () => {
    await trustSender(BODIES.review);
    expect(
      await screen.findByRole('button', {name: /^Safe, .*Show details$/}),
    ).toBeOnTheScreen();
  });

  it('keeps the warning on a suspicious text', async () => {
    await trustSender(BODIES.suspicious);
    expect(screen.getByText('This looks like a scam')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await trustSender(BODIES.review);
    await pressMenuItem('Stop trusting');
    expect(
      await screen.findByRole('button', {name: /^Review, .*Show details$/}),
    ).toBeOnTheScreen();
  });
});
