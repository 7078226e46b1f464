export const account = {
  contactSupport: 'Contact support',
  noMailApp: 'Write to us at {{supportEmail}}',
  ageGate: {
    title: 'When were you born?',
    subtitle: 'Nearlight is for adults, so we ask once.',
    day: 'Day',
    month: 'Month',
    year: 'Year',
    dayPlaceholder: 'DD',
    monthPlaceholder: 'MM',
    yearPlaceholder: 'YYYY',
    incomplete: 'Enter the day, month and year to continue.',
    note: 'Others see your age, never your birth date.',
    confirmTitle: 'You’re {{age}}. Is that right?',
    confirmMessage: 'You were born on {{date}}. You can’t change this later.',
    confirm: 'Yes, that’s right',
    change: 'Change date',
  },
  notEligible: {
    title: 'Nearlight is for adults',
    message:
      'You need to be 18 or over, so we can’t open an account for you yet. You’re welcome to sign in again once you are.',
  },
  suspended: {
    title: 'Your account is suspended',
    message:
      'Nobody can see or reach you. If you think we got this wrong, write to {{supportEmail}} and we’ll look again.',
    reason: 'Reason',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your profile and chats stay in your account. Anything still waiting to send is removed from this phone.',
  },
  settings: {
    title: 'Settings',
    version: 'Nearlight {{version}}',
    sections: {
      visibility: 'How others see you',
      preferences: 'App',
      safety: 'Safety',
      legal: 'Legal',
      account: 'Account',
    },
  },
  language: {
    title: 'Language',
    device: 'Same as phone',
    en: 'English',
    de: 'Deutsch',
  },
  help: {
    title: 'Help and safety',
    emergencyTitle: 'In danger right now?',
    emergencyMessage: 'Call your local emergency number first. Reports to us are not an emergency service.',
    heading: 'We’re on your side',
    body: 'Block or report anyone, wherever you see them. They are never told.',
  },
  export: {
    title: 'Download my data',
    subtitle: 'Profile, messages and activity',
    preparing: 'Preparing your file…',
  },
  deletion: {
    title: 'Delete account',
    heading: 'This can’t be undone',
    consequences: {
      hidden: 'You disappear for everyone at once, and your chats end.',
      erased: 'Your profile, Moments, messages and media are erased within 30 days.',
      balance: 'Unused Sparks and Ultra Sparks are lost.',
      retained:
        'A fingerprint of your e-mail address stays for 28 days, or for as long as a suspension or age block stands.',
    },
    readPrivacy: 'What we keep, and why',
    subscriptionTitle: 'This doesn’t cancel a subscription',
    subscriptionMessage: 'If you have Plus or Pro, cancel it in your App Store or Google Play settings first.',
    confirmLabel: 'Type {{word}} to confirm',
    action: 'Delete my account',
    done: 'Your account has been deleted',
  },
  errors: {
    birthDateInvalid: 'That date doesn’t exist. Check the day and month.',
    birthDateInFuture: 'That date is in the future.',
    birthDateTooEarly: 'That’s too long ago. Check the year.',
    birthDateAlreadySet: 'Your birth date is confirmed and can’t be changed.',
    birthDateRequired: 'Confirm your birth date first.',
  },
};
