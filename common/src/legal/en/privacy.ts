import type { LegalDocument, Operator } from '../legalDocument';

export function createPrivacyPolicy({ operatorName, supportEmail }: Operator): LegalDocument {
  return {
    title: 'Privacy',
    summary: 'Your exact location never leaves your phone. We show no ads, track nothing across apps and sell no data.',
    sections: [
      {
        heading: 'Who is responsible',
        paragraphs: [`${operatorName} is responsible for your data on Nearlight. You can reach us at ${supportEmail}.`],
      },
      {
        heading: 'Your location',
        paragraphs: [
          'Your phone turns its position into a map square about 2.4 km wide, and sends only that square, only while the app is open. We keep your latest square for 2 hours, or for 7 days if nearby alerts are on, and the square of each Moment you post.',
          'Others see a distance band such as “under 5 km”. Someone who fakes their own position could work out your square, but nothing finer. Two hours after you last used the app, you no longer appear nearby.',
        ],
      },
      {
        heading: 'What we store',
        bullets: [
          'Your account: birth date, time zone, settings, the public keys of your passkeys, and a push token if you allow notifications. If your app store tells us your age range, we keep it only when it is under 18.',
          'A keyed hash of your e-mail address, which is a fingerprint that recognises you at sign-in, and one of its mailbox, which is the same for variants such as name+tag@. The address itself is used to send your code and is not stored.',
          'Your profile, Moments, replies, Sparks, Split picks, chats, likes, plans to meet, images, voice messages, notifications, blocks and reports.',
          'If you choose Dating: your gender and whom you would date, if you tell us. We use them only to decide who sees Dating on your profile, and whose you see. Both are erased when you switch Dating off.',
          'Your purchases, as the store reports them. We never see payment details. A subscription that you restore to a new account keeps the store’s reference to the old one.',
          'Counters against abuse, tied to your account or to a keyed hash of your e-mail or IP address, for a week at most.',
        ],
      },
      {
        heading: 'What others see',
        paragraphs: [
          'Members see your name, age, bio, interests, intentions, gender if you give it, languages, profile colour, verified badge, and whether you are online. They never see your birth date, e-mail address, Split picks or whom you would date. Moderators do not see whom you would date either. Match scores are worked out on the phone and never stored.',
          'Content is checked automatically. Moderators see what was flagged or reported, including the last 20 messages of a chat when a member is reported from it. Chats are encrypted in transit and in storage, but not end to end.',
        ],
      },
      {
        heading: 'How long we keep it',
        bullets: [
          'Sign-in codes work for 10 minutes. The order of a Pulse search is kept for 15 minutes.',
          'Verification images and face scans are checked once and deleted within 10 minutes. Only the result is kept.',
          'Moments and their replies are deleted after 7 days.',
          'Chat images expire 24 hours after they are first viewed, or after 30 days if never viewed. Images sent by a Pro member stay with the chat.',
          'The messages of an ended chat are kept for 28 days, hidden from both members, so that the chat can still be reported.',
          'Notifications are deleted after 30 days.',
          'When you choose “Not for me” or decline a Spark, we store for 30 days that you don’t want to see that member.',
          'An unmatch lapses after 30 days. A block lasts until you lift it or delete your account. If a new account inherits a block, we keep the link between the two for that long.',
          'The copy of content in a report is deleted 30 days after the report is resolved, and within 30 days of its author deleting their account.',
          'We keep the date and reason of a report that you file until you delete your account, and your copy of its note for 28 days. Moderators are not told who filed it.',
          'In a child-safety case, a moderator can put the evidence on hold. It is then kept until the hold is lifted, even if the reported member or the reporter deletes their account.',
        ],
      },
      {
        heading: 'When you delete your account',
        paragraphs: [
          'From then on nobody can find or contact you, and your data is erased within 30 days, except evidence under a child-safety hold. Until then we hold only your ended chats, content and records in moderation, the record that the account is being deleted, and what a new account with your address would inherit: other members’ blocks and unmatches, your waits before another Spark, and the day’s used Sparks. If someone has blocked you, their list keeps an entry with a random number and without your name, so that it does not show that you left. Erased data can remain in our database’s recovery copies for up to 7 days.',
          'The keyed hash of your e-mail address outlives the account, so that deleting it is no escape from a report or a ban. We keep it:',
        ],
        bullets: [
          'for 28 days, or',
          'for as long as a suspension stands, together with its reason, or',
          'if you are under 18, until you turn 18, together with that date.',
        ],
      },
      {
        heading: 'Who processes it, and why',
        paragraphs: [
          'Google (Firebase) hosts our servers, and a mail provider delivers your codes. Apple and Google handle purchases and notifications. A notification never contains a location, a score or the text of a message.',
          'We process your data to provide the service that you signed up for, and in our legitimate interest in keeping members safe. Location, notifications, verification and the Dating answers need your consent, which you can withdraw at any time.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          `In the app you can edit your profile, download your data and delete your account. You may also object to processing, ask us to restrict or correct it, and complain to a data protection authority. Write to ${supportEmail}.`,
        ],
      },
    ],
  };
}
