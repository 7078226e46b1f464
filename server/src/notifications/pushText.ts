import type { Locale, NotificationKind } from '@nearlight/common';

/** The title of a push without an actor. */
export const APP_NAME = 'Nearlight';

/** The line under the actor's name. It never holds a location, a score or anything that a user wrote. */
export const PUSH_TEXTS: Record<Locale, Record<NotificationKind | 'ultraSparkReceived', string>> = {
  en: {
    sparkReceived: 'Sent you a Spark',
    ultraSparkReceived: 'Sent you an Ultra Spark with a note',
    sparkAccepted: 'Accepted your Spark. Say hello!',
    message: 'Sent you a message',
    momentReply: 'Replied to your Moment',
    nearby: 'Is on Pulse and shares your interests',
    momentHidden: 'A moderator hid one of your Moments',
  },
  de: {
    sparkReceived: 'Hat dir einen Spark geschickt',
    ultraSparkReceived: 'Hat dir einen Ultra Spark mit Nachricht geschickt',
    sparkAccepted: 'Hat deinen Spark angenommen. Sag Hallo!',
    message: 'Hat dir geschrieben',
    momentReply: 'Hat auf deinen Moment geantwortet',
    nearby: 'Ist auf Pulse und teilt deine Interessen',
    momentHidden: 'Die Moderation hat einen deiner Moments ausgeblendet',
  },
};
