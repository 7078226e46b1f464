import type { LegalDocument, Operator } from '../legalDocument';

export function createTerms({ operatorName, supportEmail }: Operator): LegalDocument {
  return {
    title: 'Terms of use',
    summary: 'Be 18 or over, be yourself and be kind. We remove content and accounts that harm others.',
    sections: [
      {
        heading: 'Who can join',
        paragraphs: [
          `Nearlight is run by ${operatorName}. These terms are the agreement between you and us.`,
          'You must be at least 18 and give your true birth date. You may have one account, for yourself only.',
        ],
      },
      {
        heading: 'What is not allowed',
        paragraphs: ['We do not tolerate objectionable content or abusive behaviour. You must not post or send:'],
        bullets: [
          'Threats, harassment, hate, or encouragement of self-harm.',
          'Anything that sexualises or endangers a child.',
          'Sexual content that the other person has not asked for, or offers of paid sex.',
          'Scams, requests for money, advertising or spam.',
          'Another person’s identity, images or private details.',
          'Anything illegal. Nor may you collect members’ data or try to work out where someone is.',
        ],
      },
      {
        heading: 'Your content',
        paragraphs: [
          'What you write stays yours. You allow us to store it, check it and show it to the members it is meant for, for as long as it is on Nearlight.',
        ],
      },
      {
        heading: 'Moderation',
        paragraphs: [
          'Names, bios, Moments, messages and images are checked automatically. Content can be refused, or passed to a moderator. Moderators also review reports, and can hide content or suspend an account.',
          `If you are suspended, the app shows the reason. To appeal against any decision, write to ${supportEmail}.`,
        ],
      },
      {
        heading: 'Subscriptions and purchases',
        bullets: [
          'Plus, Pro, Spark packs and Ultra Sparks are sold through the App Store or Google Play, whose refund rules apply.',
          'A subscription renews until you cancel it in your store settings. Deleting your account does not cancel it.',
          'A Spark that is declined or expires is not refunded. Sparks have no cash value, and end with your account.',
        ],
      },
      {
        heading: 'Meeting people',
        paragraphs: [
          'We do not run background checks. The verified badge shows that a real person passed a selfie check, not who they are. Please read the safety tips before you meet anyone.',
        ],
      },
      {
        heading: 'Liability',
        paragraphs: [
          'We work to keep Nearlight available, but cannot promise that it always is, or that you will find a match. Members are responsible for their own conduct. Nothing here limits your statutory rights as a consumer, or a liability that the law does not allow us to limit.',
        ],
      },
      {
        heading: 'Ending and changes',
        paragraphs: [
          `You can delete your account at any time in Settings. We tell you before an important change to these terms takes effect. Questions go to ${supportEmail}.`,
        ],
      },
    ],
  };
}
