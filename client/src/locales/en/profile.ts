import { profileCatalog } from './profileCatalog';

export const profile = {
  ...profileCatalog,
  genders: { woman: 'Woman', man: 'Man', nonBinary: 'Non-binary' },
  intentionDescriptions: {
    friendship: 'People to share life with',
    dating: 'Open to something romantic',
    activityPartner: 'For a run, a gig or a game',
    chat: 'Good talk, no plans needed',
  },
  fields: {
    name: 'Name',
    namePlaceholder: 'First name or nickname',
    bio: 'About you',
    bioPlaceholder: 'A few lines that sound like you',
    interests: 'Interests',
    intentions: 'Looking for',
    languages: 'Languages',
    tooManyInterests: 'You can pick up to {{maximum}}. Remove one first.',
    searchLanguages: 'Search languages',
    noLanguageFound: 'That language isn’t on our list. Try another spelling, or another language you speak.',
  },
  setup: {
    progress: 'Step {{step}} of {{stepCount}}',
    leave: 'Leave setup',
    leaveMessage:
      'You can finish your profile the next time you sign in. Your answers so far are removed from this phone.',
    pickAtLeast: 'Pick at least {{minimum}}',
    pickMore: 'Pick {{count}} more',
    continueWithCount: 'Continue · {{count}} picked',
    name: {
      title: 'What should people call you?',
      subtitle: 'A first name or a nickname is plenty.',
      placeholderName: 'You',
      avatarBody: 'An initial and a colour. No photo, ever.',
    },
    bio: {
      title: 'What’s worth knowing about you?',
      subtitle: 'With no photos, your words do the talking.',
      skip: 'Skip for now',
      ideasTitle: 'Not sure where to start?',
      ideas: {
        sunday: 'Describe your ideal Sunday.',
        topic: 'What could you talk about for an hour?',
        place: 'Which spot in town would you show a visitor?',
      },
    },
    interests: {
      title: 'What do you love spending time on?',
      subtitle: 'Pick {{minimum}} to {{maximum}}. They shape your match score.',
    },
    intentions: {
      title: 'What are you here for?',
      subtitle: 'Pick all that fit. You can change this later.',
    },
    languages: {
      title: 'Which languages do you speak?',
      subtitle: 'Pick each one you’re happy to chat in.',
    },
    location: {
      title: 'See who’s near',
      subtitle: 'Nearlight needs your approximate location.',
      skip: 'Not now',
      denied: 'Pulse, Moments and Split stay locked until you allow it in Settings. Sparks and Chats work without it.',
      facts: {
        device: 'Your exact position stays on your phone',
        band: 'Others see only a rough distance',
        foreground: 'Used only while the app is open',
      },
    },
    review: {
      title: 'This is you',
      subtitle: 'One last thing: how we treat each other here.',
      rules: {
        honesty: 'Be yourself. One account, and your real age.',
        kindness: 'Be kind. Harassment, hate and scams get you removed.',
        safety: 'Speak up. You can block or report anyone, anywhere.',
      },
      readTerms: 'Read the terms',
      readPrivacy: 'Read about privacy',
      accept: 'I accept the terms of use',
      finish: 'Join Nearlight',
    },
  },
  own: {
    emptyBio: 'No bio yet. A line or two gives people something to say hello about.',
    hiddenTitle: 'Your profile is hidden',
    hiddenMessage: 'A moderator found that your name or bio breaks the terms. Edit it to be seen again.',
  },
  edit: {
    title: 'Edit profile',
    change: 'Change',
    changeTrait: 'Change: {{trait}}',
    interestRequirement: 'Pick {{minimum}} to {{maximum}}.',
    atLeastOne: 'Pick at least one.',
    save: 'Save',
    saved: 'Profile saved',
  },
  errors: {
    termsNotAccepted: 'Accept the terms to continue.',
  },
};
