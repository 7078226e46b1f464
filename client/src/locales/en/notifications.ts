export const notifications = {
  title: 'Notifications',
  sections: { new: 'New', earlier: 'Earlier' },
  /** Each follows the actor's name. */
  headlines: {
    sparkReceived: 'sent you a Spark',
    sparkAccepted: 'accepted your Spark',
    message: 'sent you a message',
    momentReply: 'replied to your Moment',
    nearby: 'was nearby',
    isNearby: 'is nearby and also loves {{interests}}',
    wasNearby: 'was nearby and also loves {{interests}}',
  },
  unknownActor: 'Someone',
  viewProfile: 'View profile',
  viewProfileOf: 'View {{name}}’s profile',
  replyUnavailable: 'This reply is no longer available.',
  replyLoadError: 'The reply couldn’t be loaded.',
  system: {
    momentHidden: 'A moderator hid one of your Moments',
    unknown: 'There’s news that this version can’t show. Update Nearlight to see it.',
  },
  empty: {
    title: 'All quiet for now',
    message: 'Sparks, messages and replies to your Moments land here.',
    action: 'Share a Moment',
  },
  nearbyOffer: {
    title: 'Know when your kind of person is near',
    message:
      'Get an alert when someone who shares your interests turns up within 5\u00A0km, at most {{limit}} a day. For this we keep your rough area for 7 days after each visit. Nobody sees it.',
    accept: 'Turn on alerts',
    decline: 'No thanks',
    accepted: 'Nearby alerts are on',
  },
  permission: {
    offerTitle: 'Don’t miss their answer',
    offerMessage:
      'We’ll let you know when someone accepts your Spark, replies or writes. Your lock screen shows a name, never their words or where they are.',
    allow: 'Turn on notifications',
    notNow: 'Not now',
    offTitle: 'Notifications are off',
    offMessage: 'They still show in the app.',
    turnOn: 'Turn on',
    openSettings: 'Open Settings',
  },
  settings: {
    title: 'Notification settings',
    pushGroup: 'Notify me about',
    pushFootnote: 'Your lock screen shows a name, never a message or a distance. You always see these in the app too.',
    nearbyGroup: 'Around you',
    nearbyFootnote:
      'Someone within 5\u00A0km who is here for the same thing and shares two of your interests. At most {{limit}} a day, and once a month per person. For this we keep your rough area for 7 days after each visit. Nobody sees it.',
  },
  kinds: {
    sparkReceived: 'New Sparks',
    sparkAccepted: 'Accepted Sparks',
    message: 'Messages',
    momentReply: 'Moment replies',
    nearby: 'Nearby alerts',
    momentHidden: 'Moderation',
  },
  sparkAction: 'Spark',
  openRejected: {
    signedOut: 'Sign in to see that notification.',
    wrongAccount: 'That notification was for another account.',
  },
};
