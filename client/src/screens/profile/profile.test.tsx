import { BLOCKED_WORD } from '@nearlight/server/test/fixedModeration';
import { callFunction } from '@nearlight/server/test/context';
import { createOnboardingUser, createUser, getProfile, getUser } from '@nearlight/server/test/users';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp } from '../../../test/renderApp';
import { pressButton, typeText } from '../../../test/steps';
import { updateSetupDraft, useProfileSetupStore } from '../../stores/profile/profileSetupStore';

const MODERATION_MESSAGE = "This content can't be posted";

function pickOptions(...names) {
  for (const name of names) fireEvent.press(screen.getByLabelText(name));
}

async function submitBirthDate(day, month, year) {
  await typeText('Day', day);
  await typeText('Month', month);
  await typeText('Year', year);
  await pressButton('Continue');
  await pressButton('Yes, that’s right');
}

async function renderSetup(step = 'name', options = {}) {
  const user = await createOnboardingUser({ birthDate: '1996-05-17' });
  const app = await renderApp({ user, ...options });
  act(() => useProfileSetupStore.setState({ step }));
  return { ...app, user };
}

async function renderEditor(profile = {}) {
  const user = await createUser({ profile });
  const app = await renderApp({ user });
  app.navigate('EditProfile');
  return { ...app, user };
}

describe('age gate', () => {
  it('disables Continue, with the reason, until the date is plausible', async () => {
    await renderApp({ user: await createOnboardingUser() });

    for (const [parts, reason] of [
      [['', '', ''], /Enter the day, month and year/],
      [['31', '2', '1996'], /doesn’t exist/],
      [['1', '1', '2999'], /in the future/],
    ]) {
      for (const [index, label] of ['Day', 'Month', 'Year'].entries()) await typeText(label, parts[index]);
      expect(screen.getByText(reason)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
    }
  });

  it("blocks an adult's date when the store reports a minor", async () => {
    await renderApp({
      user: await createOnboardingUser(),
      prepare: ({ fakes }) => fakes.ageSignal.setState({ response: 'minor' }),
    });

    await submitBirthDate('17', '5', '1996');

    expect(await screen.findByText(/Your app store.*under 18/)).toBeOnTheScreen();
  });

  it('shows a failure that follows the closing of the confirmation', async () => {
    const { network, goOffline } = await renderApp({ user: await createOnboardingUser() });
    network.holdRequests('submitBirthDate');
    await submitBirthDate('17', '5', '1996');
    await pressButton('Close');

    await goOffline();

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });

  it("accepts an adult's date typed in Arabic-Indic digits", async () => {
    const user = await createOnboardingUser();
    await renderApp({ user });

    await submitBirthDate('١٧', '٥', '١٩٩٦');

    await screen.findByText('What should people call you?');
    expect(await getUser(user.id)).toMatchObject({ birthDate: '1996-05-17' });
  });
});

describe('setup', () => {
  it('stores every answer and activates the account', async () => {
    const { user } = await renderSetup();

    await typeText('Name', ' José ');
    await pressButton('Continue');
    await typeText('About you', 'Cold lakes.');
    await pressButton('Continue');
    await screen.findByText('Outdoors');
    pickOptions('Hiking', 'Books', 'Coffee');
    await pressButton(/Continue/);
    pickOptions('Dating');
    await pressButton(/Continue/);
    pickOptions('Man', 'Women', 'Non-binary people');
    await pressButton('Continue');
    await typeText('Search languages', 'ESPANOL');
    pickOptions('Spanish');
    await pressButton(/Continue/);
    await pressButton('Continue');
    fireEvent.press(await screen.findByLabelText('I accept the terms of use'));
    await pressButton('Join Nearlight');

    await screen.findByRole('tab', { name: 'Pulse' });
    expect(await getProfile(user.id)).toMatchObject({
      displayName: 'José',
      bio: 'Cold lakes.',
      interests: ['hiking', 'books', 'coffee'],
      intentions: ['dating'],
      gender: 'man',
      datingGenders: ['woman', 'nonBinary'],
      wasAskedDatingQuestions: true,
      languages: ['es'],
    });
  });

  it('acceptance 9: a name with a blocked word is rejected in setup', async () => {
    await renderSetup();

    await typeText('Name', `Sam ${BLOCKED_WORD}`);
    await pressButton('Continue');

    expect(await screen.findByText(MODERATION_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(`Sam ${BLOCKED_WORD}`);
  });

  it('rejects a name of spaces and zero-width characters as empty', async () => {
    await renderSetup();

    await typeText('Name', ' \u200B\u200B ');
    await pressButton('Continue');

    expect(await screen.findByText(/^Enter a name/)).toBeOnTheScreen();
  });

  it('appends a tapped starter to the bio', async () => {
    await renderSetup('bio');
    await typeText('About you', 'Cold lakes.');

    await pressButton(/My ideal Sunday/);

    expect(screen.getByLabelText('About you').props.value).toBe('Cold lakes.\nMy ideal Sunday is ');
  });

  it('omits a starter that was not continued', async () => {
    await renderSetup('bio');
    await pressButton(/My ideal Sunday/);

    await pressButton('Skip');

    await screen.findByText('Outdoors');
    expect(useProfileSetupStore.getState().draft.bio).toBe('');
  });

  it('offers one button before the system prompt for location', async () => {
    await renderSetup('location');

    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual(['Back', 'Continue']);
  });

  it('resumes at the same step with its answers after a restart', async () => {
    const { restart } = await renderSetup('interests');
    pickOptions('Hiking');

    await restart();

    expect(await screen.findByLabelText('Hiking')).toBeChecked();
  });

  it('deletes the draft, which holds the dating answers, once the account is active', async () => {
    await renderSetup('review');
    const traits = { interests: ['hiking', 'books', 'coffee'], intentions: ['dating'], languages: ['en'] };
    act(() => updateSetupDraft({ ...traits, displayName: 'Sam', datingGenders: ['man'] }));

    fireEvent.press(screen.getByLabelText('I accept the terms of use'));
    await pressButton('Join Nearlight');

    await screen.findByRole('tab', { name: 'Pulse' });
    expect(useProfileSetupStore.getState()).toEqual(useProfileSetupStore.getInitialState());
  });

  it('names the limit at the eleventh interest', async () => {
    await renderSetup('interests');

    pickOptions(...'Hiking Cycling Running Gardening Swimming Camping Climbing Books Film Art Wine'.split(' '));

    expect(screen.getByText(/You can pick up to 10/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Wine')).not.toBeChecked();
  });

  it('offers Settings when location access is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderSetup('location', {
      prepare: ({ fakes }) => fakes.locationSource.setState({ permission: 'requestable', promptResult: 'denied' }),
    });

    await pressButton('Continue');
    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('continues on return when location access was granted in Settings', async () => {
    const app = await renderSetup('location', {
      prepare: ({ fakes }) => fakes.locationSource.setState({ permission: 'requestable', promptResult: 'denied' }),
    });
    await pressButton('Continue');
    await screen.findByRole('button', { name: 'Open Settings' });

    await app.moveToBackground();
    app.fakes.locationSource.setState({ permission: 'granted' });
    await app.moveToForeground();

    expect(await screen.findByText('This is you')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('shows the saved name on the Profile tab', async () => {
    const { navigate } = await renderApp({ user: await createUser() });
    navigate('Tabs', { screen: 'Profile' });
    await pressButton('Edit profile');

    await typeText('Name', '美玲');
    await pressButton('Save');

    expect(await screen.findByText(/^美玲, \d+$/)).toBeOnTheScreen();
  });

  it('acceptance 9: saving a name with a blocked word is rejected with the moderation message', async () => {
    const { user } = await renderEditor();

    await typeText('Name', BLOCKED_WORD);
    await pressButton('Save');

    expect(await screen.findByText(MODERATION_MESSAGE)).toBeOnTheScreen();
    expect(await getProfile(user.id)).toMatchObject({ displayName: 'Sam' });
  });

  it('names the rejected field beside Save', async () => {
    await renderEditor();

    await typeText('About you', BLOCKED_WORD);
    await pressButton('Save');

    expect(await screen.findByText(/^Not saved.*About you/)).toBeOnTheScreen();
  });

  it('keeps a field that another device changed meanwhile', async () => {
    const { user } = await renderEditor();
    await typeText('About you', 'New words.');
    await callFunction('saveProfile', user, { displayName: 'Samira' });

    await pressButton('Save');

    await screen.findByText('Profile saved');
    expect(await getProfile(user.id)).toMatchObject({ displayName: 'Samira', bio: 'New words.' });
  });

  it('saves a changed Dating answer', async () => {
    const { user } = await renderEditor({ intentions: ['dating'], datingGenders: ['man'] });

    fireEvent.press(await screen.findByLabelText('Everyone'));
    await pressButton('Save');

    await screen.findByText('Profile saved');
    expect(await getProfile(user.id)).toMatchObject({ datingGenders: [] });
  });

  it('keeps the draft when the save fails', async () => {
    const { network } = await renderEditor();
    network.failRequests('saveProfile');

    await typeText('About you', 'New words.');
    await pressButton('Save');

    expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('About you')).toHaveDisplayValue('New words.');
  });

  it('keeps text that is typed while a save is pending, for another save', async () => {
    const { network, user } = await renderEditor();
    const releaseRequests = network.holdRequests('saveProfile');
    await typeText('About you', 'New');
    await pressButton('Save');

    await typeText('About you', 'New words.');
    releaseRequests();
    await pressButton('Save');

    await screen.findByText('Profile saved');
    expect(await getProfile(user.id)).toMatchObject({ bio: 'New words.' });
  });

  it('asks before it discards a draft', async () => {
    await renderEditor();
    await typeText('About you', 'New words.');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a user who chose Dating before its questions existed', () => {
  const PROMPT_TITLE = 'Two questions for Dating';

  async function renderPrompt() {
    const user = await createUser({ profile: { intentions: ['dating'], wasAskedDatingQuestions: false } });
    const app = await renderApp({ user });
    await screen.findByText(PROMPT_TITLE);
    return { ...app, user };
  }

  it('can answer them', async () => {
    const { user } = await renderPrompt();

    pickOptions('Woman', 'Men');
    await pressButton('Save');

    await screen.findAllByText('Profile saved');
    expect(await getProfile(user.id)).toMatchObject({ gender: 'woman', datingGenders: ['man'] });
  });

  it('gets a Pulse that follows the answers', async () => {
    const { network } = await renderPrompt();
    await screen.findByText('Nobody nearby right now');
    const searchCount = network.getRequests('refreshPulse').length;

    pickOptions('Men');
    await pressButton('Save');

    await waitFor(() => expect(network.getRequests('refreshPulse')).toHaveLength(searchCount + 1));
  });

  it('is not asked again after skipping them', async () => {
    const { user, restart } = await renderPrompt();

    await pressButton('Skip');
    await waitFor(async () => expect(await getProfile(user.id)).toMatchObject({ wasAskedDatingQuestions: true }));
    await restart();

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });
});
