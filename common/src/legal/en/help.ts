import type { LegalDocument, Operator } from '../legalDocument';

export function createChildSafetyStandards({ operatorName, supportEmail }: Operator): LegalDocument {
  return {
    title: 'Child safety',
    summary: 'Nearlight is for adults only. Child sexual abuse and exploitation are prohibited, without exception.',
    sections: [
      {
        heading: 'Our standards',
        bullets: [
          'Nobody under 18 may use Nearlight. An under-18 birth date blocks the account, and deleting it does not lift the block.',
          'Content that sexualises a child, grooming, sextortion and trafficking are banned.',
          'Text is checked for signs that a member is under 18, and such reports go to the front of the moderators’ queue.',
        ],
      },
      {
        heading: 'How to report',
        paragraphs: [
          'Open the menu on any profile, Moment or message and choose Report. The person is not told who reported them. If a child is in immediate danger, call the police first.',
        ],
      },
      {
        heading: 'What we do',
        paragraphs: [
          'We remove the content, suspend the account, and report child sexual abuse material to the responsible authorities as the law requires.',
          `The child safety contact at ${operatorName} is ${supportEmail}.`,
        ],
      },
    ],
  };
}

export function createSafetyTips(): LegalDocument {
  return {
    title: 'Safety tips',
    summary: 'Take your time and trust your instincts. You never owe anyone an answer, a picture or a meeting.',
    sections: [
      {
        heading: 'While you chat',
        bullets: [
          'Stay on Nearlight until you feel sure. Be wary of anyone who hurries you to another app.',
          'Keep your address, workplace and daily routine to yourself.',
          'Never send money, gift cards or sign-in codes, whatever the story.',
          'An image can be captured before it expires. Send only what you could live with others seeing.',
        ],
      },
      {
        heading: 'When you meet',
        bullets: [
          'Choose a busy, public place for the first few times.',
          'Tell a friend where you are going, and when you expect to be back.',
          'Make your own way there and home, with your phone charged.',
          'Keep your drink in sight, and leave whenever you like.',
        ],
      },
      {
        heading: 'If something feels wrong',
        bullets: [
          'Block or report from any profile, Moment or chat. The other person is not told.',
          'A chat that has ended can still be reported for 28 days, under Help and safety.',
          'In an emergency, call your local emergency number: 112 in the EU, 999 in the UK, 911 in the US and Canada.',
        ],
      },
    ],
  };
}

export function createSupportPage({ operatorName, supportEmail }: Operator): LegalDocument {
  return {
    title: 'Support',
    summary: `Nearlight is run by ${operatorName}. If your answer isn’t here, write to ${supportEmail}.`,
    sections: [
      {
        heading: 'My code didn’t arrive',
        paragraphs: [
          'Check the address and your spam folder, then ask for a new code. Only the newest code works, and you can ask for five an hour.',
        ],
      },
      {
        heading: 'Pulse is empty',
        paragraphs: [
          'Pulse shows members within 25 km who used the app in the last two hours. Check that location is allowed, and try wider filters.',
        ],
      },
      {
        heading: 'How do Sparks work?',
        paragraphs: [
          'A Spark tells someone that you’d like to talk. If they accept within 72 hours, a chat opens. Your daily Sparks refill at midnight.',
        ],
      },
      {
        heading: 'A purchase is missing',
        paragraphs: [
          'Open the Store and choose Restore purchases. Cancellations and refunds are handled in your App Store or Google Play account.',
        ],
      },
      {
        heading: 'How do I delete my account?',
        paragraphs: [
          'Open Profile, then Settings, then Delete account. This does not cancel a subscription, so cancel that in your store settings first.',
        ],
      },
    ],
  };
}
