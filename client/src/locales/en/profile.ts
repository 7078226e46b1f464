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
    displayName: 'Name',
    nameRequired: 'Enter a name. A first name or nickname is enough.',
    namePlaceholder: 'First name or nickname',
    bio: 'About you',
    bioPlaceholder: 'A few lines that sound like you',
    interests: 'Interests',
    intentions: 'Here for',
    languages: 'Languages',
    gender: 'Your gender',
    datingGenders: 'Who you’d date',
    tooManyInterests: 'You can pick up to {{maximum}}. Remove one first.',
    searchLanguages: 'Search languages',
    noLanguageFound: 'That language isn’t on our list. Try another spelling, or another language you speak.',
  },
  dating: {
    promptSubtitle: 'Both are optional. You can change them in Edit profile.',
    noGender: 'Rather not say',
    genderNote: 'Shown on your profile.',
    noGenderNote:
      'Your answer is shown on your profile. Without one, you match for Dating only with people open to every gender.',
    groups: { woman: 'Women', man: 'Men', nonBinary: 'Non-binary people' },
    everyone: 'Everyone',
    datingGendersNote: 'Never shown. We use it only so that Dating matches fit both ways.',
  },
  setup: {
    skip: 'Skip',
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
      startersTitle: 'Stuck? Tap one and finish it',
      starters: {
        sunday: 'My ideal Sunday is',
        topic: 'I could talk for hours about',
        place: 'The spot I’d show a visitor is',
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
    dating: {
      title: 'Two questions for Dating',
      subtitle: 'Both are optional, and erased if you switch Dating off.',
    },
    languages: {
      title: 'Which languages do you speak?',
      subtitle: 'Pick each one you’re happy to chat in.',
    },
    location: {
      title: 'See who’s near',
      subtitle: 'Nearlight needs your approximate location.',
      skip: 'Continue without location',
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
        safety: 'Speak up. You can block or report anyone, at any time.',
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
    hiddenMessage:
      'A moderator found that your name or bio breaks the terms. Rewrite it, and a moderator will look again.',
    rewritePendingMessage: 'Your new text is waiting for a moderator. You’re visible again once it’s approved.',
  },
  edit: {
    title: 'Edit profile',
    change: 'Change',
    changeTrait: 'Change: {{trait}}',
    interestRequirement: 'Pick {{minimum}} to {{maximum}}.',
    atLeastOne: 'Pick at least one.',
    save: 'Save',
    rejected: 'Not saved. Please check “{{field}}”.',
    saved: 'Profile saved',
  },
  errors: {
    termsNotAccepted: 'Accept the terms to continue.',
  },
};
